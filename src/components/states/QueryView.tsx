import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { CachedQuery } from '../../hooks/useCachedQuery';
import { GUTTER } from '../../theme/tokens';
import { ErrorState, StaleContentNotice } from './ErrorState';
import { PageSkeleton } from './Skeleton';
import { usePullToRefresh } from './usePullToRefresh';

interface QueryViewProps<Data> {
  query: CachedQuery<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Takes the place of a resource that is loading or could not be loaded. */
export function PendingState({
  query: { error, refetch },
  skeleton = <PageSkeleton />,
}: Omit<QueryViewProps<unknown>, 'children'>) {
  return error ? <ErrorState error={error} onRetry={refetch} /> : skeleton;
}

/** Renders the loading, error, removed and offline states around one resource. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  if (query.data === undefined) return <PendingState query={query} skeleton={skeleton} />;
  return (
    <>
      {query.error && <StaleContentNotice error={query.error} onRetry={query.refetch} />}
      {children(query.data)}
    </>
  );
}

/** A `QueryView` that scrolls and refreshes on a pull: the body of a detail page. */
export function QueryScrollView<Data>(props: QueryViewProps<Data>) {
  const refreshControl = usePullToRefresh(props.query.refetch);
  return (
    <ScrollView
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: GUTTER * 2 }}
    >
      <QueryView {...props} />
    </ScrollView>
  );
}
