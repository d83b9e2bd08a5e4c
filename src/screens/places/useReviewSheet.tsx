import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fieldRules } from '../../api/fieldRules';
import { useGetPlaceQuery, usePutReviewMutation } from '../../api/places';
import type { Schemas } from '../../api/types';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { useSheet } from '../../components/sheets/SheetContext';
import { PendingState } from '../../components/states/QueryView';
import { useToast } from '../../components/Toast';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useForm } from '../../hooks/useForm';
import { StarsField } from './StarsField';

function ReviewForm({ place, onSent }: { place: Schemas['Place']; onSent: () => void }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [putReview] = usePutReviewMutation();
  const form = useForm({
    draftKey: `review:${place.id}`,
    initialValues: { stars: place.myReview?.stars ?? 0, text: place.myReview?.text ?? '' },
    rules: fieldRules.putReview,
    validate: ({ stars }) => (stars === 0 ? { stars: 'stars_required' } : {}),
    async onSubmit(data) {
      await putReview({ placeId: place.id, data }).unwrap();
      showToast({ message: t('places.review.sent') });
      onSent();
    },
  });
  return (
    <View className="gap-4 px-4">
      <StarsField {...form.getField('stars')} label={t('places.review.stars')} />
      <TextField
        {...form.getField('text')}
        label={t('places.review.text')}
        placeholder={t('places.review.placeholder')}
        isOptional
        multiline
      />
      <SubmitButton
        form={form}
        label={t(place.myReview ? 'common.saveChanges' : 'places.review.send')}
      />
    </View>
  );
}

/** Loads the place itself: a guest who has just signed in may already have a review of it. */
function ReviewEditor({ placeId, onSent }: { placeId: string; onSent: () => void }) {
  const query = useCachedQuery(null, useGetPlaceQuery(placeId));
  if (!query.data) return <PendingState query={query} />;
  return <ReviewForm key={query.data.myReview?.id} place={query.data} onSent={onSent} />;
}

/** Returns `openReviewSheet`, for a signed-in member. */
export function useReviewSheet(placeId: string) {
  const openSheet = useSheet();
  return (title: string) =>
    openSheet({ title, render: (close) => <ReviewEditor placeId={placeId} onSent={close} /> });
}
