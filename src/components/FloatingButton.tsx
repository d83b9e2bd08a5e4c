import { shadows } from '../theme/tokens';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FloatingButtonProps {
  icon: IconSource;
  label: string;
  onPress: () => void;
}

export function FloatingButton({ icon, label, onPress }: FloatingButtonProps) {
  return (
    <Touchable
      feedback="shrink"
      onPress={() => onPress()}
      className="absolute bottom-4 right-4 min-h-[52px] flex-row items-center gap-2 rounded-card bg-brand px-5"
      style={{ boxShadow: shadows.floating }}
    >
      <Icon source={icon} size={20} color="on-brand" />
      <Text variant="rowTitle" color="on-brand">
        {label}
      </Text>
    </Touchable>
  );
}
