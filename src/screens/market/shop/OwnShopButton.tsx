import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { useFindShopOfOwnerQuery, useLazyFindShopOfOwnerQuery } from '../../../api/market';
import { FloatingButton } from '../../../components/FloatingButton';
import { useMemberAction } from '../../../hooks/useMemberAction';
import { useAppStore, useCurrentUser } from '../../../store/hooks';
import { useOpenShop } from './useOpenShop';

/** Leads to the member's shop, or to the form that opens one. */
export function OwnShopButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const runMemberAction = useMemberAction();
  const openShop = useOpenShop();
  const { currentData: ownShop } = useFindShopOfOwnerQuery(useCurrentUser()?.id ?? skipToken);
  const [findShopOfOwner] = useLazyFindShopOfOwnerQuery();

  async function openOwnShop() {
    // A guest has only just signed in, so this render knows neither the account nor its shop.
    const { session } = store.getState();
    const shop = session && (await findShopOfOwner(session.user.id, true).unwrap());
    if (shop) openShop(shop.id);
    else navigation.navigate('ShopForm', {});
  }

  return (
    <FloatingButton
      icon={Store}
      label={t(ownShop ? 'market.shop.mine' : 'market.shop.open')}
      onPress={() => runMemberAction(openOwnShop)}
    />
  );
}
