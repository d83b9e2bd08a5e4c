import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import type { ColorRole } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { useActionMenu, type MenuAction } from './useActionMenu';

/** The "more" button of a header or a row. */
export function ActionMenuButton({ actions, color }: { actions: MenuAction[]; color?: ColorRole }) {
  const { t } = useTranslation();
  const openMenu = useActionMenu();
  if (actions.length === 0) return null;
  return (
    <IconButton
      icon={Ellipsis}
      color={color}
      label={t('common.more')}
      onPress={() => openMenu(actions)}
    />
  );
}
