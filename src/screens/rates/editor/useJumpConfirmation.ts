import { useTranslation } from 'react-i18next';
import { toRequestError } from '../../../api/requestError';
import { useConfirmation } from '../../../components/sheets/useConfirmation';

/**
 * Returns `sendWithConfirmation`. When the server refuses a change of more than 20%, it asks the
 * moderator and sends again; without their confirmation it rejects with the refusal.
 */
export function useJumpConfirmation() {
  const { t } = useTranslation();
  const askConfirmation = useConfirmation();

  return async function sendWithConfirmation<Result>(
    sendRequest: (isJumpConfirmed: boolean) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await sendRequest(false);
    } catch (error) {
      if (toRequestError(error).code !== 'unconfirmed_jump') throw error;
      const isConfirmed = await askConfirmation({
        title: t('rates.editor.jumpTitle'),
        message: t('rates.editor.jumpMessage'),
        confirmLabel: t('rates.editor.confirmJump'),
        isDestructive: true,
      });
      if (!isConfirmed) throw error;
      return sendRequest(true);
    }
  };
}
