import { useNavigation } from '@react-navigation/native';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import BookMarked from 'lucide-react-native/icons/book-marked';
import Layers from 'lucide-react-native/icons/layers';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { EntrySummary } from '../../api/dictionary';
import { ChipGroup } from '../../components/ChipGroup';
import { FloatingButton } from '../../components/FloatingButton';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useOptionSheet } from '../../components/sheets/useOptionSheet';
import { EmptyState } from '../../components/states/EmptyState';
import { NoMatchState } from '../../components/states/NoMatchState';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { filterWords } from '../../lib/filterWords';
import { DictionaryCredit } from '../dictionary/DictionaryCredit';
import { useOpenWord } from '../dictionary/useOpenWord';
import { WordRow } from '../dictionary/WordRow';
import { useLevelOptions, type Level } from '../learn/useLevelOptions';
import { SORT_ORDERS, sortWords, type SortOrder } from './sortWords';
import { useDueCount } from './useDueCount';
import { useSavedWords } from './useSavedWords';

export function MyWordsScreen() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  const openWord = useOpenWord();
  const chooseOption = useOptionSheet();
  const levelOptions = useLevelOptions();
  const query = useSavedWords({ isMainContent: true });
  const dueCount = useDueCount()?.dueCount ?? 0;
  const [text, setText] = useState('');
  const [level, setLevel] = useState<Level>();
  const [order, setOrder] = useState<SortOrder>('newest');

  const searchText = useDeferredValue(text);
  const allWords = useMemo(() => query.data && sortWords(query.data, order), [query.data, order]);
  const words = useMemo(
    () =>
      allWords &&
      filterWords(allWords, searchText).filter(
        ({ jlpt }) => level === undefined || level === (jlpt ?? 'other'),
      ),
    [allWords, searchText, level],
  );
  const renderWord = useCallback(
    (word: EntrySummary) => <WordRow entry={word} onOpen={openWord} />,
    [openWord],
  );
  const hasWords = Boolean(allWords?.length);
  const hasRows = Boolean(words?.length);
  const canReview = hasRows && dueCount > 0;

  async function chooseOrder() {
    const options = SORT_ORDERS.map((value) => ({ value, label: t(`words.orders.${value}`) }));
    const choice = await chooseOption({ title: t('words.sort'), options, selectedValue: order });
    if (choice) setOrder(choice);
  }

  function clearFilters() {
    setText('');
    setLevel(undefined);
  }

  const empty = hasWords ? (
    <NoMatchState onClear={clearFilters} />
  ) : (
    <EmptyState
      icon={BookMarked}
      title={t('words.empty')}
      message={t('words.emptyHint')}
      action={{ label: t('words.lookUp'), onPress: () => navigation.navigate('Dictionary') }}
    />
  );

  return (
    <Screen
      title={t('words.title')}
      actions={
        hasWords && <IconButton icon={ArrowDownUp} label={t('words.sort')} onPress={chooseOrder} />
      }
    >
      {hasWords && (
        <>
          <View className="px-4 pb-1.5">
            <SearchField value={text} onChangeText={setText} placeholder={t('words.search')} />
          </View>
          <ChipGroup
            options={[{ value: undefined, label: t('common.all') }, ...levelOptions]}
            value={level}
            onChange={setLevel}
          />
        </>
      )}
      <PagedList
        // A new filter or order starts at the top of the list.
        key={`${level}:${order}:${searchText === ''}`}
        query={{ ...query, data: words }}
        getKey={({ id }) => id}
        renderItem={renderWord}
        header={
          !!words?.length && (
            <Text variant="caption" color="tertiary" className="px-4 pt-2">
              {t('words.wordCount', { total: formatNumber(words.length) })}
              {` · ${t(`words.orders.${order}`)}`}
            </Text>
          )
        }
        empty={empty}
        footer={hasRows && <DictionaryCredit />}
        hasFloatingButton={canReview}
      />
      {canReview && (
        <FloatingButton
          icon={Layers}
          label={t('words.review.startWithCount', { total: formatNumber(dueCount) })}
          onPress={() => navigation.navigate('Review')}
        />
      )}
    </Screen>
  );
}
