import { useTranslation } from 'react-i18next';

const CATEGORIES = ['community', 'life', 'culture', 'food'] as const;

export function useCategoryOptions() {
  const { t } = useTranslation();
  return CATEGORIES.map((value) => ({ value, label: t(`news.categories.${value}`) }));
}
