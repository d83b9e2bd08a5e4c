import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import {
  useDeletePlaceMutation,
  useGetPlaceQuery,
  useListReviewsInfiniteQuery,
} from '../../api/places';
import type { Schemas } from '../../api/types';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { EditorialMenuButton } from '../../components/content/EditorialMenuButton';
import { SaveButton } from '../../components/content/SaveButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { PendingState } from '../../components/states/QueryView';
import { RowsSkeleton } from '../../components/states/Skeleton';
import { Text } from '../../components/Text';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useMemberAction } from '../../hooks/useMemberAction';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { PlaceDetails } from './PlaceDetails';
import { ReviewRow } from './ReviewRow';
import { useReviewSheet } from './useReviewSheet';

type Review = Schemas['Review'];

function moveOwnReviewFirst(reviews: Review[], ownReview: Review | null): Review[] {
  return ownReview ? [ownReview, ...reviews.filter(({ id }) => id !== ownReview.id)] : reviews;
}

export function PlaceScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [deletePlace] = useDeletePlaceMutation();
  const runMemberAction = useMemberAction();
  const placeQuery = useCachedQuery(['place', id], useGetPlaceQuery(id));
  const reviewQuery = usePagedQuery(['reviews', id], useListReviewsInfiniteQuery(id));
  const openReviewSheet = useReviewSheet(id);
  const place = placeQuery.data;

  if (!place) {
    return (
      <Screen>
        <PendingState query={placeQuery} />
      </Screen>
    );
  }
  const writeReview = () => runMemberAction(() => openReviewSheet(place.name));
  const actions = (
    <>
      <SaveButton targetType="place" targetId={id} isSaved={place.isSaved} />
      <EditorialMenuButton
        onEdit={() => navigation.navigate('PlaceForm', { id })}
        deletionMessage={t('places.deletionMessage')}
        onDelete={() => deletePlace(id).unwrap().then(navigation.goBack)}
      />
    </>
  );
  return (
    <Screen actions={actions}>
      <PagedList
        query={{
          ...reviewQuery,
          data: reviewQuery.data && moveOwnReviewFirst(reviewQuery.data, place.myReview),
          refetch: () => Promise.all([placeQuery.refetch(), reviewQuery.refetch()]),
        }}
        header={<PlaceDetails place={place} />}
        getKey={(review) => review.id}
        renderItem={(review) => <ReviewRow review={review} onEdit={writeReview} />}
        skeleton={<RowsSkeleton rowCount={2} avatarSize={36} />}
        empty={
          <Text color="tertiary" className="px-4 pb-4">
            {t('places.noReviewsHint')}
          </Text>
        }
      />
      <BottomBar>
        <Button
          icon={Star}
          label={t(place.myReview ? 'places.editReview' : 'places.writeReview')}
          onPress={writeReview}
        />
      </BottomBar>
    </Screen>
  );
}
