import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useCityName } from '../useCityName';

export function ShopCaption({ shop }: { shop: Schemas['ShopSummary'] }) {
  const { t } = useTranslation();
  const total = useFormatters().formatNumber(shop.itemCount);
  const cityName = useCityName(shop.city);
  return (
    <Text variant="caption" color="tertiary">
      {cityName}
      {shop.itemCount > 0 && ` · ${t('market.shop.itemCount', { total })}`}
    </Text>
  );
}
