import { useNavigation } from '@react-navigation/native';
import { useDeleteListingMutation } from '../../../api/market';
import type { Schemas } from '../../../api/types';
import { ContentMenuButton } from '../../../components/content/ContentMenuButton';
import { SaveButton } from '../../../components/content/SaveButton';

export function ListingActions({ listing }: { listing: Schemas['Listing'] }) {
  const navigation = useNavigation();
  const [deleteListing] = useDeleteListingMutation();
  const target = { targetType: 'listing', targetId: listing.id } as const;
  return (
    <>
      <SaveButton {...target} isSaved={listing.isSaved} />
      <ContentMenuButton
        {...target}
        author={listing.seller}
        // Restoring an item of a hidden shop would change nothing; the shop's menu restores it.
        isHidden={listing.status === 'hidden' && listing.shop?.status !== 'hidden'}
        onEdit={() => navigation.navigate('ListingForm', { listing })}
        onDelete={() => deleteListing(listing.id).unwrap().then(navigation.goBack)}
      />
    </>
  );
}
