import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef, type ReactElement } from 'react';
import { Divider } from '../../../components/Divider';
import { DictionaryCredit } from '../DictionaryCredit';
import type { WordRowHandlers } from '../WordRow';
import type { Result } from './groupResults';
import { ResultRow } from './ResultRow';

interface ResultListProps extends WordRowHandlers {
  results: Result[];
  /** The list returns to its top when this changes. */
  query?: string;
  header?: ReactElement;
  empty?: ReactElement;
}

export const ResultList = memo(function ResultList(props: ResultListProps) {
  const { results, query, header, empty, onOpen, onSave } = props;
  const listRef = useRef<FlashListRef<Result>>(null);
  const renderResult = useCallback(
    ({ item }: { item: Result }) => <ResultRow {...item} onOpen={onOpen} onSave={onSave} />,
    [onOpen, onSave],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <FlashList
      ref={listRef}
      data={results}
      keyExtractor={({ item }) => item.id}
      renderItem={renderResult}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={
        <>
          {results.length > 0 && <Divider />}
          <DictionaryCredit />
        </>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
});
