import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { HanVietText } from '../HanVietText';
import { StrokeDiagram } from './StrokeDiagram';
import { useKanji } from './useKanji';

export function KanjiRow({ kanji }: { kanji: Schemas['KanjiSummary'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { character, meaning, onReadings, strokeCount } = kanji;
  // This also stores the kanji page for offline use.
  const strokes = useKanji(character).data?.strokes ?? [];
  const hanViet = kanji.hanViet.join(', ');
  const details = [meaning, onReadings[0], t('dictionary.kanji.strokeCount', { strokeCount })]
    .filter(Boolean)
    .join(' · ');

  return (
    <Touchable
      aria-label={`${character}, ${hanViet}, ${details}`}
      onPress={() => navigation.navigate('Kanji', { character })}
      className="mx-4 flex-row items-center gap-3 border-b border-border py-2.5"
    >
      <View className="h-[52px] w-[52px] items-center justify-center rounded-tag border border-border">
        {strokes.length > 0 ? (
          <StrokeDiagram strokes={strokes} size={42} />
        ) : (
          <Text variant="figure" weight="regular" allowFontScaling={false}>
            {character}
          </Text>
        )}
      </View>
      <View className="flex-1">
        <HanVietText text={hanViet} variant="rowTitle" />
        <Text variant="caption" color="tertiary" numberOfLines={2}>
          {details}
        </Text>
      </View>
      <Icon source={ChevronRight} size={20} color="tertiary" />
    </Touchable>
  );
}
