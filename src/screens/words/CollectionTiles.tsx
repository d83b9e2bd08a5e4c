import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { JLPT_LEVELS, type Collection } from '../../api/dictionary';
import { IconTile } from '../../components/IconTile';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../hooks/useFormatters';
import { TOPIC_ICONS } from './topicIcons';
import { useCollections } from './useCollections';

const TOPIC_BASE_WIDTH = 88;

/** Opens the word list of each JLPT level and topic. */
export function CollectionTiles() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  const { width } = useSafeAreaFrame();
  const { levels = [], topics = [] } = useCollections().data ?? {};
  const nonEmptyTopics = topics.filter(({ count }) => count > 0);
  // The half tile at the edge shows that the row scrolls.
  const topicWidth = width / (Math.floor(width / TOPIC_BASE_WIDTH) + 0.5);
  const openList = (collection: Collection) => navigation.navigate('WordList', { collection });

  return (
    <>
      <SectionTitle title={t('words.levels')} />
      <View className="flex-row gap-2 px-4 pb-1">
        {JLPT_LEVELS.map((level) => {
          const count = levels.find((other) => other.level === level)?.count;
          return (
            <Touchable
              key={level}
              feedback="shrink"
              aria-label={t('words.levelTitle', { level })}
              onPress={() => openList({ level })}
              className="min-h-16 flex-1 items-center justify-center rounded-control bg-muted"
            >
              <Text variant="sectionTitle">{level}</Text>
              {!!count && (
                <Text variant="tab" weight="regular" color="secondary" allowFontScaling={false}>
                  {t('words.wordCount', { total: formatNumber(count) })}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
      {nonEmptyTopics.length > 0 && <SectionTitle title={t('words.topicsTitle')} />}
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        {nonEmptyTopics.map(({ topic }) => (
          <Touchable
            key={topic}
            feedback="shrink"
            onPress={() => openList({ topic })}
            className="items-center gap-1 px-2"
            style={{ minWidth: topicWidth }}
          >
            <IconTile icon={TOPIC_ICONS[topic]} />
            <Text variant="tag" weight="regular" color="secondary">
              {t(`words.topics.${topic}`)}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </>
  );
}
