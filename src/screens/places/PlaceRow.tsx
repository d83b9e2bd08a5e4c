import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../hooks/useFormatters';
import type { Formatters } from '../../lib/formatters';
import { CATEGORY_ICONS } from './categoryIcons';
import { RatingSummary } from './RatingSummary';

function formatDistance(distanceKm: number, { formatNumber }: Formatters): string {
  const metres = Math.max(10, Math.round(distanceKm * 100) * 10);
  if (metres < 1000) return `${metres}\u00a0m`;
  return `${formatNumber(distanceKm, 0, distanceKm < 10 ? 1 : 0)}\u00a0km`;
}

export const PlaceRow = memo(function PlaceRow({ place }: { place: Schemas['PlaceSummary'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  return (
    <Touchable
      onPress={() => navigation.navigate('Place', { id: place.id })}
      className="flex-row gap-3 px-4 py-3.5"
    >
      <IconTile icon={CATEGORY_ICONS[place.category]} />
      <View className="flex-1 gap-0.5">
        <Text variant="rowTitle" numberOfLines={2}>
          {place.name}
          {place.reading !== null && (
            <Text variant="caption" color="tertiary">{`  ${place.reading}`}</Text>
          )}
        </Text>
        <Text variant="caption" color="tertiary" numberOfLines={2}>
          {`${t(`places.categories.${place.category}`)} · ${place.address}`}
        </Text>
        <View className="flex-row items-center justify-between gap-2">
          <RatingSummary ratingAvg={place.ratingAvg} ratingCount={place.ratingCount} />
          {place.distanceKm !== null && (
            <Text variant="caption" weight="semibold" color="secondary">
              {formatDistance(place.distanceKm, formatters)}
            </Text>
          )}
        </View>
      </View>
    </Touchable>
  );
});
