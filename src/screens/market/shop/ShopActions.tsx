import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useDeleteShopMutation } from '../../../api/market';
import type { Schemas } from '../../../api/types';
import { ContentMenuButton } from '../../../components/content/ContentMenuButton';
import { SaveButton } from '../../../components/content/SaveButton';
import { useConfirmation } from '../../../components/sheets/useConfirmation';
import { useToast } from '../../../components/Toast';

export function ShopActions({ shop }: { shop: Schemas['Shop'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const askConfirmation = useConfirmation();
  const showToast = useToast();
  const [deleteShop] = useDeleteShopMutation();
  const deleteLabel = t('market.shop.delete');

  // The menu's own deletion does not warn that the items go too.
  async function confirmDeletion() {
    const isConfirmed = await askConfirmation({
      title: t('market.shop.deleteTitle'),
      message: t('market.shop.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteShop(shop.id).unwrap();
    navigation.goBack();
    showToast({ message: t('content.deletion.done') });
  }

  return (
    <>
      <SaveButton targetType="shop" targetId={shop.id} isSaved={shop.isSaved} />
      <ContentMenuButton
        targetType="shop"
        targetId={shop.id}
        author={shop.owner}
        isHidden={shop.status === 'hidden'}
        onEdit={() => navigation.navigate('ShopForm', { shop })}
        authorActions={[
          { label: deleteLabel, icon: Trash, isDestructive: true, onPress: confirmDeletion },
        ]}
      />
    </>
  );
}
