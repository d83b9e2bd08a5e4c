import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { fieldRules } from '../../../api/fieldRules';
import { useSaveShopMutation } from '../../../api/market';
import type { Schemas } from '../../../api/types';
import { CityField } from '../../../components/form/CityField';
import { FormBody } from '../../../components/form/FormBody';
import { ImageField } from '../../../components/form/ImageField';
import { TextField } from '../../../components/form/TextField';
import { Screen } from '../../../components/Screen';
import { useForm } from '../../../hooks/useForm';
import { useLeaveForm } from '../../../hooks/useLeaveForm';
import { areaSchema } from '../../../lib/drafts';
import { toFormImage, toImageUrl } from '../../../lib/formImages';
import { useCurrentUser } from '../../../store/hooks';

export function ShopFormScreen({ route }: StaticScreenProps<{ shop?: Schemas['Shop'] }>) {
  const { shop } = route.params;
  const { t } = useTranslation();
  const user = useCurrentUser();
  const leaveForm = useLeaveForm();
  const [saveShop] = useSaveShopMutation();
  const form = useForm({
    draftKey: `shop:${shop?.id ?? 'new'}`,
    nullableFields: { cityId: areaSchema },
    initialValues: {
      coverUrl: toFormImage(shop?.coverUrl),
      name: shop?.name ?? '',
      cityId: (shop ?? user)?.city ?? null,
      description: shop?.description ?? '',
    },
    rules: fieldRules.createShop,
    async onSubmit({ coverUrl, cityId, ...texts }, idempotencyKey) {
      const data = { ...texts, coverUrl: toImageUrl(coverUrl), cityId: cityId?.id ?? '' };
      const { id } = await saveShop({ id: shop?.id, data, idempotencyKey }).unwrap();
      leaveForm(shop ? undefined : { screen: 'Shop', id });
    },
  });

  return (
    <Screen title={t(shop ? 'market.shop.edit' : 'market.shop.open')}>
      <FormBody form={form} submitLabel={t(shop ? 'common.saveChanges' : 'market.shop.open')}>
        <ImageField
          {...form.getField('coverUrl')}
          label={t('market.shop.fields.coverUrl')}
          isOptional
        />
        <TextField {...form.getField('name')} label={t('market.shop.fields.name')} />
        <CityField {...form.getField('cityId')} label={t('market.fields.cityId')} />
        <TextField
          {...form.getField('description')}
          label={t('market.shop.fields.description')}
          hint={t('market.shop.descriptionHint')}
          isOptional
          multiline
        />
      </FormBody>
    </Screen>
  );
}
