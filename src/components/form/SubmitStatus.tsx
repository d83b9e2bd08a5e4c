import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { FieldError } from './FieldFrame';

interface SubmitStatusProps {
  isOffline: boolean;
  error: string | undefined;
}

/** Why a form cannot be sent. Being offline is no mistake of the user's, so it is not red. */
export function SubmitStatus({ isOffline, error }: SubmitStatusProps) {
  const { t } = useTranslation();
  if (!isOffline) return <FieldError message={error} />;
  return (
    <View aria-live="polite" className="flex-row items-center gap-2">
      <Icon source={WifiOff} size={16} color="secondary" />
      <Text variant="caption" color="secondary" className="flex-1">
        {t('common.postingDisabled')}
      </Text>
    </View>
  );
}
