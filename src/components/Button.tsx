import { ActivityIndicator } from 'react-native';
import { useColors } from '../theme/ThemeProvider';
import type { ColorRole } from '../theme/tokens';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const APPEARANCES = {
  primary: { background: 'bg-brand', content: 'on-brand' },
  secondary: { background: 'bg-muted', content: 'primary' },
  saved: { background: 'bg-saved-subtle', content: 'saved' },
  danger: { background: 'bg-danger-subtle', content: 'danger' },
  plain: { background: 'bg-transparent', content: 'brand' },
  disabled: { background: 'bg-muted', content: 'tertiary' },
} satisfies Record<string, { background: string; content: ColorRole }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof APPEARANCES, 'disabled'>;
  icon?: IconSource;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  className = '',
}: ButtonProps) {
  const colors = useColors();
  const { background, content } = APPEARANCES[isDisabled ? 'disabled' : variant];
  const height = isCompact ? 'min-h-11' : 'min-h-[52px]';
  return (
    <Touchable
      feedback="shrink"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-control px-4 py-2 ${height} ${background} ${className}`}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[content]} />
      ) : (
        icon && <Icon source={icon} size={isCompact ? 18 : 20} color={content} />
      )}
      <Text
        variant={isCompact ? 'label' : 'rowTitle'}
        color={content}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
