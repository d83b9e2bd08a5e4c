import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import BookMarked from 'lucide-react-native/icons/book-marked';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { MAX_QUERY_LENGTH, type Direction, type SearchRequest } from '../../api/dictionary';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { EmptyState } from '../../components/states/EmptyState';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useMemberAction } from '../../hooks/useMemberAction';
import { countCharacters } from '../../lib/fieldValidation';
import { SearchResults } from './search/SearchResults';
import { SearchStart } from './search/SearchStart';
import { useRecentLookups } from './search/useRecentLookups';

const DEBOUNCE_MS = 120;
const DIRECTIONS = ['ja-vi', 'vi-ja'] as const;

export function DictionaryScreen({ route }: StaticScreenProps<{ query?: string } | undefined>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runMemberAction = useMemberAction();
  const recentLookups = useRecentLookups();
  const [text, setText] = useState(route.params?.query ?? '');
  const [isSubmitted, setIsSubmitted] = useState(text !== '');
  const [direction, setDirection] = useState<Direction>('ja-vi');

  const typedQuery = text.trim().normalize('NFC');
  const debouncedQuery = useDebouncedValue(typedQuery, DEBOUNCE_MS);
  const query = isSubmitted || typedQuery === '' ? typedQuery : debouncedQuery;

  const submitSearch = useCallback((request: SearchRequest) => {
    Keyboard.dismiss();
    setText(request.query);
    setDirection(request.direction);
    setIsSubmitted(true);
  }, []);

  function changeText(nextText: string) {
    setText(nextText);
    setIsSubmitted(false);
  }

  function renderContent() {
    if (query === '') return <SearchStart recentLookups={recentLookups} onSearch={submitSearch} />;
    const length = countCharacters(query);
    if (length > MAX_QUERY_LENGTH) {
      return (
        <EmptyState
          icon={TextCursorInput}
          title={t('dictionary.tooLong', { max: MAX_QUERY_LENGTH })}
          message={t('dictionary.tooLongHint', { length })}
        />
      );
    }
    return (
      <SearchResults
        {...{ query, direction, isSubmitted, recentLookups }}
        onSearch={submitSearch}
      />
    );
  }

  return (
    <Screen
      title={t('dictionary.title')}
      actions={
        <IconButton
          icon={BookMarked}
          label={t('words.title')}
          onPress={() => runMemberAction(() => navigation.navigate('MyWords'))}
        />
      }
    >
      <View className="gap-2 px-4 pb-1">
        <SearchField
          autoFocus={!route.params?.query}
          aria-label={t('dictionary.searchLabel')}
          placeholder={t(`dictionary.placeholders.${direction}`)}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={() => setIsSubmitted(true)}
        />
        <SegmentedControl
          options={DIRECTIONS.map((value) => ({
            value,
            label: t(`dictionary.directions.${value}`),
          }))}
          value={direction}
          onChange={setDirection}
        />
      </View>
      {renderContent()}
    </Screen>
  );
}
