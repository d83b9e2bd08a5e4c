import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { toRequestError } from '../api/requestError';

/** Returns `getErrorMessage`, the one function that turns a failed request into users' words. */
export function useErrorMessage() {
  const { t } = useTranslation();
  return useCallback(
    (error: unknown): string => {
      const { code, retryAfterSeconds } = toRequestError(error);
      return t(`errorCodes.${code}`, {
        defaultValue: t('errorCodes.unknown'),
        seconds: retryAfterSeconds,
      });
    },
    [t],
  );
}
