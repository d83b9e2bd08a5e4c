import { View } from 'react-native';
import { Text } from './Text';

const MAX_COUNT = 99;

export function CountBadge({ count, className = '' }: { count: number; className?: string }) {
  if (count === 0) return null;
  return (
    <View className={`min-w-[18px] items-center rounded-full bg-saved px-1 py-px ${className}`}>
      <Text variant="tab" color="background" maxFontSizeMultiplier={1.2}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}
