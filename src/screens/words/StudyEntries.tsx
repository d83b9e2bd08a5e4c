import { useNavigation } from '@react-navigation/native';
import BookMarked from 'lucide-react-native/icons/book-marked';
import Layers from 'lucide-react-native/icons/layers';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { JLPT_LEVELS, type Collection } from '../../api/dictionary';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { MenuRow } from '../../components/MenuRow';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../hooks/useFormatters';
import { useMemberAction } from '../../hooks/useMemberAction';
import { useFormatInterval } from './review/useFormatInterval';
import { TOPIC_ICONS } from './topicIcons';
import { useCollections } from './useCollections';
import { useDueCount } from './useDueCount';
import { useSavedWords } from './useSavedWords';

function ReviewCard() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { describeNextReview } = useFormatInterval();
  const navigation = useNavigation();
  const { dueCount = 0, nextDueAt = null } = useDueCount() ?? {};
  const isDue = dueCount > 0;
  const idleTitle = t(nextDueAt ? 'words.review.nothingDue' : 'words.review.introduction');

  return (
    <Card className="mx-4 mb-1 mt-2 flex-row items-center gap-3">
      <IconTile icon={Layers} tone="brand" size={44} />
      <View className="flex-1">
        <Text variant="rowTitle">
          {isDue ? t('words.review.due', { total: formatNumber(dueCount) }) : idleTitle}
        </Text>
        <Text variant="caption" color="tertiary">
          {isDue ? t('words.review.dueHint') : describeNextReview(nextDueAt)}
        </Text>
      </View>
      {isDue && (
        <Button
          isCompact
          label={t('words.review.start')}
          onPress={() => navigation.navigate('Review')}
        />
      )}
    </Card>
  );
}

function Collections() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  const { levels = [], topics = [] } = useCollections().data ?? {};
  const filledTopics = topics.filter(({ count }) => count > 0);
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
                <Text variant="tab" weight="regular" color="secondary" className="text-center">
                  {t('words.wordCount', { total: formatNumber(count) })}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
      {filledTopics.length > 0 && <SectionTitle title={t('words.topicsTitle')} />}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="px-2.5"
      >
        {filledTopics.map(({ topic }) => (
          <Touchable
            key={topic}
            feedback="shrink"
            onPress={() => openList({ topic })}
            className="min-w-[72px] items-center gap-1 px-1.5"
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

/** The Learn tab's entries to review, My words and the word lists. */
export function StudyEntries() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  const runMemberAction = useMemberAction();
  const wordCount = useSavedWords().data?.length;

  return (
    <View>
      <ReviewCard />
      <MenuRow
        icon={BookMarked}
        title={t('words.title')}
        value={wordCount ? t('words.wordCount', { total: formatNumber(wordCount) }) : undefined}
        onPress={() => runMemberAction(() => navigation.navigate('MyWords'))}
      />
      <Collections />
    </View>
  );
}
