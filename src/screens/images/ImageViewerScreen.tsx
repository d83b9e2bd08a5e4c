import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StatusBar, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { ZoomableImage } from './ZoomableImage';

export function ImageViewerScreen({ route }: StaticScreenProps<{ urls: string[]; index: number }>) {
  const { urls, index: initialIndex } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);

  return (
    <View className="flex-1 bg-media">
      <StatusBar barStyle="light-content" />
      <FlatList
        horizontal
        pagingEnabled
        data={urls}
        scrollEnabled={!isZoomed}
        showsHorizontalScrollIndicator={false}
        initialScrollIndex={initialIndex}
        getItemLayout={(_urls, index) => ({ length: width, offset: width * index, index })}
        onScroll={({ nativeEvent }) =>
          setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        renderItem={({ item: url }) => (
          <ZoomableImage
            url={url}
            width={width}
            height={height}
            isZoomed={isZoomed}
            onZoomChange={setIsZoomed}
          />
        )}
      />
      <View
        className="absolute left-3 flex-row items-center rounded-full bg-media"
        style={{ top: insets.top + 6 }}
      >
        <IconButton
          icon={X}
          color="on-media"
          label={t('common.close')}
          onPress={navigation.goBack}
        />
        {urls.length > 1 && (
          <Text variant="label" color="on-media" className="pr-4">
            {currentIndex + 1} / {urls.length}
          </Text>
        )}
      </View>
    </View>
  );
}
