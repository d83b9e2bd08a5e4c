import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import type { FieldProps } from '../../hooks/useForm';
import type { FormImage } from '../../lib/formImages';
import { Icon } from '../Icon';
import { UploadTile } from '../images/UploadTile';
import { useImageUploads } from '../images/useImageUploads';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldLabelProps } from './FieldFrame';

interface ImageFieldProps extends FieldProps<FormImage[]>, FieldLabelProps {
  purpose?: Schemas['MediaPurpose'];
}

/** Takes as many images as its rule allows, or one without a rule. */
export function ImageField({ purpose = 'post', ...field }: ImageFieldProps) {
  const { value, onUpdate, rule, error } = field;
  const { t } = useTranslation();
  const { pickFormImages, getTileProps, uploadError } = useImageUploads(field);
  const maxCount = rule?.maxItems ?? 1;

  async function addImages() {
    const addedImages = await pickFormImages(maxCount - value.length);
    if (addedImages.length > 0) onUpdate((images) => [...images, ...addedImages]);
  }

  return (
    <FieldFrame {...field} error={error ?? uploadError}>
      <View className="flex-row flex-wrap gap-2">
        {value.map((image) => (
          <UploadTile key={image.key} purpose={purpose} {...getTileProps(image)} />
        ))}
        {value.length < maxCount && (
          <Touchable
            feedback="shrink"
            aria-label={t('images.add')}
            onPress={addImages}
            className="h-[88px] w-[88px] items-center justify-center gap-1 rounded-tag bg-muted"
          >
            <Icon source={ImagePlus} color="secondary" />
            <Text variant="caption" color="tertiary">
              {maxCount > 1 ? `${value.length}/${maxCount}` : t('images.add')}
            </Text>
          </Touchable>
        )}
      </View>
    </FieldFrame>
  );
}
