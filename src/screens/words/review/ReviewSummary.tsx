import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { WordSection } from '../../dictionary/WordSection';
import { useDueCount } from '../useDueCount';
import { RATING_TONES } from './ratingTones';
import { useFormatInterval } from './useFormatInterval';
import { RATINGS, type ReviewResult } from './useReviewSession';

interface ReviewSummaryProps {
  results: ReviewResult[];
  onContinue: () => void;
}

export function ReviewSummary({ results, onContinue }: ReviewSummaryProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { describeNextReview } = useFormatInterval();
  const navigation = useNavigation();
  const { dueCount = 0, nextDueAt = null } = useDueCount() ?? {};
  const difficultCards = results
    .filter(({ rating }) => rating === 'again' || rating === 'hard')
    .map(({ card }) => card);

  return (
    <>
      <ScrollView>
        <View className="items-center gap-1 px-4 py-6">
          <IconTile icon={CircleCheck} tone="brand" size={64} />
          <Text role="heading" variant="screenTitle" className="mt-3 text-center">
            {t('words.review.finished', { total: results.length })}
          </Text>
          {dueCount === 0 && (
            <Text color="tertiary" className="text-center">
              {describeNextReview(nextDueAt)}
            </Text>
          )}
        </View>
        <View className="flex-row gap-2 px-4">
          {RATINGS.map((rating) => (
            <View
              key={rating}
              accessible
              className="flex-1 items-center rounded-control bg-muted py-2.5"
            >
              <Text variant="screenTitle" color={RATING_TONES[rating].content}>
                {results.filter((result) => result.rating === rating).length}
              </Text>
              <Text variant="caption" color="secondary">
                {t(`words.review.ratings.${rating}`)}
              </Text>
            </View>
          ))}
        </View>
        <WordSection title={t('words.review.difficultWords')} entries={difficultCards} />
      </ScrollView>
      <BottomBar>
        {dueCount > 0 && (
          <Button
            label={t('words.review.continue', { total: formatNumber(dueCount) })}
            onPress={onContinue}
          />
        )}
        <Button
          variant={dueCount > 0 ? 'secondary' : 'primary'}
          label={t('words.review.done')}
          onPress={navigation.goBack}
        />
      </BottomBar>
    </>
  );
}
