import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CityField } from '../../../components/form/CityField';
import { FormBody } from '../../../components/form/FormBody';
import { ImageField } from '../../../components/form/ImageField';
import { MoneyField } from '../../../components/form/MoneyField';
import { TextField } from '../../../components/form/TextField';
import { Screen } from '../../../components/Screen';
import { useListingForm, type ListingFormParams } from './useListingForm';

export function ListingFormScreen({ route }: StaticScreenProps<ListingFormParams>) {
  const { listing, shop } = route.params;
  const { t } = useTranslation();
  const form = useListingForm(route.params);
  const newTitle = t(`market.newListing.${shop ? 'item' : 'classified'}`);

  return (
    <Screen title={listing ? t('market.editListing') : newTitle}>
      <FormBody form={form} submitLabel={t(listing ? 'common.saveChanges' : 'market.publish')}>
        <ImageField
          {...form.getField('photoUrls')}
          label={t('market.fields.photoUrls')}
          hint={t('market.hints.photoUrls')}
          isOptional
        />
        <TextField
          {...form.getField('title')}
          label={t('market.fields.title')}
          placeholder={t('market.hints.title')}
        />
        <MoneyField
          {...form.getField('priceJpy')}
          currency="JPY"
          label={t('market.fields.priceJpy')}
          hint={t('market.hints.price')}
        />
        <MoneyField
          {...form.getField('priceVnd')}
          // Either price resolves `price_required`, which shows on the yen price.
          onChange={(priceVnd) => form.setValues({ priceVnd, priceJpy: form.values.priceJpy })}
          currency="VND"
          label={t('market.fields.priceVnd')}
        />
        <CityField {...form.getField('cityId')} label={t('market.fields.cityId')} />
        <TextField
          {...form.getField('description')}
          label={t('market.fields.description')}
          hint={t('market.hints.description')}
          isOptional
          multiline
        />
      </FormBody>
    </Screen>
  );
}
