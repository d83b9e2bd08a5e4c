import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useListShopsInfiniteQuery } from '../../../api/market';
import type { QueryParams, Schemas } from '../../../api/types';
import { StatusTag } from '../../../components/content/StatusTag';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { GUTTER } from '../../../theme/tokens';
import { useCityName } from '../useCityName';
import { ShopCover } from './ShopCover';
import { useOpenShop } from './useOpenShop';

const MAX_SHOP_COUNT = 10;

function ShopTile({ shop }: { shop: Schemas['ShopSummary'] }) {
  const openShop = useOpenShop();
  const cityName = useCityName(shop.city);
  return (
    <Touchable
      feedback="shrink"
      onPress={() => openShop(shop.id)}
      className="max-w-64 flex-row items-center gap-2.5 rounded-control border border-border p-2 pr-3"
    >
      <ShopCover shop={shop} className="h-12 w-12 rounded-tag" />
      <View className="shrink items-start">
        <Text variant="label" numberOfLines={1} className="max-w-full">
          {shop.name}
        </Text>
        {shop.status === 'open' ? (
          <Text variant="caption" color="tertiary" numberOfLines={1}>
            {cityName}
          </Text>
        ) : (
          <StatusTag status={shop.status} />
        )}
      </View>
    </Touchable>
  );
}

/** The newest shops that match the market's search text and city, above the grid of items. */
export function ShopStrip(params: QueryParams<'listShops'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: shops = [] } = usePagedQuery(
    params.q ? null : ['shops', params],
    useListShopsInfiniteQuery(params),
  );
  if (shops.length === 0) return null;
  return (
    <>
      <SectionTitle
        title={t('market.shop.newest')}
        action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('Shops') }}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: GUTTER, gap: 8 }}
      >
        {shops.slice(0, MAX_SHOP_COUNT).map((shop) => (
          <ShopTile key={shop.id} shop={shop} />
        ))}
      </ScrollView>
      <SectionTitle title={t('market.shop.items')} />
    </>
  );
}
