import type { StaticScreenProps } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { QueryScrollView } from '../../components/states/QueryView';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSavedWords } from '../words/useSavedWords';
import { DictionaryCredit } from './DictionaryCredit';
import { HanVietText } from './HanVietText';
import { StrokeAnimation } from './kanji/StrokeAnimation';
import { StrokeDiagram } from './kanji/StrokeDiagram';
import { useKanji } from './kanji/useKanji';
import { useOpenWord } from './useOpenWord';
import { WordRow } from './WordRow';

type Kanji = Schemas['Kanji'];

const FRAME_CLASSES = 'h-36 w-36 items-center justify-center rounded-card border border-border';

function KanjiFigure({ kanji: { character, strokes } }: { kanji: Kanji }) {
  const { t } = useTranslation();
  const [replayCount, setReplayCount] = useState(0);
  if (strokes.length === 0) {
    return (
      <View className={FRAME_CLASSES}>
        <Text variant="headword">{character}</Text>
      </View>
    );
  }
  return (
    <Touchable
      aria-label={t('dictionary.kanji.replay')}
      onPress={() => setReplayCount(replayCount + 1)}
      className={FRAME_CLASSES}
    >
      <StrokeAnimation key={replayCount} strokes={strokes} size={132} />
      <View className="absolute -bottom-2 -right-2 rounded-full bg-brand-subtle p-2">
        <Icon source={RotateCcw} size={18} color="brand" />
      </View>
    </Touchable>
  );
}

function Readings({ label, readings }: { label: string; readings: string[] }) {
  if (readings.length === 0) return null;
  return (
    <View className="mx-4 flex-row gap-3 border-b border-border py-3">
      <Text variant="caption" weight="semibold" color="tertiary" className="min-w-16 pt-1">
        {label}
      </Text>
      <View className="flex-1 flex-row flex-wrap gap-x-4">
        {readings.map((reading) => {
          const [stem, okurigana] = reading.split('.');
          return (
            <Text key={reading} selectable variant="prose">
              {stem}
              {okurigana && <Text variant="prose" color="tertiary">{`(${okurigana})`}</Text>}
            </Text>
          );
        })}
      </View>
    </View>
  );
}

function StrokeSteps({ strokes }: Pick<Kanji, 'strokes'>) {
  const { t } = useTranslation();
  if (strokes.length === 0) return null;
  return (
    <>
      <SectionTitle isSubtle title={t('dictionary.kanji.strokeOrder')} />
      <View aria-hidden className="flex-row flex-wrap gap-1.5 px-4">
        {strokes.map((path, index) => (
          <View key={path} className="rounded-tag border border-border p-1">
            <StrokeDiagram highlightsLastStroke strokes={strokes.slice(0, index + 1)} size={42} />
            <Text variant="tab" color="tertiary" className="absolute left-1 top-0">
              {index + 1}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

export function KanjiScreen({ route }: StaticScreenProps<{ character: string }>) {
  const { character } = route.params;
  const { t } = useTranslation();
  const openWord = useOpenWord();
  const query = useKanji(character);
  useSavedWords();

  return (
    <Screen title={t('dictionary.kanji.pageTitle', { character })}>
      <QueryScrollView query={query}>
        {(kanji) => (
          <>
            <View className="mx-4 flex-row items-center gap-5 border-b border-border pb-5 pt-1">
              <KanjiFigure kanji={kanji} />
              <View className="flex-1 gap-1">
                <HanVietText text={kanji.hanViet.join(', ')} variant="word" />
                <Text selectable color={kanji.untranslated ? 'secondary' : 'primary'}>
                  {kanji.meaning}
                </Text>
                <View className="flex-row flex-wrap gap-1.5 pt-1">
                  <Tag
                    label={t('dictionary.kanji.strokeCount', { strokeCount: kanji.strokeCount })}
                  />
                  {kanji.untranslated && (
                    <Tag tone="warning" label={t('dictionary.untranslated')} />
                  )}
                </View>
              </View>
            </View>
            <Readings label={t('dictionary.kanji.onReadings')} readings={kanji.onReadings} />
            <Readings label={t('dictionary.kanji.kunReadings')} readings={kanji.kunReadings} />
            <StrokeSteps strokes={kanji.strokes} />
            {kanji.words.length > 0 && (
              <SectionTitle isSubtle title={t('dictionary.kanji.words')} />
            )}
            {kanji.words.map((entry) => (
              <Fragment key={entry.id}>
                <WordRow entry={entry} onOpen={openWord} />
                <Divider />
              </Fragment>
            ))}
            <DictionaryCredit source="kanji" />
          </>
        )}
      </QueryScrollView>
    </Screen>
  );
}
