import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { STAR_VALUES, Stars } from './Stars';

const DESCENDING_STARS = [...STAR_VALUES].reverse();

/** For a place with at least one review. */
export function RatingDistribution({ place }: { place: Schemas['Place'] }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const formatReviewCount = (count: number) =>
    t('places.reviewCount', { total: formatNumber(count) });

  function renderBar(stars: number) {
    const count = place.starCounts[stars - 1] ?? 0;
    return (
      <View
        key={stars}
        accessible
        role="img"
        aria-label={`${t('places.starCount', { stars })}: ${formatReviewCount(count)}`}
        className="flex-row items-center gap-2"
      >
        <Text variant="caption" color="tertiary" className="min-w-3 text-center">
          {stars}
        </Text>
        <View className="h-2 flex-1 overflow-hidden rounded-full bg-muted">
          <View
            className="h-2 rounded-full bg-gold"
            style={{ width: `${(100 * count) / place.ratingCount}%` }}
          />
        </View>
      </View>
    );
  }

  return (
    <View className="flex-row items-center gap-5 px-4 pb-3">
      <View className="min-w-24 items-center gap-1">
        <Text variant="figure">{formatNumber(place.ratingAvg, 1)}</Text>
        <Stars count={Math.round(place.ratingAvg)} />
        <Text variant="caption" color="tertiary">
          {formatReviewCount(place.ratingCount)}
        </Text>
      </View>
      <View className="flex-1">{DESCENDING_STARS.map(renderBar)}</View>
    </View>
  );
}
