import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { AuthorLink } from '../../../components/content/Author';
import { HiddenNotice } from '../../../components/content/HiddenNotice';
import { StatusTag } from '../../../components/content/StatusTag';
import { usePostCaption } from '../../../components/content/usePostCaption';
import { Divider } from '../../../components/Divider';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useCurrentUser } from '../../../store/hooks';
import { LookupText } from '../../dictionary/LookupText';
import { DongEstimate } from '../../rates/DongEstimate';
import { ShopRow } from '../shop/ShopRow';
import { useCityName } from '../useCityName';
import { usePriceTexts } from '../usePriceTexts';
import { PhotoGallery } from './PhotoGallery';

function ListingPrice({ listing }: { listing: Schemas['Listing'] }) {
  const [mainPrice, secondPrice] = usePriceTexts(listing);
  const { priceJpy, priceVnd, status } = listing;
  return (
    <View>
      <View className="flex-row flex-wrap items-center gap-x-3">
        <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit className="shrink">
          {mainPrice}
        </Text>
        {status !== 'hidden' && <StatusTag status={status} />}
      </View>
      {secondPrice !== undefined && <Text color="secondary">{secondPrice}</Text>}
      {!!priceJpy && priceVnd === null && <DongEstimate yenAmount={priceJpy} />}
    </View>
  );
}

export function ListingDetails({ listing }: { listing: Schemas['Listing'] }) {
  const { t } = useTranslation();
  const caption = usePostCaption(listing);
  const cityName = useCityName(listing.city);
  const { photoUrls, description, shop } = listing;
  const canBuy = useCurrentUser()?.id !== listing.sellerId && listing.status === 'active';
  return (
    <>
      {listing.status === 'hidden' && <HiddenNotice className="mx-4 mb-3" />}
      {photoUrls.length > 0 && <PhotoGallery key={photoUrls.join()} urls={photoUrls} />}
      <View className="gap-1.5 px-4 py-3">
        <ListingPrice listing={listing} />
        <Text role="heading" variant="sectionTitle" weight="semibold" selectable>
          {listing.title}
        </Text>
        <View className="flex-row items-center gap-1">
          <Icon source={MapPin} size={15} color="tertiary" />
          <Text variant="caption" color="tertiary" className="flex-1">
            {cityName} · {caption}
          </Text>
        </View>
      </View>
      <Divider />
      <View className="px-4 py-2">
        <AuthorLink author={listing.seller} caption={t('market.seller')} />
      </View>
      <Divider />
      {shop && (
        <>
          <ShopRow shop={shop} />
          <Divider />
        </>
      )}
      <View className="gap-4 px-4 pt-4">
        {description !== '' && <LookupText variant="prose">{description}</LookupText>}
        {canBuy && <Notice tone="warning" icon={ShieldAlert} message={t('market.safetyNote')} />}
      </View>
    </>
  );
}
