import { CorrectionsScreen } from './CorrectionsScreen';
import { DictionaryScreen } from './DictionaryScreen';
import { KanjiScreen } from './KanjiScreen';
import { WordScreen } from './WordScreen';

export const dictionaryScreens = {
  Dictionary: DictionaryScreen,
  Word: WordScreen,
  Kanji: KanjiScreen,
  Corrections: CorrectionsScreen,
};
