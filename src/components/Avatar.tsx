import UserRound from 'lucide-react-native/icons/user-round';
import { memo, useState } from 'react';
import { Image, View } from 'react-native';
import type { TextVariant } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

const INITIAL_TONES: Tone[] = ['info', 'brand', 'saved', 'warning'];

interface AvatarProps {
  /** Null for a guest or a deleted account. */
  name: string | null;
  imageUrl?: string | null;
  size?: number;
}

function selectTone(name: string): Tone {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return INITIAL_TONES[checksum % INITIAL_TONES.length] ?? 'neutral';
}

function selectInitialVariant(size: number): TextVariant {
  if (size >= 80) return 'headword';
  if (size >= 56) return 'screenTitle';
  return size >= 36 ? 'rowTitle' : 'tab';
}

export const Avatar = memo(function Avatar({ name, imageUrl, size = 40 }: AvatarProps) {
  const [failedUrl, setFailedUrl] = useState<string>();
  const { background, content } = TONES[name ? selectTone(name) : 'neutral'];
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden rounded-full ${background}`}
      style={{ width: size, height: size }}
    >
      {name ? (
        <Text variant={selectInitialVariant(size)} color={content} allowFontScaling={false}>
          {Array.from(name)[0]?.toUpperCase()}
        </Text>
      ) : (
        <Icon source={UserRound} size={size / 2} color="tertiary" />
      )}
      {!!imageUrl && imageUrl !== failedUrl && (
        <Image
          source={{ uri: imageUrl }}
          onError={() => setFailedUrl(imageUrl)}
          style={{ position: 'absolute', width: size, height: size }}
        />
      )}
    </View>
  );
});
