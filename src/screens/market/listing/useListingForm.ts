import { fieldRules } from '../../../api/fieldRules';
import { useSaveListingMutation } from '../../../api/market';
import type { Schemas } from '../../../api/types';
import { useForm } from '../../../hooks/useForm';
import { useLeaveForm } from '../../../hooks/useLeaveForm';
import { areaSchema } from '../../../lib/drafts';
import { parseAmount } from '../../../lib/fieldValidation';
import { toFormImages, toImageUrls } from '../../../lib/formImages';
import { useCurrentUser } from '../../../store/hooks';

export type ListingFormParams = {
  /** The listing to edit. */
  listing?: Schemas['Listing'];
  /** The shop that a new item belongs to. Without it, a new listing is a classified. */
  shop?: Schemas['ShopSummary'];
};

export function useListingForm({ listing, shop }: ListingFormParams) {
  const user = useCurrentUser();
  const leaveForm = useLeaveForm();
  const [saveListing] = useSaveListingMutation();
  return useForm({
    draftKey: `listing:${listing?.id ?? shop?.id ?? 'new'}`,
    nullableFields: { cityId: areaSchema },
    initialValues: {
      photoUrls: toFormImages(listing?.photoUrls ?? []),
      title: listing?.title ?? '',
      priceJpy: String(listing?.priceJpy ?? ''),
      priceVnd: String(listing?.priceVnd ?? ''),
      cityId: (listing ?? shop ?? user)?.city ?? null,
      description: listing?.description ?? '',
    },
    rules: fieldRules.createListing,
    validate: ({ priceJpy, priceVnd }) => ({
      priceJpy: (priceJpy + priceVnd).trim() ? undefined : 'price_required',
    }),
    async onSubmit(values, idempotencyKey) {
      const data = {
        ...values,
        photoUrls: toImageUrls(values.photoUrls),
        priceJpy: parseAmount(values.priceJpy),
        priceVnd: parseAmount(values.priceVnd),
        cityId: values.cityId?.id ?? '',
        shopId: shop?.id,
      };
      const { id } = await saveListing({ id: listing?.id, data, idempotencyKey }).unwrap();
      // A new item returns to its shop, where the owner adds the next one.
      leaveForm(listing || shop ? undefined : { screen: 'Listing', id });
    },
  });
}
