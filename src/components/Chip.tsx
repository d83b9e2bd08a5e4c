import { View } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  trailingIcon?: IconSource;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps) {
  const color = isSelected ? 'background' : 'secondary';
  const appearance = isSelected ? 'border-primary bg-primary' : 'border-border bg-transparent';
  return (
    <Touchable
      feedback="shrink"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      className="py-1"
    >
      <View
        className={`min-h-9 min-w-11 flex-row items-center justify-center gap-1 rounded-full border px-3.5 ${appearance}`}
      >
        <Text variant="label" color={color}>
          {label}
        </Text>
        {trailingIcon && <Icon source={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}
