import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { EntrySummary, SearchRequest } from '../../../api/dictionary';
import { isConnectionError } from '../../../api/requestError';
import { ErrorState, StaleContentNotice } from '../../../components/states/ErrorState';
import { ResultsFrame } from '../../../components/states/ResultsFrame';
import { RowsSkeleton } from '../../../components/states/Skeleton';
import { useOpenWord } from '../useOpenWord';
import { NoMatch } from './NoMatch';
import { RecentLookupList } from './RecentLookupList';
import { ResultList } from './ResultList';
import type { RecentLookups } from './useRecentLookups';
import { useSearch } from './useSearch';

/** One element, so that the list does not render again while a request is pending. */
const NO_MATCH = <NoMatch />;

interface SearchResultsProps extends SearchRequest {
  isSubmitted: boolean;
  recentLookups: RecentLookups;
  onSearch: (request: SearchRequest) => void;
}

export const SearchResults = memo(function SearchResults(props: SearchResultsProps) {
  const { query, direction, isSubmitted, recentLookups, onSearch } = props;
  const { t } = useTranslation();
  const openWord = useOpenWord();
  const { lookup, results, error, refetch } = useSearch(
    { query, direction },
    recentLookups,
    isSubmitted,
  );
  const isOutdated = lookup !== undefined && lookup.query !== query;

  const { recordLookup } = recentLookups;
  const recordSelection = useCallback(
    ({ id }: EntrySummary) => lookup && recordLookup({ ...lookup, selectedId: id }),
    [lookup, recordLookup],
  );
  const openResult = useCallback(
    (entry: EntrySummary) => {
      openWord(entry);
      recordSelection(entry);
    },
    [openWord, recordSelection],
  );

  if (!results) return <RowsSkeleton />;
  const isUnanswered = !lookup && results.length === 0;
  if (error && isUnanswered && (recentLookups.lookups.length === 0 || !isConnectionError(error))) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  return (
    <ResultsFrame isOutdated={isOutdated}>
      {error && (
        <StaleContentNotice
          error={error}
          onRetry={refetch}
          message={t(isUnanswered ? 'dictionary.noOfflineMatch' : 'dictionary.offlineHint')}
        />
      )}
      {isUnanswered ? (
        <RecentLookupList recentLookups={recentLookups} onSearch={onSearch} />
      ) : (
        <ResultList
          results={results}
          query={lookup?.query ?? query}
          empty={NO_MATCH}
          onOpen={openResult}
          onSave={recordSelection}
        />
      )}
    </ResultsFrame>
  );
});
