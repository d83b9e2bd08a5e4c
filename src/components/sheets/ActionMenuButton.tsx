import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import type { ColorRole } from '../../theme/tokens';
import type { IconSource } from '../Icon';
import { IconButton } from '../IconButton';
import { useOptionSheet } from './useOptionSheet';

export interface MenuAction {
  label: string;
  icon: IconSource;
  onPress: () => void;
  isDestructive?: boolean;
}

/** The "more" button of a header or a row. */
export function ActionMenuButton({ actions, color }: { actions: MenuAction[]; color?: ColorRole }) {
  const { t } = useTranslation();
  const chooseOption = useOptionSheet();

  async function openMenu() {
    const options = actions.map(({ onPress, ...option }) => ({ ...option, value: onPress }));
    const runAction = await chooseOption({ options });
    runAction?.();
  }

  if (actions.length === 0) return null;
  return <IconButton icon={Ellipsis} color={color} label={t('common.more')} onPress={openMenu} />;
}
