import Bookmark from 'lucide-react-native/icons/bookmark';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { EntrySummary } from '../../api/dictionary';
import { IconButton } from '../../components/IconButton';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsConnected } from '../../store/hooks';
import { useIsWordSaved } from '../words/useSavedWords';
import { useWordActions } from '../words/useWordActions';
import { HanVietText } from './HanVietText';

export interface WordRowHandlers {
  onOpen: (entry: EntrySummary) => void;
  /** Called when the user asks to save the word. */
  onSave?: (entry: EntrySummary) => void;
}

function WordSummary({ entry }: { entry: EntrySummary }) {
  const { t } = useTranslation();
  const { word, reading, jlpt, hanViet, meaningsVi, untranslated } = entry;
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="word" className="shrink">
          {word}
        </Text>
        {/* The tags wrap with the reading, so that none stands alone on a line. */}
        <View className="max-w-full flex-row flex-wrap items-center gap-x-2">
          {reading !== word && (
            <Text color="secondary" className="shrink">
              {reading}
            </Text>
          )}
          {jlpt !== null && <Tag tone="brand" label={jlpt} />}
          {untranslated && <Tag tone="warning" label={t('dictionary.untranslated')} />}
        </View>
      </View>
      <HanVietText text={hanViet} variant="tag" color="tertiary" />
      <Text color={untranslated ? 'secondary' : 'primary'} numberOfLines={3}>
        {meaningsVi.join('; ')}
      </Text>
    </>
  );
}

/** A tap saves the word. A word that is saved already, or cannot be saved offline, opens. */
export const WordRow = memo(function WordRow({
  entry,
  onOpen,
  onSave,
}: WordRowHandlers & { entry: EntrySummary }) {
  const { t } = useTranslation();
  const isSaved = useIsWordSaved(entry.id);
  const savesOnPress = useIsConnected() && !isSaved;
  const { saveWord, removeWord } = useWordActions();
  const { word } = entry;

  function saveEntry() {
    onSave?.(entry);
    void saveWord(entry);
  }

  return (
    <View className="flex-row items-center gap-0.5 px-4">
      <Touchable
        accessibilityHint={t(savesOnPress ? 'words.save' : 'dictionary.openDetails', { word })}
        onPress={() => (savesOnPress ? saveEntry() : onOpen(entry))}
        className="flex-1 gap-px py-3.5"
      >
        <WordSummary entry={entry} />
      </Touchable>
      <IconButton
        icon={Bookmark}
        size={22}
        color={isSaved ? 'saved' : 'tertiary'}
        isFilled={isSaved}
        label={t(isSaved ? 'words.remove' : 'words.save', { word })}
        onPress={isSaved ? () => removeWord(entry) : saveEntry}
      />
      <IconButton
        icon={ChevronRight}
        size={20}
        color="secondary"
        label={t('dictionary.openDetails', { word })}
        onPress={() => onOpen(entry)}
        className="rounded-control bg-muted"
      />
    </View>
  );
});
