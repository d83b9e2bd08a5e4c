import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type OptionsCommon,
} from 'react-native-image-picker';
import type { ImagePicker, PickedImage } from '../DeviceServices';

const MAX_DIMENSION_PIXELS = 1600;

const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_DIMENSION_PIXELS,
  maxHeight: MAX_DIMENSION_PIXELS,
  quality: 0.8,
  // Converts HEIC, which the server refuses, to JPEG.
  assetRepresentationMode: 'compatible',
};

function toPickedImages(assets: Asset[]): PickedImage[] {
  return assets.flatMap(({ uri, fileName = 'photo.jpg', type = 'image/jpeg' }) =>
    uri ? [{ uri, fileName, type }] : [],
  );
}

export const imagePicker: ImagePicker = {
  async pickImages({ source, limit }) {
    const response = await (source === 'camera'
      ? launchCamera(PHOTO_OPTIONS)
      : launchImageLibrary({ ...PHOTO_OPTIONS, selectionLimit: limit }));
    if (response.didCancel) return { status: 'cancelled' };
    if (response.errorCode === 'permission') return { status: 'denied' };

    // The picker ignores `selectionLimit` before Android 13.
    const images = toPickedImages(response.assets ?? []).slice(0, limit);
    return images.length > 0 ? { status: 'picked', images } : { status: 'unavailable' };
  },
  createFormPart({ uri, fileName, type }) {
    return Promise.resolve({ uri, name: fileName, type });
  },
};
