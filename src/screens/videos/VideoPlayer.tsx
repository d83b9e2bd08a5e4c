import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { buildEmbedUrl, buildWatchUrl, isPlayerUrl } from '../../lib/videoLinks';
import { useColors } from '../../theme/ThemeProvider';

export function VideoPlayer({ videoId }: { videoId: string }) {
  const { t } = useTranslation();
  const { VideoWebView } = useDeviceServices().components;
  const colors = useColors();
  const openUrl = useOpenUrl();
  const isFocused = useIsFocused();
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');

  if (status === 'failed') {
    return (
      <View className="min-h-[200px] items-center justify-center gap-3 bg-muted p-4">
        <Text variant="rowTitle">{t('videos.playbackFailed')}</Text>
        <View className="flex-row flex-wrap justify-center gap-2">
          <Button
            isCompact
            label={t('videos.openOutside')}
            onPress={() => openUrl(buildWatchUrl(videoId))}
          />
          <Button
            isCompact
            variant="plain"
            label={t('common.retry')}
            onPress={() => setStatus('loading')}
          />
        </View>
      </View>
    );
  }
  return (
    <View className="aspect-video bg-media">
      {/* Unmounting stops the sound when another screen covers this one. */}
      {isFocused && (
        <VideoWebView
          url={buildEmbedUrl(videoId)}
          isNavigationAllowed={(url) => isPlayerUrl(url, videoId)}
          // Android also reports a load after an HTTP error.
          onLoad={() => setStatus((current) => (current === 'failed' ? current : 'ready'))}
          onError={() => setStatus('failed')}
        />
      )}
      {status === 'loading' && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors['on-media']}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
