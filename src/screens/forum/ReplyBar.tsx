import { useTranslation } from 'react-i18next';
import { fieldRules } from '../../api/fieldRules';
import { useCreateReplyMutation } from '../../api/forum';
import { MessageBar } from '../../components/MessageBar';
import { useForm } from '../../hooks/useForm';
import { useIsConnected } from '../../store/hooks';

export function ReplyBar({ threadId, onSent }: { threadId: string; onSent: () => void }) {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const [createReply] = useCreateReplyMutation();
  const form = useForm({
    draftKey: `reply:${threadId}`,
    initialValues: { body: '' },
    rules: fieldRules.createReply,
    onSubmit: (data, idempotencyKey) =>
      createReply({ threadId, data, idempotencyKey }).unwrap().then(onSent),
  });
  const { value, onChange, error } = form.getField('body');

  return (
    <MessageBar
      value={value}
      onChange={onChange}
      placeholder={t('forum.replyPlaceholder')}
      sendLabel={t('forum.sendReply')}
      canSend={isConnected && !form.isSubmitting && value.trim() !== ''}
      onSend={form.submit}
      error={error ?? form.errorMessage}
      isOffline={!isConnected}
    />
  );
}
