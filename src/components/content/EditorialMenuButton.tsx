import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { useMemberAction } from '../../hooks/useMemberAction';
import { useCurrentUser } from '../../store/hooks';
import { ActionMenuButton } from '../sheets/ActionMenuButton';
import type { MenuAction } from '../sheets/useActionMenu';
import { useDeleteAction } from './useDeleteAction';

interface EditorialMenuButtonProps {
  onEdit: () => void;
  onDelete: () => Promise<unknown>;
  deletionMessage?: string;
  otherActions?: MenuAction[];
}

/** The menu of content that moderators publish. Others see nothing. */
export function EditorialMenuButton({
  onEdit,
  onDelete,
  deletionMessage,
  otherActions = [],
}: EditorialMenuButtonProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const runMemberAction = useMemberAction();
  const deleteAction = useDeleteAction(onDelete, deletionMessage);
  if (user?.role !== 'moderator') return null;

  const actions = [
    { label: t('common.edit'), icon: Pencil, onPress: onEdit },
    ...otherActions,
    deleteAction,
  ];
  return (
    <ActionMenuButton
      actions={actions.map((action) => ({
        ...action,
        onPress: () => runMemberAction(action.onPress),
      }))}
    />
  );
}
