import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGetShopQuery, useListListingsInfiniteQuery } from '../../../api/market';
import type { Schemas } from '../../../api/types';
import { AuthorLink } from '../../../components/content/Author';
import { HiddenNotice } from '../../../components/content/HiddenNotice';
import { Divider } from '../../../components/Divider';
import { FloatingButton } from '../../../components/FloatingButton';
import { Screen } from '../../../components/Screen';
import { SectionTitle } from '../../../components/SectionTitle';
import { EmptyState } from '../../../components/states/EmptyState';
import { PendingState } from '../../../components/states/QueryView';
import { Text } from '../../../components/Text';
import { useCachedQuery } from '../../../hooks/useCachedQuery';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useCurrentUser } from '../../../store/hooks';
import { LookupText } from '../../dictionary/LookupText';
import { ListingGrid } from '../ListingGrid';
import { ShopActions } from './ShopActions';
import { ShopCaption } from './ShopCaption';
import { ShopCover } from './ShopCover';

function ShopProfile({ shop, hasItems }: { shop: Schemas['Shop']; hasItems: boolean }) {
  const { t } = useTranslation();
  return (
    <>
      <View className="gap-3 px-4 pb-3">
        {shop.status === 'hidden' && <HiddenNotice />}
        <View className="flex-row items-center gap-3.5">
          <ShopCover shop={shop} className="h-20 w-20 rounded-card" />
          <View className="flex-1">
            <Text role="heading" variant="screenTitle">
              {shop.name}
            </Text>
            <ShopCaption shop={shop} />
          </View>
        </View>
        {shop.description !== '' && <LookupText>{shop.description}</LookupText>}
        <AuthorLink author={shop.owner} caption={t('market.shop.owner')} />
      </View>
      <Divider />
      {hasItems && <SectionTitle title={t('market.shop.items')} />}
    </>
  );
}

function NoItemsState({ isClosed, isOwner }: { isClosed: boolean; isOwner: boolean }) {
  const { t } = useTranslation();
  const hint = t(`market.shop.noItemsHints.${isOwner ? 'owner' : 'visitor'}`);
  return (
    <EmptyState
      icon={ShoppingBag}
      title={t(isClosed ? 'market.shop.closed' : 'market.shop.noItems')}
      message={isClosed ? t('market.shop.closedHint') : hint}
    />
  );
}

export function ShopScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const shopQuery = useCachedQuery(['shop', id], useGetShopQuery(id));
  const itemQuery = usePagedQuery(['shopItems', id], useListListingsInfiniteQuery({ shopId: id }));
  const shop = shopQuery.data;
  const isOwner = user?.id === shop?.ownerId;
  const refetch = () => Promise.all([shopQuery.refetch(), itemQuery.refetch()]);

  return (
    <Screen actions={shop && <ShopActions shop={shop} />}>
      {shop ? (
        <ListingGrid
          query={{ ...itemQuery, refetch }}
          header={<ShopProfile shop={shop} hasItems={itemQuery.data?.length !== 0} />}
          empty={<NoItemsState isClosed={shop.status === 'closed'} isOwner={isOwner} />}
          hasFloatingButton={isOwner}
        />
      ) : (
        <PendingState query={{ ...shopQuery, refetch }} />
      )}
      {shop && isOwner && (
        <FloatingButton
          icon={Plus}
          label={t('market.newListing.item')}
          onPress={() => navigation.navigate('ListingForm', { shop })}
        />
      )}
    </Screen>
  );
}
