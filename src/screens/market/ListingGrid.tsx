import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { Schemas } from '../../api/types';
import { PagedList } from '../../components/PagedList';
import { SkeletonBlock, SkeletonGroup } from '../../components/states/Skeleton';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { GUTTER } from '../../theme/tokens';
import { ListingTile } from './ListingTile';

const COLUMN_COUNT = 2;
const COLUMN_GAP = 12;
const SKELETON_TILE_COUNT = 6;

interface ListingGridProps {
  query: PagedQuery<Schemas['ListingSummary']>;
  header?: ReactNode;
  empty: ReactElement;
  hasFloatingButton: boolean;
}

const getCellClasses = (index: number) =>
  `py-2 ${index % COLUMN_COUNT === 0 ? 'pl-4 pr-1.5' : 'pl-1.5 pr-4'}`;

function GridSkeleton() {
  const photoSize = (useSafeAreaFrame().width - 2 * GUTTER - COLUMN_GAP) / COLUMN_COUNT;
  return (
    <SkeletonGroup>
      <View className="flex-row flex-wrap">
        {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
          <View key={index} className={`w-1/2 gap-2.5 ${getCellClasses(index)}`}>
            <SkeletonBlock width="100%" height={photoSize} />
            <SkeletonBlock width="50%" height={18} />
            <SkeletonBlock width="90%" />
          </View>
        ))}
      </View>
    </SkeletonGroup>
  );
}

export function ListingGrid(props: ListingGridProps) {
  return (
    <PagedList
      {...props}
      numColumns={COLUMN_COUNT}
      hasDividers={false}
      skeleton={<GridSkeleton />}
      getKey={(listing) => listing.id}
      renderItem={(listing, index) => (
        <View className={getCellClasses(index)}>
          <ListingTile listing={listing} />
        </View>
      )}
    />
  );
}
