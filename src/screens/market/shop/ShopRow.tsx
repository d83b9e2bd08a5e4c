import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { Icon } from '../../../components/Icon';
import { RemoteImage } from '../../../components/RemoteImage';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFormatters } from '../../../hooks/useFormatters';
import { SaleStatusTag } from '../SaleStatusTag';
import { useCityName } from '../useCityName';

export interface ShopProps {
  shop: Schemas['ShopSummary'];
}

export function ShopCaption({ shop }: ShopProps) {
  const { t } = useTranslation();
  const total = useFormatters().formatNumber(shop.itemCount);
  return (
    <Text variant="caption" color="tertiary">
      {useCityName(shop.city)} · {t('market.shop.itemCount', { total })}
    </Text>
  );
}

export function ShopCover({ shop, className }: ShopProps & { className: string }) {
  return <RemoteImage url={shop.thumbnailUrl} placeholderIcon={Store} className={className} />;
}

/** Returns `openShop`, which goes back to the shop's page if that is already in the stack. */
export function useOpenShop() {
  const navigation = useNavigation();
  return (id: string) => navigation.navigate('Shop', { id }, { pop: true });
}

export function ShopRow({ shop }: ShopProps) {
  const openShop = useOpenShop();
  return (
    <Touchable onPress={() => openShop(shop.id)} className="flex-row items-center gap-3 px-4 py-3">
      <ShopCover shop={shop} className="h-14 w-14 rounded-tag" />
      <View className="flex-1 items-start">
        <Text variant="rowTitle" numberOfLines={2}>
          {shop.name}
        </Text>
        <ShopCaption shop={shop} />
        {shop.status !== 'open' && <SaleStatusTag status={shop.status} />}
      </View>
      <Icon source={ChevronRight} size={20} color="tertiary" />
    </Touchable>
  );
}
