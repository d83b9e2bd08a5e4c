import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { useToast } from '../components/Toast';

/** Returns `shareText`, which opens the system's share sheet and reports a failure in a toast. */
export function useShareText() {
  const { t } = useTranslation();
  const showToast = useToast();
  return (message: string) => {
    Share.share({ message }).catch(() => showToast({ message: t('errorCodes.unknown') }));
  };
}
