import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useToast } from '../components/Toast';

/** Returns `openUrl`, which tells the user when no installed app handles the URL. */
export function useOpenUrl() {
  const { t } = useTranslation();
  const showToast = useToast();
  return useCallback(
    (url: string) => {
      Linking.openURL(url).catch(() => showToast({ message: t('common.cannotOpenLink') }));
    },
    [showToast, t],
  );
}
