import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { RemoteImage } from '../../../components/RemoteImage';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';

/** Keeps the price in view on a short or a wide screen. */
const MAX_HEIGHT_RATIO = 0.45;

export function useGallerySize() {
  const { width, height } = useSafeAreaFrame();
  return { width, height: Math.min(width, height * MAX_HEIGHT_RATIO) };
}

/** One photo a page. A tap opens the full-screen viewer. */
export function PhotoGallery({ urls }: { urls: string[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const size = useGallerySize();
  const [pageIndex, setPageIndex] = useState(0);

  function renderPhoto(url: string, index: number) {
    return (
      <Touchable
        aria-label={t('images.open', { position: index + 1, total: urls.length })}
        onPress={() => navigation.navigate('ImageViewer', { urls, index })}
        style={size}
      >
        <RemoteImage url={url} className="flex-1" />
      </Touchable>
    );
  }

  return (
    <View>
      <FlatList
        testID="photo-gallery"
        data={urls}
        extraData={size}
        renderItem={({ item, index }) => renderPhoto(item, index)}
        // Downloads a photo only when it is at most one page away.
        initialNumToRender={2}
        windowSize={3}
        onScroll={(event) =>
          setPageIndex(Math.round(event.nativeEvent.contentOffset.x / size.width))
        }
        showsHorizontalScrollIndicator={false}
        horizontal
        pagingEnabled
      />
      {urls.length > 1 && (
        <View className="absolute bottom-3 right-4 rounded-full bg-media px-2.5 py-0.5 opacity-70">
          <Text variant="tag" color="on-media">
            {pageIndex + 1} / {urls.length}
          </Text>
        </View>
      )}
    </View>
  );
}
