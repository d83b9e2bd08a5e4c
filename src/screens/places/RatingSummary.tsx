import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';

interface RatingSummaryProps {
  ratingAvg: number;
  ratingCount: number;
}

/** A place's rating in one line: a star, the average and the number of reviews. */
export function RatingSummary({ ratingAvg, ratingCount }: RatingSummaryProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  if (ratingCount === 0) {
    return (
      <Text variant="caption" color="tertiary">
        {t('places.noRating')}
      </Text>
    );
  }
  return (
    <View className="shrink flex-row items-center gap-1">
      <Icon source={Star} size={14} color="gold" isFilled />
      <Text variant="caption" color="tertiary" className="shrink">
        <Text variant="caption" weight="semibold">
          {formatNumber(ratingAvg, 1)}
        </Text>
        {` (${t('places.reviewCount', { total: formatNumber(ratingCount) })})`}
      </Text>
    </View>
  );
}
