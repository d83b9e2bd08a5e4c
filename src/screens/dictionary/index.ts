import { CorrectionsScreen } from './CorrectionsScreen';
import { DictionaryScreen } from './DictionaryScreen';
import { WordScreen } from './WordScreen';

export const dictionaryScreens = {
  Dictionary: DictionaryScreen,
  Word: WordScreen,
  Corrections: CorrectionsScreen,
};
