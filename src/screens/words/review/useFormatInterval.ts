import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { ja } from 'date-fns/locale/ja';
import { vi } from 'date-fns/locale/vi';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../store/hooks';

const LOCALES = { vi, ja };
const MIN_INTERVAL_SECONDS = 60;

const getSecondsUntil = (timestamp: string) => (Date.parse(timestamp) - Date.now()) / 1000;

export function useFormatInterval() {
  const { t } = useTranslation();
  const locale = LOCALES[useLanguage()];

  const formatInterval = (seconds: number) =>
    formatDistanceStrict(0, Math.max(seconds, MIN_INTERVAL_SECONDS) * 1000, { locale });

  /** `nextDueAt` is null when no word is scheduled. */
  const describeNextReview = (nextDueAt: string | null) =>
    nextDueAt
      ? t('words.review.nextDue', { interval: formatInterval(getSecondsUntil(nextDueAt)) })
      : t('words.review.introductionHint');

  return { formatInterval, describeNextReview };
}
