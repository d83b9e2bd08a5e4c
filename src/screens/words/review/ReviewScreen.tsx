import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGetReviewQueueQuery } from '../../../api/words';
import { Screen } from '../../../components/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryView } from '../../../components/states/QueryView';
import { SkeletonBlock, SkeletonGroup } from '../../../components/states/Skeleton';
import { useCachedQuery } from '../../../hooks/useCachedQuery';
import { radii } from '../../../theme/tokens';
import { ReviewSession } from './ReviewSession';
import { useFormatInterval } from './useFormatInterval';

const SKELETON_HEIGHT = 400;

function CardSkeleton() {
  return (
    <SkeletonGroup>
      <View className="gap-5 px-4 pt-1.5">
        <SkeletonBlock width="100%" height={6} />
        <SkeletonBlock width="100%" height={SKELETON_HEIGHT} radius={radii.card} />
      </View>
    </SkeletonGroup>
  );
}

export function ReviewScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { describeNextReview } = useFormatInterval();
  // Each response starts a new session, so only the user asks for another.
  const result = useGetReviewQueueQuery(undefined, {
    refetchOnFocus: false,
    refetchOnReconnect: false,
  });
  const query = useCachedQuery(null, result);

  return (
    <Screen title={t('words.review.title')}>
      <QueryView query={query} skeleton={<CardSkeleton />}>
        {({ items, nextDueAt }) =>
          items.length > 0 ? (
            <ReviewSession
              key={result.fulfilledTimeStamp}
              cards={items}
              onContinue={query.refetch}
            />
          ) : (
            <EmptyState
              icon={Layers}
              title={t('words.review.nothingDue')}
              message={describeNextReview(nextDueAt)}
              action={{
                label: t('words.lookUp'),
                onPress: () => navigation.navigate('Dictionary'),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
