import { useGetDictionaryCollectionsQuery } from '../../api/dictionary';
import { useCachedQuery } from '../../hooks/useCachedQuery';

/** The JLPT levels and topics, with their word counts. */
export const useCollections = () =>
  useCachedQuery(['dictionaryCollections'], useGetDictionaryCollectionsQuery());
