import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SearchRequest } from '../../../api/dictionary';
import type { RecentLookup } from '../../../api/dictionaryStorage';
import { ChipGroup } from '../../../components/ChipGroup';
import { SectionTitle } from '../../../components/SectionTitle';
import { useToast } from '../../../components/Toast';
import { useOpenWord } from '../useOpenWord';
import { toUniqueItems } from './offlineItems';
import { ResultList } from './ResultList';
import type { RecentLookups } from './useRecentLookups';

interface RecentLookupListProps {
  recentLookups: RecentLookups;
  onSearch: (request: SearchRequest) => void;
  empty?: ReactElement;
}

const getMainItem = ({ items, selectedId }: RecentLookup) =>
  items.find(({ id }) => id === selectedId) ?? items[0];

/** One word for each lookup. A query that differs from its word is a chip that repeats it. */
export function RecentLookupList({ recentLookups, onSearch, empty }: RecentLookupListProps) {
  const { lookups, replaceLookups } = recentLookups;
  const { t } = useTranslation();
  const showToast = useToast();
  const openWord = useOpenWord();

  const results = useMemo(() => {
    const items = toUniqueItems(lookups.flatMap((lookup) => getMainItem(lookup) ?? []));
    return items.map((item) => ({ item }));
  }, [lookups]);
  const queryOptions = lookups
    .filter((lookup) => lookup.query !== getMainItem(lookup)?.word)
    .map(({ query }) => ({ value: query, label: query }));

  function repeatLookup(query: string) {
    const lookup = lookups.find((other) => other.query === query);
    if (lookup) onSearch(lookup);
  }

  function clearLookups() {
    replaceLookups([]);
    showToast({
      message: t('dictionary.recentCleared'),
      action: { label: t('common.undo'), onPress: () => replaceLookups(lookups) },
    });
  }

  const header = (
    <>
      <View className="-mt-2">
        <SectionTitle
          isSubtle
          title={t('dictionary.recent')}
          action={{ label: t('common.delete'), onPress: clearLookups }}
        />
      </View>
      {queryOptions.length > 0 && (
        <ChipGroup options={queryOptions} value="" onChange={repeatLookup} />
      )}
    </>
  );
  return (
    <ResultList
      results={results}
      header={lookups.length > 0 ? header : undefined}
      empty={empty}
      onOpen={openWord}
    />
  );
}
