import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { MenuAction } from '../sheets/useActionMenu';
import { useConfirmation } from '../sheets/useConfirmation';
import { useToast } from '../Toast';

/** The menu action that runs `onDelete` after a confirmation, and rejects when it does. */
export function useDeleteAction(
  onDelete: (() => Promise<unknown>) | undefined,
  message?: string,
): MenuAction {
  const { t } = useTranslation();
  const askConfirmation = useConfirmation();
  const showToast = useToast();

  async function confirmDeletion() {
    const isConfirmed = await askConfirmation({
      title: t('content.deletion.title'),
      message: message ?? t('content.deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await onDelete?.();
    showToast({ message: t('content.deletion.done') });
  }

  return { label: t('common.delete'), icon: Trash, isDestructive: true, onPress: confirmDeletion };
}
