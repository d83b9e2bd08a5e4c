import FileBadge from 'lucide-react-native/icons/file-badge';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { DetailRow } from '../../components/DetailRow';
import { SectionTitle } from '../../components/SectionTitle';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { buildMapUrl } from '../../lib/coordinates';
import { CompanyOrders } from '../orders/CompanyOrders';
import { PlaceMap } from './map/PlaceMap';
import { RatingDistribution } from './RatingDistribution';
import { RatingSummary } from './RatingSummary';

/** Everything on a place's page above its reviews. */
export function PlaceDetails({ place }: { place: Schemas['Place'] }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { phone, website, licenceNumber } = place;
  return (
    <>
      <View className="items-start gap-1 px-4 pb-4">
        <Tag label={t(`places.categories.${place.category}`)} />
        <Text role="heading" variant="screenTitle" selectable>
          {place.name}
        </Text>
        {place.reading !== null && <Text color="secondary">{place.reading}</Text>}
        <RatingSummary ratingAvg={place.ratingAvg} ratingCount={place.ratingCount} />
      </View>
      <PlaceMap place={place} />
      <Button
        variant="secondary"
        isCompact
        icon={Navigation}
        label={t('places.openInMaps')}
        onPress={() => openUrl(buildMapUrl(place, Platform.OS))}
        className="mx-4 my-2"
      />
      <DetailRow icon={MapPin} label={t('places.fields.address')} value={place.address} />
      {phone !== null && (
        <DetailRow
          icon={Phone}
          label={t('places.fields.phone')}
          value={phone}
          onPress={() => openUrl(`tel:${phone.replace(/\(0\)|[^\d+]/g, '')}`)}
        />
      )}
      {website !== null && (
        <DetailRow
          icon={Globe}
          label={t('places.fields.website')}
          value={website.replace(/^https?:\/\/|\/$/g, '')}
          onPress={() => openUrl(website)}
        />
      )}
      {licenceNumber !== null && (
        <DetailRow
          icon={FileBadge}
          label={t('places.fields.licenceNumber')}
          value={licenceNumber}
        />
      )}
      {place.category === 'labour_export' && <CompanyOrders placeId={place.id} />}
      <SectionTitle title={t('places.reviews')} />
      {place.ratingCount > 0 && <RatingDistribution place={place} />}
    </>
  );
}
