import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDeleteReviewMutation } from '../../api/places';
import type { Schemas } from '../../api/types';
import { AuthorLink } from '../../components/content/Author';
import { ContentMenuButton } from '../../components/content/ContentMenuButton';
import { StatusTag } from '../../components/content/StatusTag';
import { usePostCaption } from '../../components/content/usePostCaption';
import { Tag } from '../../components/Tag';
import { useCurrentUser } from '../../store/hooks';
import { LookupText } from '../dictionary/LookupText';
import { Stars } from './Stars';

export function ReviewRow({ review, onEdit }: { review: Schemas['Review']; onEdit: () => void }) {
  const { t } = useTranslation();
  const isOwn = useCurrentUser()?.id === review.userId;
  const caption = usePostCaption(review);
  const [deleteReview] = useDeleteReviewMutation();
  return (
    <View className="pb-3.5 pt-2">
      <View className="flex-row items-center justify-between pl-4 pr-1.5">
        <AuthorLink author={review.author} caption={caption} />
        <ContentMenuButton
          targetType="review"
          targetId={review.id}
          author={review.author}
          isHidden={review.status === 'hidden'}
          color="tertiary"
          onEdit={onEdit}
          onDelete={() => deleteReview(review.id).unwrap()}
        />
      </View>
      <View className="gap-1.5 pl-[62px] pr-4 pt-1">
        <View className="flex-row flex-wrap items-center gap-2">
          <Stars count={review.stars} />
          {isOwn && <Tag label={t('places.myReview')} />}
          <StatusTag status={review.status} />
        </View>
        {review.text !== '' && <LookupText>{review.text}</LookupText>}
      </View>
    </View>
  );
}
