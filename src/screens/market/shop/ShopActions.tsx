import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDeleteShopMutation } from '../../../api/market';
import type { Schemas } from '../../../api/types';
import { ContentMenuButton } from '../../../components/content/ContentMenuButton';
import { SaveButton } from '../../../components/content/SaveButton';

export function ShopActions({ shop }: { shop: Schemas['Shop'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [deleteShop] = useDeleteShopMutation();

  return (
    <>
      <SaveButton targetType="shop" targetId={shop.id} isSaved={shop.isSaved} />
      <ContentMenuButton
        targetType="shop"
        targetId={shop.id}
        author={shop.owner}
        isHidden={shop.status === 'hidden'}
        onEdit={() => navigation.navigate('ShopForm', { shop })}
        onDelete={() => deleteShop(shop.id).unwrap().then(navigation.goBack)}
        deletionMessage={t('market.shop.deleteMessage')}
      />
    </>
  );
}
