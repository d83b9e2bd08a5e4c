import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDeleteReviewMutation } from '../../api/places';
import type { Schemas } from '../../api/types';
import { CommentRow } from '../../components/content/CommentRow';
import { Tag } from '../../components/Tag';
import { useCurrentUser } from '../../store/hooks';
import { LookupText } from '../dictionary/LookupText';
import { Stars } from './Stars';

export function ReviewRow({ review, onEdit }: { review: Schemas['Review']; onEdit: () => void }) {
  const { t } = useTranslation();
  const isOwn = useCurrentUser()?.id === review.userId;
  const [deleteReview] = useDeleteReviewMutation();
  return (
    <CommentRow
      comment={review}
      targetType="review"
      onEdit={onEdit}
      onDelete={() => deleteReview(review.id).unwrap()}
    >
      <View className="flex-row flex-wrap items-center gap-2">
        <Stars count={review.stars} />
        {isOwn && <Tag label={t('places.myReview')} />}
      </View>
      {review.text !== '' && <LookupText>{review.text}</LookupText>}
    </CommentRow>
  );
}
