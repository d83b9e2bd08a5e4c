import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { StatusTag } from '../../components/content/StatusTag';
import { Icon } from '../../components/Icon';
import { RemoteImage } from '../../components/RemoteImage';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../hooks/useFormatters';
import { useCityName } from './useCityName';
import { usePriceTexts } from './usePriceTexts';

/** A longer price needs the smaller type to fit a column at a screen width of 320 pt. */
const MAX_LARGE_PRICE_LENGTH = 13;

export function ListingTile({ listing }: { listing: Schemas['ListingSummary'] }) {
  const navigation = useNavigation();
  const { formatRelativeTime } = useFormatters();
  const [mainPrice, secondPrice] = usePriceTexts(listing);
  const cityName = useCityName(listing.city);
  const photoCount = listing.photoUrls.length;
  const isFree = !listing.priceJpy && !listing.priceVnd;

  return (
    <Touchable onPress={() => navigation.navigate('Listing', { id: listing.id })}>
      <View className="mb-2">
        <RemoteImage
          url={listing.thumbnailUrl}
          placeholderIcon={ShoppingBag}
          className={`aspect-square rounded-tag ${listing.status === 'active' ? 'opacity-100' : 'opacity-50'}`}
        />
        <View className="absolute left-2 top-2 flex-row">
          <StatusTag status={listing.status} />
        </View>
        {photoCount > 1 && (
          <View
            aria-hidden
            className="absolute bottom-2 right-2 flex-row items-center gap-1 rounded-tag bg-media px-1.5 opacity-70"
          >
            <Icon source={Images} size={12} color="on-media" />
            <Text variant="tag" color="on-media">
              {photoCount}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant={mainPrice.length > MAX_LARGE_PRICE_LENGTH ? 'label' : 'rowTitle'}
        weight="bold"
        color={isFree ? 'brand' : 'primary'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {mainPrice}
      </Text>
      {secondPrice !== undefined && (
        <Text variant="caption" color="tertiary" numberOfLines={1} adjustsFontSizeToFit>
          {secondPrice}
        </Text>
      )}
      <Text variant="label" weight="regular" numberOfLines={2}>
        {listing.title}
      </Text>
      <Text variant="tag" weight="regular" color="tertiary" numberOfLines={1}>
        {cityName} · {formatRelativeTime(listing.createdAt)}
      </Text>
    </Touchable>
  );
}
