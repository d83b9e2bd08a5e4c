import { MyWordsScreen } from './MyWordsScreen';

export const wordsScreens = {
  MyWords: MyWordsScreen,
};
