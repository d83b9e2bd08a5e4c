import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { StrokeDiagram } from './StrokeDiagram';

/** One numbered diagram for each stroke, in writing order. */
export function StrokeSteps({ strokes }: { strokes: string[] }) {
  const { t } = useTranslation();
  if (strokes.length === 0) return null;
  return (
    <>
      <SectionTitle isSubtle title={t('dictionary.kanji.strokeOrder')} />
      <View aria-hidden className="flex-row flex-wrap gap-y-1.5 px-[13px]">
        {strokes.map((path, index) => (
          <View key={path} className="w-1/5 max-w-20 px-[3px]">
            <View className="aspect-square items-center justify-center rounded-tag border border-border">
              <StrokeDiagram highlightsLastStroke strokes={strokes.slice(0, index + 1)} size={46} />
            </View>
            <Text variant="tab" weight="regular" color="tertiary" className="text-center">
              {index + 1}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}
