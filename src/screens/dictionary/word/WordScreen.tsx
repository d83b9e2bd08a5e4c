import type { StaticScreenProps } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Entry } from '../../../api/dictionary';
import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { MenuRow } from '../../../components/MenuRow';
import { Screen } from '../../../components/Screen';
import { SectionTitle } from '../../../components/SectionTitle';
import { useSheet } from '../../../components/sheets/SheetContext';
import { QueryScrollView } from '../../../components/states/QueryView';
import { Text } from '../../../components/Text';
import { useIsWordSaved } from '../../words/useSavedWords';
import { useWordActions } from '../../words/useWordActions';
import { DictionaryCredit } from '../DictionaryCredit';
import { KanjiRow } from '../kanji/KanjiRow';
import { ConjugationTable } from './ConjugationTable';
import { Headword } from './Headword';
import { Senses } from './Senses';
import { useEntry } from './useEntry';
import { WordActions } from './WordActions';
import { WordSkeleton } from './WordSkeleton';

function ConjugationRow({ entry: { conjugations } }: { entry: Entry }) {
  const { t } = useTranslation();
  const openSheet = useSheet();
  if (conjugations.length === 0) return null;
  const isAdjective = conjugations.some(({ inflections }) => inflections.includes('adverbial'));
  const title = t(isAdjective ? 'dictionary.adjectiveForms' : 'dictionary.verbForms');
  const render = () => <ConjugationTable conjugations={conjugations} />;
  return <MenuRow title={title} onPress={() => openSheet({ title, isTall: true, render })} />;
}

function OtherSpellings({ entry: { otherSpellings } }: { entry: Entry }) {
  const { t } = useTranslation();
  if (otherSpellings.length === 0) return null;
  return (
    <>
      <SectionTitle isSubtle title={t('dictionary.otherSpellings')} />
      <View className="flex-row flex-wrap gap-2 px-4 pb-2">
        {otherSpellings.map(({ word, reading, isRare }) => (
          <View key={word + reading} className="max-w-full rounded-tag bg-muted px-2.5 py-1">
            <Text selectable>
              {word}
              <Text variant="caption" color="secondary">
                {reading !== word && `  ${reading}`}
                {isRare && ` · ${t('grammar.usageTags.rare')}`}
              </Text>
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

function SaveBar({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  const isSaved = useIsWordSaved(entry.id);
  const { saveWord, removeWord } = useWordActions();
  return (
    <BottomBar>
      <Button
        variant={isSaved ? 'saved' : 'primary'}
        icon={isSaved ? BookmarkCheck : Bookmark}
        label={t(isSaved ? 'words.inMyWords' : 'words.saveToMyWords')}
        onPress={() => (isSaved ? removeWord(entry) : saveWord(entry))}
      />
    </BottomBar>
  );
}

export function WordScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation();
  const query = useEntry(route.params.id);
  return (
    <Screen actions={query.data && <WordActions entry={query.data} />}>
      <QueryScrollView query={query} skeleton={<WordSkeleton />}>
        {(entry) => (
          <>
            <Headword entry={entry} />
            <Senses entry={entry} />
            {entry.kanji.length > 0 && (
              <SectionTitle isSubtle title={t('dictionary.kanji.title')} />
            )}
            {entry.kanji.map((kanji) => (
              <KanjiRow key={kanji.character} kanji={kanji} />
            ))}
            <ConjugationRow entry={entry} />
            <OtherSpellings entry={entry} />
            <DictionaryCredit />
          </>
        )}
      </QueryScrollView>
      {query.data && <SaveBar entry={query.data} />}
    </Screen>
  );
}
