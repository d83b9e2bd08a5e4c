import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileX from 'lucide-react-native/icons/file-x';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { isConnectionError, isRefusal, type RequestError } from '../../api/requestError';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useRequireSession } from '../../hooks/useMemberAction';
import { Notice } from '../Notice';
import { EmptyState } from './EmptyState';

interface ErrorProps {
  error: RequestError;
  onRetry: () => void;
}

/** Takes the place of content that could not be loaded. */
export function ErrorState({ error, onRetry }: ErrorProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const requireSession = useRequireSession();
  const retryAction = { label: t('common.retry'), onPress: onRetry };

  if (error.status === 401) {
    return (
      <EmptyState
        icon={LockKeyhole}
        title={t('common.signInRequired')}
        message={t('common.signInRequiredHint')}
        action={{ label: t('common.signIn'), onPress: requireSession }}
      />
    );
  }
  if (isRefusal(error)) {
    return (
      <EmptyState icon={FileX} title={t('common.unavailable')} message={getErrorMessage(error)} />
    );
  }
  if (isConnectionError(error)) {
    return (
      <EmptyState
        icon={WifiOff}
        title={t('common.noConnection')}
        message={t('common.noConnectionHint')}
        action={retryAction}
      />
    );
  }
  return (
    <EmptyState
      icon={CircleAlert}
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
      action={retryAction}
    />
  );
}

/** Sits above cached content that could not be refreshed. */
export function StaleContentNotice({ error, onRetry, message }: ErrorProps & { message?: string }) {
  const { t } = useTranslation();
  const isOffline = isConnectionError(error);
  return (
    <Notice
      tone="warning"
      icon={isOffline ? WifiOff : CircleAlert}
      title={t(isOffline ? 'common.noConnection' : 'common.refreshFailed')}
      message={message ?? t('common.showingSavedCopy')}
      action={{ label: t('common.retry'), onPress: onRetry }}
      className="mx-4 my-2"
    />
  );
}
