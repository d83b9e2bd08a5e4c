import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUploadMediaMutation } from '../../api/media';
import type { Schemas } from '../../api/types';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useRequireSession } from '../../hooks/useMemberAction';
import type { FormImage } from '../../lib/formImages';
import { Icon } from '../Icon';
import { RemoteImage } from '../RemoteImage';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface UploadTileProps {
  image: FormImage;
  purpose: Schemas['MediaPurpose'];
  hasFailed: boolean;
  /** Receives the message of a failure, and nothing when an attempt starts. */
  onErrorChange: (message?: string) => void;
  onUploaded: (url: string) => void;
  onRemove: () => void;
}

/** Uploads its image when it appears, also from a restored draft. */
export function UploadTile(props: UploadTileProps) {
  const { image, purpose, hasFailed, onErrorChange, onUploaded, onRemove } = props;
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const requireSession = useRequireSession();
  const [uploadMedia] = useUploadMediaMutation();
  const [progress, setProgress] = useState(0);

  async function uploadImage() {
    if (image.url !== null || image.file === null) return;
    onErrorChange();
    setProgress(0);
    const { data, error } = await uploadMedia({
      file: image.file,
      purpose,
      onProgress: setProgress,
    });
    if (data) onUploaded(data.url);
    else onErrorChange(getErrorMessage(error));
  }

  async function retryUpload() {
    if (await requireSession()) await uploadImage();
  }

  const startUpload = useEffectEvent(uploadImage);
  useEffect(() => void startUpload(), []);

  const percentage = Math.round(progress * 100);
  return (
    <View>
      <RemoteImage url={image.url ?? image.file?.uri} className="h-[88px] w-[88px] rounded-tag" />
      {image.url === null && !hasFailed && (
        <View
          accessible
          role="progressbar"
          aria-label={t('images.uploading')}
          aria-valuenow={percentage}
          className="absolute inset-x-2 bottom-2 h-1.5 overflow-hidden rounded-full bg-background"
        >
          <View className="h-1.5 bg-brand" style={{ width: `${percentage}%` }} />
        </View>
      )}
      {hasFailed && (
        <Touchable
          aria-label={t('images.retry')}
          onPress={retryUpload}
          className="absolute inset-x-0 bottom-0 h-11 flex-row items-center justify-center gap-1 rounded-b-tag bg-danger-subtle"
        >
          <Icon source={RotateCw} size={14} color="danger" />
          <Text variant="tag" color="danger">
            {t('common.retry')}
          </Text>
        </Touchable>
      )}
      <Touchable
        aria-label={t('images.remove')}
        onPress={onRemove}
        className="absolute right-0 top-0 h-11 w-11 items-end p-1"
      >
        <View className="rounded-full bg-primary p-1">
          <Icon source={X} size={14} color="background" />
        </View>
      </Touchable>
    </View>
  );
}
