import Search from 'lucide-react-native/icons/search';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { SearchRequest } from '../../../api/dictionary';
import { NO_CONNECTION_ERROR } from '../../../api/requestError';
import { MenuRow } from '../../../components/MenuRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { ErrorState, StaleContentNotice } from '../../../components/states/ErrorState';
import { Text } from '../../../components/Text';
import { useIsConnected } from '../../../store/hooks';
import { useCollections } from '../../words/useCollections';
import { useSavedWords } from '../../words/useSavedWords';
import { RecentLookupList } from './RecentLookupList';
import type { RecentLookups } from './useRecentLookups';

const EXAMPLES = [
  { kind: 'inflected', query: '食べられなかった', direction: 'ja-vi' },
  { kind: 'romaji', query: 'zangyou', direction: 'ja-vi' },
  { kind: 'vietnamese', query: 'dien thoai', direction: 'vi-ja' },
  { kind: 'hanViet', query: 'an toàn', direction: 'vi-ja' },
  { kind: 'sentence', query: '明日は会社を休みます', direction: 'ja-vi' },
] as const;

interface SearchStartProps {
  recentLookups: RecentLookups;
  onSearch: (request: SearchRequest) => void;
}

function SearchExamples({ onSearch }: Pick<SearchStartProps, 'onSearch'>) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle isSubtle title={t('dictionary.examplesTitle')} />
      {EXAMPLES.map((example) => (
        <MenuRow
          key={example.kind}
          icon={Search}
          title={example.query}
          description={t(`dictionary.examples.${example.kind}`)}
          trailingIcon={null}
          onPress={() => onSearch(example)}
        />
      ))}
      <Text variant="caption" color="tertiary" className="p-4">
        {t('dictionary.tapHint')}
      </Text>
    </>
  );
}

/** The screen's content while the search field is empty. */
export const SearchStart = memo(function SearchStart({
  recentLookups,
  onSearch,
}: SearchStartProps) {
  const { t } = useTranslation();
  const hasWords = Boolean(useSavedWords().data?.length) || recentLookups.lookups.length > 0;
  // This request reveals an unreachable server before the user types.
  const { error: requestError, refetch } = useCollections();
  const error = useIsConnected() ? requestError : NO_CONNECTION_ERROR;

  if (error && !hasWords) return <ErrorState error={error} onRetry={refetch} />;
  return (
    <>
      {error && (
        <StaleContentNotice error={error} onRetry={refetch} message={t('dictionary.offlineHint')} />
      )}
      <RecentLookupList
        recentLookups={recentLookups}
        onSearch={onSearch}
        empty={error ? undefined : <SearchExamples onSearch={onSearch} />}
      />
    </>
  );
});
