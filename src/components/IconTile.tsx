import { View } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { TONES, type Tone } from './tones';

interface IconTileProps {
  icon: IconSource;
  size?: number;
  tone?: Tone;
}

export function IconTile({ icon, size = 48, tone = 'neutral' }: IconTileProps) {
  const { background, content } = TONES[tone];
  return (
    <View
      className={`items-center justify-center rounded-control ${background}`}
      style={{ width: size, height: size }}
    >
      <Icon source={icon} size={Math.round(size * 0.46)} color={content} />
    </View>
  );
}
