import type { ColorRole } from '../theme/tokens';
import { CountBadge } from './CountBadge';
import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconSource;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorRole;
  size?: number;
  isFilled?: boolean;
  isDisabled?: boolean;
  badgeCount?: number;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size = 24,
  isFilled,
  isDisabled,
  badgeCount = 0,
  className = '',
}: IconButtonProps) {
  return (
    <Touchable
      feedback="shrink"
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center ${className}`}
    >
      <Icon source={icon} size={size} color={isDisabled ? 'tertiary' : color} isFilled={isFilled} />
      <CountBadge count={badgeCount} className="absolute right-0.5 top-0.5" />
    </Touchable>
  );
}
