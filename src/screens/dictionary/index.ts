import { CorrectionsScreen } from './corrections/CorrectionsScreen';
import { DictionaryScreen } from './DictionaryScreen';
import { KanjiScreen } from './kanji/KanjiScreen';
import { WordScreen } from './word/WordScreen';

export const dictionaryScreens = {
  Dictionary: DictionaryScreen,
  Word: WordScreen,
  Kanji: KanjiScreen,
  Corrections: CorrectionsScreen,
};
