import { MyWordsScreen } from './MyWordsScreen';
import { ReviewScreen } from './review/ReviewScreen';
import { WordListScreen } from './WordListScreen';

export const wordsScreens = {
  MyWords: MyWordsScreen,
  WordList: WordListScreen,
  Review: ReviewScreen,
};
