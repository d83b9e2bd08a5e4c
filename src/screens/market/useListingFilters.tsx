import { useTranslation } from 'react-i18next';
import { fieldRules } from '../../api/fieldRules';
import type { Schemas } from '../../api/types';
import { useFilters, type FilterFieldsProps } from '../../components/filters/useFilters';
import { ChoiceField } from '../../components/form/ChoiceField';
import { CityField } from '../../components/form/CityField';
import { MoneyField } from '../../components/form/MoneyField';
import { useFormatters } from '../../hooks/useFormatters';
import { parseAmount } from '../../lib/fieldValidation';
import type { Currency } from '../../lib/formatters';
import { getLocalName } from '../../lib/getLocalName';
import { useLanguage } from '../../store/hooks';

interface ListingFilters {
  city: Schemas['City'] | null;
  currency: Currency;
  minPrice: string;
  maxPrice: string;
}

const DEFAULT_FILTERS: ListingFilters = { city: null, currency: 'JPY', minPrice: '', maxPrice: '' };
const CURRENCIES = ['JPY', 'VND'] as const;
const PRICE_RULE = fieldRules.createListing.priceVnd;

function ListingFilterFields({ getField }: FilterFieldsProps<ListingFilters>) {
  const { t } = useTranslation();
  const currencyField = getField('currency');
  return (
    <>
      <CityField {...getField('city')} label={t('market.fields.cityId')} isFilter />
      <ChoiceField
        {...currencyField}
        label={t('market.filters.currency')}
        hint={t('market.filters.currencyHint')}
        options={CURRENCIES.map((value) => ({ value, label: t(`market.currencies.${value}`) }))}
      />
      <MoneyField
        {...getField('minPrice')}
        currency={currencyField.value}
        label={t('market.filters.minPrice')}
      />
      <MoneyField
        {...getField('maxPrice')}
        currency={currencyField.value}
        label={t('market.filters.maxPrice')}
        hint={t('market.filters.maxPriceHint')}
      />
    </>
  );
}

function parsePriceRange({ minPrice, maxPrice }: ListingFilters) {
  return {
    minPrice: parseAmount(minPrice) ?? undefined,
    maxPrice: parseAmount(maxPrice) ?? undefined,
  };
}

function validatePriceRange(filters: ListingFilters) {
  const { minPrice = 0, maxPrice = Infinity } = parsePriceRange(filters);
  return { maxPrice: maxPrice < minPrice ? 'price_range_reversed' : undefined };
}

/** `useFilters` for listings, with the query parameters of the filters as `params`. */
export function useListingFilters() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatMoney } = useFormatters();

  function getLabels(filters: ListingFilters) {
    const { minPrice, maxPrice } = parsePriceRange(filters);
    const formatBound = (key: 'priceFrom' | 'priceUpTo', bound?: number) =>
      bound === undefined
        ? null
        : t(`market.filters.${key}`, { amount: formatMoney(bound, filters.currency) });
    return {
      city: filters.city && getLocalName(filters.city, language),
      // The currency is the unit of the range and filters nothing by itself.
      currency: null,
      minPrice: formatBound('priceFrom', minPrice),
      maxPrice: maxPrice === 0 ? t('market.free') : formatBound('priceUpTo', maxPrice),
    };
  }

  const { filters, ...state } = useFilters({
    title: t('common.filters'),
    searchPlaceholder: t('market.search'),
    defaults: DEFAULT_FILTERS,
    rules: { minPrice: PRICE_RULE, maxPrice: PRICE_RULE },
    validate: validatePriceRange,
    Fields: ListingFilterFields,
    getLabels,
  });
  const { city, currency } = filters;
  return { ...state, params: { cityId: city?.id, currency, ...parsePriceRange(filters) } };
}
