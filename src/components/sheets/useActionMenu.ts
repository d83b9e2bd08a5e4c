import type { IconSource } from '../Icon';
import { useOptionSheet } from './useOptionSheet';

export interface MenuAction {
  label: string;
  icon: IconSource;
  onPress: () => void;
  isDestructive?: boolean;
}

/** Returns `openMenu`, which lists `actions` in a sheet and runs the chosen one. */
export function useActionMenu() {
  const chooseOption = useOptionSheet();
  return async function openMenu(actions: MenuAction[]): Promise<void> {
    const options = actions.map(({ onPress, ...option }) => ({ ...option, value: onPress }));
    const runAction = await chooseOption({ options });
    runAction?.();
  };
}
