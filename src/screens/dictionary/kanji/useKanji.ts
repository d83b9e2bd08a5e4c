import { useGetKanjiQuery } from '../../../api/dictionary';
import { useCachedQuery } from '../../../hooks/useCachedQuery';

export const useKanji = (character: string) =>
  useCachedQuery(['kanji', character], useGetKanjiQuery(character));
