import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { StatusTag } from '../../../components/content/StatusTag';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { ShopCaption } from './ShopCaption';
import { ShopCover } from './ShopCover';
import { useOpenShop } from './useOpenShop';

export function ShopRow({ shop }: { shop: Schemas['ShopSummary'] }) {
  const openShop = useOpenShop();
  return (
    <Touchable onPress={() => openShop(shop.id)} className="flex-row items-center gap-3 px-4 py-3">
      <ShopCover shop={shop} className="h-14 w-14 rounded-tag" />
      <View className="flex-1 items-start">
        <Text variant="rowTitle" numberOfLines={2}>
          {shop.name}
        </Text>
        <ShopCaption shop={shop} />
        <StatusTag status={shop.status} />
      </View>
      <Icon source={ChevronRight} size={20} color="tertiary" />
    </Touchable>
  );
}
