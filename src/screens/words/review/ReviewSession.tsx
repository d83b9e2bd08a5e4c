import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ReviewCard } from '../../../api/words';
import { Text } from '../../../components/Text';
import { useMemberAction } from '../../../hooks/useMemberAction';
import { Flashcard } from './Flashcard';
import { ReviewSummary } from './ReviewSummary';
import { useReviewSession } from './useReviewSession';

interface ReviewSessionProps {
  cards: ReviewCard[];
  onContinue: () => void;
}

export function ReviewSession({ cards, onContinue }: ReviewSessionProps) {
  const { t } = useTranslation();
  const runMemberAction = useMemberAction();
  const { card, completedCount, results, isRating, rateCard } = useReviewSession(cards);
  if (!card) return <ReviewSummary results={results} onContinue={onContinue} />;

  return (
    <>
      <View
        accessible
        role="progressbar"
        aria-label={t('words.review.progress', { done: completedCount, total: cards.length })}
        className="flex-row items-center gap-3 px-4"
      >
        <View className="h-1.5 flex-1 overflow-hidden rounded-full bg-muted">
          <View
            className="h-full rounded-full bg-brand"
            style={{ width: `${(completedCount / cards.length) * 100}%` }}
          />
        </View>
        <Text variant="caption" weight="semibold" color="tertiary">
          {completedCount}/{cards.length}
        </Text>
      </View>
      <Flashcard
        key={`${card.id}:${card.reviewCount}`}
        card={card}
        isRating={isRating}
        onRate={(rating) => runMemberAction(() => rateCard(rating))}
      />
    </>
  );
}
