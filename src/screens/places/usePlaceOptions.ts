import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { CATEGORY_ICONS } from './categoryIcons';

const CATEGORIES = Object.keys(CATEGORY_ICONS) as Schemas['PlaceCategory'][];
const COUNTRIES = ['VN', 'JP'] as const;

export function usePlaceOptions() {
  const { t } = useTranslation();
  return {
    categoryOptions: CATEGORIES.map((value) => ({ value, label: t(`places.categories.${value}`) })),
    countryOptions: COUNTRIES.map((value) => ({ value, label: t(`common.countries.${value}`) })),
  };
}
