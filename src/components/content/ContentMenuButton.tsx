import type { ColorRole } from '../../theme/tokens';
import { ActionMenuButton } from '../sheets/ActionMenuButton';
import { useContentActions, type ContentActionOptions } from './useContentActions';

export function ContentMenuButton({
  color,
  ...options
}: ContentActionOptions & { color?: ColorRole }) {
  return <ActionMenuButton actions={useContentActions(options)} color={color} />;
}
