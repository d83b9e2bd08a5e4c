import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Notice } from '../../components/Notice';
import type { LocationState } from './useDevicePosition';

interface LocationNoticeProps {
  status: LocationState['status'];
  /** Says what the permission gives on this screen. */
  offer: string;
  onRequest: () => void;
  className?: string;
}

/** Why there is no position, and the action that helps. Renders nothing with a position. */
export function LocationNotice({ status, offer, onRequest, className }: LocationNoticeProps) {
  const { t } = useTranslation();
  if (status === 'located') return null;
  const retryAction = { label: t('common.retry'), onPress: onRequest };
  const actions = {
    locating: undefined,
    denied: { label: t('places.location.enable'), onPress: onRequest },
    blocked: { label: t('common.openSettings'), onPress: () => void Linking.openSettings() },
    disabled: retryAction,
    timeout: retryAction,
  };
  const hasFailed = status !== 'denied' && status !== 'locating';
  return (
    <Notice
      tone={hasFailed ? 'warning' : 'info'}
      icon={hasFailed ? LocateOff : LocateFixed}
      message={status === 'denied' ? offer : t(`places.location.${status}`)}
      action={actions[status]}
      className={className}
    />
  );
}
