import { createEmptyCard, fsrs, Rating, type Card, type CardInput, type Grade } from 'ts-fsrs';
import { SECOND_MS } from '../../clock.js';
import type { ReviewCard, ReviewRating } from './schemas.js';

const GRADES: Record<ReviewRating, Grade> = {
  again: Rating.Again,
  hard: Rating.Hard,
  good: Rating.Good,
  easy: Rating.Easy,
};

const scheduler = fsrs();

/** Returns `card` after a review at `now`. A word that was never reviewed has a null card. */
export function scheduleCard(card: CardInput | null, rating: ReviewRating, now: Date): Card {
  return scheduler.next(card ?? createEmptyCard(now), now, GRADES[rating]).card;
}

export function previewIntervals(card: CardInput | null, now: Date): ReviewCard['intervalSeconds'] {
  const getSeconds = (rating: ReviewRating) =>
    Math.round((scheduleCard(card, rating, now).due.getTime() - now.getTime()) / SECOND_MS);
  return {
    again: getSeconds('again'),
    hard: getSeconds('hard'),
    good: getSeconds('good'),
    easy: getSeconds('easy'),
  };
}
