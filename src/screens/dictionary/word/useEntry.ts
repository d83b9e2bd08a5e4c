import { useContext, useMemo } from 'react';
import { useGetDictionaryEntryQuery, type Entry, type EntrySummary } from '../../../api/dictionary';
import { getEntryKey, readOfflineEntry, readRecentLookups } from '../../../api/dictionaryStorage';
import { isRefusal } from '../../../api/requestError';
import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { CacheReadContext, useCachedQuery, type CachedQuery } from '../../../hooks/useCachedQuery';
import { useSavedWords } from '../../words/useSavedWords';

function expandSummary(summary: EntrySummary): Entry {
  const { word, reading, meaningsVi: meanings, untranslated } = summary;
  return {
    ...summary,
    isCommon: false,
    furigana: [{ text: word, reading: reading === word ? null : reading }],
    romaji: '',
    topics: [],
    senses: [{ number: 1, meanings, untranslated, partsOfSpeech: [], usageTags: [], examples: [] }],
    otherSpellings: [],
    kanji: [],
    conjugations: [],
  };
}

/** Falls back to the downloaded entry, then to the summary of a saved or recent word. */
export function useEntry(id: string): CachedQuery<Entry> {
  const services = useDeviceServices();
  const recordRead = useContext(CacheReadContext);
  const { data: savedWords } = useSavedWords();
  const query = useCachedQuery(['dictionaryEntry', id], useGetDictionaryEntryQuery(id));
  const needsFallback = query.data === undefined && !isRefusal(query.error);
  const hasFailed = query.error !== undefined;

  const fallback = useMemo(() => {
    if (!needsFallback) return undefined;
    const entry = readOfflineEntry(services, id);
    if (entry) recordRead(getEntryKey(services, id));
    if (entry || !hasFailed) return entry;
    const recentItems = readRecentLookups(services.storage).flatMap(({ items }) => items);
    const summary = [...(savedWords ?? []), ...recentItems].find((item) => item.id === id);
    return summary && expandSummary(summary);
  }, [needsFallback, hasFailed, services, id, savedWords, recordRead]);

  return fallback ? { ...query, data: fallback, isFromCache: true } : query;
}
