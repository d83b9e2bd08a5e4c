import type { StaticScreenProps } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';
import { useListCollectionEntriesInfiniteQuery, type Collection } from '../../api/dictionary';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { Text } from '../../components/Text';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { DictionaryCredit } from '../dictionary/DictionaryCredit';
import { useOpenWord } from '../dictionary/useOpenWord';
import { WordRow } from '../dictionary/WordRow';
import { useSavedWords } from './useSavedWords';

/** The words of one JLPT level or topic. */
export function WordListScreen({ route }: StaticScreenProps<{ collection: Collection }>) {
  const { collection } = route.params;
  const { t } = useTranslation();
  const openWord = useOpenWord();
  const query = usePagedQuery(
    ['wordList', collection],
    useListCollectionEntriesInfiniteQuery(collection),
  );
  useSavedWords();
  const hasWords = Boolean(query.data?.length);
  const title =
    'level' in collection
      ? t('words.levelTitle', { level: collection.level })
      : t(`words.topics.${collection.topic}`);

  return (
    <Screen title={title}>
      <PagedList
        query={query}
        getKey={({ id }) => id}
        renderItem={(entry) => <WordRow entry={entry} onOpen={openWord} />}
        header={
          hasWords && (
            <Text variant="caption" color="tertiary" className="px-4">
              {t('words.listHint')}
            </Text>
          )
        }
        footer={hasWords && <DictionaryCredit />}
        empty={
          <EmptyState
            icon={BookOpen}
            title={t('words.emptyList')}
            message={t('words.emptyListHint')}
          />
        }
      />
    </Screen>
  );
}
