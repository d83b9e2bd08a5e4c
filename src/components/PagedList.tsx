import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import type { PagedQuery } from '../hooks/usePagedQuery';
import { GUTTER } from '../theme/tokens';
import { Divider } from './Divider';
import { ErrorState, StaleContentNotice } from './states/ErrorState';
import { NextPageStatus } from './states/NextPageStatus';
import { ResultsFrame } from './states/ResultsFrame';
import { RowsSkeleton } from './states/Skeleton';
import { usePullToRefresh } from './states/usePullToRefresh';

const FLOATING_BUTTON_CLEARANCE = 88;

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'numColumns' | 'getItemType' | 'extraData'
> {
  ref?: RefObject<FlashListRef<Item> | null>;
  query: PagedQuery<Item>;
  getKey: (item: Item) => string;
  /** Every row renders again when this changes, so a list with a search passes a stable function. */
  renderItem: (item: Item, index: number) => ReactElement;
  /** An `EmptyState`: for no content, or for no match when a filter is set. */
  empty: ReactElement;
  /** Scrolls with the rows and shows in every state. */
  header?: ReactNode;
  footer?: ReactNode;
  skeleton?: ReactElement;
  hasDividers?: boolean;
  hasFloatingButton?: boolean;
}

/** A virtualised list with its loading, empty, error, offline and next-page states. */
export function PagedList<Item>({
  ref,
  query: { data: items, error, refetch, nextPage, isPreviousData = false },
  getKey,
  renderItem,
  empty,
  header,
  footer,
  skeleton = <RowsSkeleton />,
  hasDividers = true,
  hasFloatingButton = false,
  ...listProps
}: PagedListProps<Item>) {
  const ownRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? ownRef;
  const refreshControl = usePullToRefresh(refetch);
  const renderCell = useCallback(
    ({ item, index }: ListRenderItemInfo<Item>) => renderItem(item, index),
    [renderItem],
  );
  const pendingView = error ? <ErrorState error={error} onRetry={refetch} /> : skeleton;
  const isStale = error !== undefined && items !== undefined && !nextPage?.hasFailed;

  // The results of a new search start at their first row.
  useEffect(() => {
    if (isPreviousData) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [isPreviousData, listRef]);

  return (
    <ResultsFrame isOutdated={isPreviousData}>
      <FlashList
        ref={listRef}
        data={items ?? []}
        keyExtractor={getKey}
        renderItem={renderCell}
        ItemSeparatorComponent={hasDividers ? Divider : undefined}
        ListHeaderComponent={
          <>
            {isStale && <StaleContentNotice error={error} onRetry={refetch} />}
            {header}
          </>
        }
        ListEmptyComponent={items ? empty : pendingView}
        ListFooterComponent={
          <>
            <NextPageStatus nextPage={nextPage} />
            {footer}
          </>
        }
        onEndReached={nextPage?.hasFailed ? undefined : nextPage?.load}
        onEndReachedThreshold={1}
        // A new first row must show, not hide above the row that was first.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          paddingBottom: hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : GUTTER,
        }}
        {...listProps}
      />
    </ResultsFrame>
  );
}
