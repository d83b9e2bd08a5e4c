import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { PickedImage, PickImagesOptions } from '../../device/DeviceServices';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { useOptionSheet } from '../sheets/useOptionSheet';
import { useToast } from '../Toast';

/** Returns `pickImages`, which offers the camera and the library and resolves to the chosen files. */
export function usePickImages() {
  const { t } = useTranslation();
  const { imagePicker } = useDeviceServices();
  const chooseOption = useOptionSheet();
  const showToast = useToast();

  return async function pickImages(limit: number): Promise<PickedImage[]> {
    const source = await chooseOption<PickImagesOptions['source']>({
      title: t('images.add'),
      options: [
        { value: 'library', label: t('images.library'), icon: Images },
        { value: 'camera', label: t('images.camera'), icon: Camera },
      ],
    });
    if (!source) return [];

    const result = await imagePicker.pickImages({ source, limit });
    if (result.status === 'picked') return result.images.slice(0, limit);
    if (result.status === 'unavailable') showToast({ message: t('images.unavailable') });
    if (result.status === 'denied') {
      showToast({
        message: t('images.denied'),
        action: { label: t('common.openSettings'), onPress: () => void Linking.openSettings() },
      });
    }
    return [];
  };
}
