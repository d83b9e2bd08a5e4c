import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from '../../../components/Divider';
import { ErrorState, StaleContentNotice } from '../../../components/states/ErrorState';
import { RowsSkeleton } from '../../../components/states/Skeleton';
import { Text } from '../../../components/Text';
import { SpeakButton } from '../SpeakButton';
import type { WordRowHandlers } from '../WordRow';
import { NoMatch } from './NoMatch';
import { ResultRow } from './ResultRow';
import { useRecentLookups } from './useRecentLookups';
import { useSearch } from './useSearch';

/** The sheet is not virtualised. This still covers every word of the longest sentence. */
const MAX_ROW_COUNT = 30;

export function LookupSheet({ query, onOpen }: WordRowHandlers & { query: string }) {
  const { t } = useTranslation();
  const recentLookups = useRecentLookups();
  const { results, error, refetch } = useSearch({ query, direction: 'ja-vi' }, recentLookups, true);

  function renderResults() {
    if (!results) return <RowsSkeleton rowCount={3} />;
    if (results.length === 0) {
      return error ? <ErrorState error={error} onRetry={refetch} /> : <NoMatch />;
    }
    return (
      <>
        {error && (
          <StaleContentNotice
            error={error}
            onRetry={refetch}
            message={t('dictionary.offlineHint')}
          />
        )}
        {results.slice(0, MAX_ROW_COUNT).map((result) => (
          <Fragment key={result.item.id}>
            <ResultRow {...result} onOpen={onOpen} />
            <Divider />
          </Fragment>
        ))}
        <Text variant="tag" weight="regular" color="tertiary" className="p-4 text-center">
          {t('dictionary.credit.sheet')}
        </Text>
      </>
    );
  }

  return (
    <>
      <View className="mx-4 mb-1 flex-row items-center rounded-control bg-muted py-0.5 pl-3.5">
        <Text selectable variant="prose" className="flex-1 py-2">
          {query}
        </Text>
        <SpeakButton isCompact text={query} />
      </View>
      {renderResults()}
    </>
  );
}
