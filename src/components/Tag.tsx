import { memo } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

export const Tag = memo(function Tag({ label, tone = 'neutral' }: { label: string; tone?: Tone }) {
  const { background, content } = TONES[tone];
  return (
    <View className={`shrink rounded-tag px-2 ${background}`}>
      <Text variant="tag" color={content}>
        {label}
      </Text>
    </View>
  );
});
