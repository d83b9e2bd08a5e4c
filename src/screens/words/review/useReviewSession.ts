import { useState } from 'react';
import { toRequestError } from '../../../api/requestError';
import { useReviewWordMutation, type ReviewCard, type ReviewRating } from '../../../api/words';

export const RATINGS = ['again', 'hard', 'good', 'easy'] as const;

export interface ReviewResult {
  card: ReviewCard;
  /** The card's first rating in the session. */
  rating: ReviewRating;
}

/** A forgotten card returns at the end of the session, until the user remembers it. */
export function useReviewSession(cards: ReviewCard[]) {
  const [reviewWord, { isLoading: isRating }] = useReviewWordMutation();
  const [queue, setQueue] = useState(cards);
  const [results, setResults] = useState<ReviewResult[]>([]);
  const [card, ...laterCards] = queue;

  /** Rejects when the rating was not stored, and the card then stays. */
  async function rateCard(rating: ReviewRating) {
    if (!card) return;
    try {
      const { id, reviewCount } = card;
      const scheduledCard = await reviewWord({ id, reviewCount, rating }).unwrap();
      if (!results.some((result) => result.card.id === id)) {
        setResults([...results, { card, rating }]);
      }
      setQueue(rating === 'again' ? [...laterCards, scheduledCard] : laterCards);
    } catch (error) {
      const isRemoved = toRequestError(error).status === 404;
      if (!isRemoved) throw error;
      setQueue(laterCards);
    }
  }

  return { card, completedCount: cards.length - queue.length, results, isRating, rateCard };
}
