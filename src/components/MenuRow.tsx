import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { CountBadge } from './CountBadge';
import { Icon, type IconSource } from './Icon';
import { RowLabel } from './RowLabel';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface MenuRowProps {
  title: string;
  onPress: () => void;
  icon?: IconSource;
  description?: string;
  value?: string;
  badgeCount?: number;
  isDestructive?: boolean;
  trailingIcon?: IconSource | null;
}

export function MenuRow({
  title,
  onPress,
  icon,
  description,
  value,
  badgeCount = 0,
  isDestructive = false,
  trailingIcon = ChevronRight,
}: MenuRowProps) {
  return (
    <Touchable
      onPress={() => onPress()}
      className="mx-4 min-h-14 flex-row items-center gap-3 border-b border-border py-2.5"
    >
      {icon && <Icon source={icon} color={isDestructive ? 'danger' : 'secondary'} />}
      <RowLabel
        title={title}
        description={description}
        color={isDestructive ? 'danger' : 'primary'}
      />
      {value !== undefined && <Text color="tertiary">{value}</Text>}
      <CountBadge count={badgeCount} />
      {trailingIcon && <Icon source={trailingIcon} size={20} color="tertiary" />}
    </Touchable>
  );
}
