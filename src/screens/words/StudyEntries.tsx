import { useNavigation } from '@react-navigation/native';
import BookMarked from 'lucide-react-native/icons/book-marked';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MenuRow } from '../../components/MenuRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useMemberAction } from '../../hooks/useMemberAction';
import { CollectionTiles } from './CollectionTiles';
import { DueWordsCard } from './review/DueWordsCard';
import { useSavedWords } from './useSavedWords';

/** The Learn tab's entries to review, My words and the word lists. */
export function StudyEntries() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  const runMemberAction = useMemberAction();
  const wordCount = useSavedWords().data?.length;

  return (
    <View>
      <DueWordsCard />
      <MenuRow
        icon={BookMarked}
        title={t('words.title')}
        value={wordCount ? t('words.wordCount', { total: formatNumber(wordCount) }) : undefined}
        onPress={() => runMemberAction(() => navigation.navigate('MyWords'))}
      />
      <CollectionTiles />
    </View>
  );
}
