import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import uuid from 'react-native-uuid';
import type { Schemas } from '../../api/types';
import type { FieldProps } from '../../hooks/useForm';
import type { FormImage } from '../../lib/formImages';
import { Icon } from '../Icon';
import { UploadTile } from '../images/UploadTile';
import { usePickImages } from '../images/usePickImages';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldLabelProps } from './FieldFrame';

interface ImageFieldProps extends FieldProps<FormImage[]>, FieldLabelProps {
  purpose?: Schemas['MediaPurpose'];
}

/** Takes as many images as its rule allows, or one without a rule. */
export function ImageField({ value, onUpdate, rule, purpose = 'post', ...frame }: ImageFieldProps) {
  const { t } = useTranslation();
  const pickImages = usePickImages();
  const maxCount = rule?.maxItems ?? 1;

  async function addImages() {
    const files = await pickImages(maxCount - value.length);
    const addedImages = files.map((file) => ({ key: uuid.v4(), file, url: null }));
    if (addedImages.length > 0) onUpdate((images) => [...images, ...addedImages]);
  }

  function setUrl(key: string, url: string) {
    onUpdate((images) => images.map((image) => (image.key === key ? { ...image, url } : image)));
  }

  return (
    <FieldFrame {...frame}>
      <View className="flex-row flex-wrap gap-2">
        {value.map((image) => (
          <UploadTile
            key={image.key}
            image={image}
            purpose={purpose}
            onUploaded={(url) => setUrl(image.key, url)}
            onRemove={() => onUpdate((images) => images.filter(({ key }) => key !== image.key))}
          />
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
