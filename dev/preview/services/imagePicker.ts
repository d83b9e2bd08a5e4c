import type { ImagePicker, PickedImage } from '../../../src/device/DeviceServices';

function chooseFiles({ multiple }: { multiple: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/jpeg,image/png',
    multiple,
  });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

/** Uses a data URL because an object URL in a stored draft would be invalid after a reload. */
function readImage(file: File): Promise<PickedImage> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () =>
      resolve({ uri: reader.result as string, fileName: file.name, type: file.type });
    reader.onerror = () => reject(new Error(`Cannot read ${file.name}`, { cause: reader.error }));
    reader.readAsDataURL(file);
  });
}

export const imagePicker: ImagePicker = {
  async pickImages({ limit }) {
    const files = await chooseFiles({ multiple: limit > 1 });
    if (files.length === 0) return { status: 'cancelled' };
    return { status: 'picked', images: await Promise.all(files.slice(0, limit).map(readImage)) };
  },
  async createFormPart({ uri, fileName, type }) {
    const response = await fetch(uri);
    return new File([await response.blob()], fileName, { type });
  },
};
