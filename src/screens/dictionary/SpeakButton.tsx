import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { useToast } from '../../components/Toast';
import { Touchable } from '../../components/Touchable';
import { useDeviceServices } from '../../device/DeviceServicesContext';

/** Reads `text` aloud with the phone's Japanese voice. */
export function SpeakButton({ text, isCompact = false }: { text: string; isCompact?: boolean }) {
  const { t } = useTranslation();
  const { speech } = useDeviceServices();
  const showToast = useToast();

  async function speakText() {
    const status = await speech.speakJapanese(text).catch(() => 'failed');
    if (status === 'no_voice') showToast({ message: t('dictionary.noVoice') });
    if (status === 'failed') showToast({ message: t('errorCodes.unknown') });
  }

  return (
    <Touchable
      feedback="shrink"
      aria-label={t('dictionary.speak', { text })}
      onPress={speakText}
      className={`items-center justify-center rounded-full ${isCompact ? 'h-11 w-11 bg-transparent' : 'h-12 w-12 bg-brand-subtle'}`}
    >
      <Icon source={Volume2} size={isCompact ? 18 : 24} color={isCompact ? 'tertiary' : 'brand'} />
    </Touchable>
  );
}
