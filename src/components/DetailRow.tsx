import { View } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DetailRowProps {
  icon: IconSource;
  label: string;
  value: string;
  /** Makes the value a link, such as a phone number. */
  onPress?: () => void;
}

/** One labelled fact on a detail page. */
export function DetailRow({ icon, label, value, onPress }: DetailRowProps) {
  const content = (
    <View className="flex-row items-center gap-3 px-4 py-2">
      <Icon source={icon} size={20} color="tertiary" />
      <View className="flex-1">
        <Text variant="caption" color="tertiary">
          {label}
        </Text>
        <Text color={onPress ? 'info' : 'primary'} selectable={!onPress}>
          {value}
        </Text>
      </View>
    </View>
  );
  if (!onPress) return content;
  return (
    <Touchable role="link" onPress={() => onPress()}>
      {content}
    </Touchable>
  );
}
