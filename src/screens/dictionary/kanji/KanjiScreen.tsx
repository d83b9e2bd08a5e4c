import type { StaticScreenProps } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { Icon } from '../../../components/Icon';
import { Screen } from '../../../components/Screen';
import { QueryScrollView } from '../../../components/states/QueryView';
import { RowsSkeleton } from '../../../components/states/Skeleton';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { DictionaryCredit } from '../DictionaryCredit';
import { HanVietText } from '../HanVietText';
import { WordSection } from '../WordSection';
import { StrokeAnimation } from './StrokeAnimation';
import { StrokeSteps } from './StrokeSteps';
import { useKanji } from './useKanji';

type Kanji = Schemas['Kanji'];

const FRAME_SIZE = 144;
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

export function KanjiScreen({ route }: StaticScreenProps<{ character: string }>) {
  const { character } = route.params;
  const { t } = useTranslation();
  const query = useKanji(character);

  return (
    <Screen title={t('dictionary.kanji.pageTitle', { character })}>
      <QueryScrollView
        query={query}
        skeleton={<RowsSkeleton rowCount={1} thumbnailSize={FRAME_SIZE} />}
      >
        {(kanji) => (
          <>
            <View className="mx-4 flex-row items-center gap-5 border-b border-border pb-5 pt-1">
              <KanjiFigure kanji={kanji} />
              <View className="flex-1 gap-1">
                <HanVietText
                  text={kanji.hanViet.join(', ')}
                  variant="word"
                  maxFontSizeMultiplier={1.15}
                />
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
            <WordSection title={t('dictionary.kanji.words')} entries={kanji.words} />
            <DictionaryCredit source="kanji" />
          </>
        )}
      </QueryScrollView>
    </Screen>
  );
}
