import type { StaticScreenProps } from '@react-navigation/native';
import { useGetListingQuery } from '../../../api/market';
import { Screen } from '../../../components/Screen';
import { QueryScrollView } from '../../../components/states/QueryView';
import { PageSkeleton, SkeletonBlock } from '../../../components/states/Skeleton';
import { useCachedQuery } from '../../../hooks/useCachedQuery';
import { ListingActions } from './ListingActions';
import { ListingBottomBar } from './ListingBottomBar';
import { ListingDetails } from './ListingDetails';
import { useGallerySize } from './PhotoGallery';

function ListingSkeleton() {
  return (
    <>
      <SkeletonBlock {...useGallerySize()} radius={0} />
      <PageSkeleton />
    </>
  );
}

export function ListingScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { id } = route.params;
  const query = useCachedQuery(['listing', id], useGetListingQuery(id));
  const listing = query.data;
  return (
    <Screen actions={listing && <ListingActions listing={listing} />}>
      <QueryScrollView query={query} skeleton={<ListingSkeleton />}>
        {(data) => <ListingDetails listing={data} />}
      </QueryScrollView>
      {listing && <ListingBottomBar listing={listing} />}
    </Screen>
  );
}
