import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { memo, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon, type IconSource } from './Icon';

interface RemoteImageProps {
  url: string | null | undefined;
  /** Shown while the image loads, and when there is none. */
  placeholderIcon?: IconSource;
  /** Gives the size and the corner radius. */
  className: string;
}

export const RemoteImage = memo(function RemoteImage({
  url,
  placeholderIcon = ImageIcon,
  className,
}: RemoteImageProps) {
  const [failedUrl, setFailedUrl] = useState<string>();
  const hasFailed = !!url && url === failedUrl;
  return (
    <View className={`items-center justify-center overflow-hidden bg-muted ${className}`}>
      <Icon source={hasFailed ? ImageOff : placeholderIcon} color="tertiary" />
      {!!url && !hasFailed && (
        <Image
          source={{ uri: url }}
          resizeMode="cover"
          onError={() => setFailedUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
});
