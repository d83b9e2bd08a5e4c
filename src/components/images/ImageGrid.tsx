import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RemoteImage } from '../RemoteImage';
import { Touchable } from '../Touchable';

/** A post's images, two to a row. A tap opens the full-screen viewer. */
export function ImageGrid({ urls }: { urls: string[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (urls.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {urls.map((url, index) => (
        <Touchable
          key={url}
          aria-label={t('images.open', { position: index + 1, total: urls.length })}
          onPress={() => navigation.navigate('ImageViewer', { urls, index })}
          className="grow basis-2/5"
        >
          <RemoteImage url={url} className={`rounded-tag ${urls.length === 1 ? 'h-56' : 'h-36'}`} />
        </Touchable>
      ))}
    </View>
  );
}
