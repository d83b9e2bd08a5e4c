import { useState } from 'react';
import uuid from 'react-native-uuid';
import type { FieldProps } from '../../hooks/useForm';
import type { FormImage } from '../../lib/formImages';
import { usePickImages } from './usePickImages';

/** Connects a form's image field to the picker and to one `UploadTile` per image. */
export function useImageUploads({ value: images, onUpdate }: FieldProps<FormImage[]>) {
  const pickImages = usePickImages();
  const [errorsByKey, setErrorsByKey] = useState<Partial<Record<string, string>>>({});

  /** Resolves to the images that the user chose, which the caller puts into the field. */
  async function pickFormImages(limit: number): Promise<FormImage[]> {
    const files = await pickImages(limit);
    return files.map((file) => ({ key: uuid.v4(), file, url: null }));
  }

  function getTileProps(image: FormImage) {
    const { key } = image;
    return {
      image,
      hasFailed: errorsByKey[key] !== undefined,
      onErrorChange: (error?: string) => setErrorsByKey((errors) => ({ ...errors, [key]: error })),
      onUploaded: (url: string) =>
        onUpdate((items) => items.map((item) => (item.key === key ? { ...item, url } : item))),
      onRemove: () => onUpdate((items) => items.filter((item) => item.key !== key)),
    };
  }

  return {
    pickFormImages,
    getTileProps,
    /** The cause of the first failed upload. */
    uploadError: images.map(({ key }) => errorsByKey[key]).find(Boolean),
  };
}
