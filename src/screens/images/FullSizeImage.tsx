import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useColors } from '../../theme/ThemeProvider';

/** Fits an image into its parent, on the viewer's dark background. */
export function FullSizeImage({ url }: { url: string }) {
  const { t } = useTranslation();
  const colors = useColors();
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');

  if (status === 'failed') {
    return (
      <View className="flex-1 items-center justify-center gap-3 px-8">
        <Icon source={ImageOff} size={32} color="on-media" />
        <Text color="on-media" className="text-center">
          {t('common.loadFailed')}
        </Text>
        <Button
          variant="secondary"
          isCompact
          label={t('common.retry')}
          onPress={() => setStatus('loading')}
        />
      </View>
    );
  }
  return (
    <View className="flex-1 justify-center">
      {status === 'loading' && <ActivityIndicator aria-hidden color={colors['on-media']} />}
      <Image
        source={{ uri: url }}
        resizeMode="contain"
        onLoad={() => setStatus('ready')}
        onError={() => setStatus('failed')}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
