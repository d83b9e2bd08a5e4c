import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fieldRules } from '../../api/fieldRules';
import { useDeleteReplyMutation, useUpdateReplyMutation } from '../../api/forum';
import type { Schemas } from '../../api/types';
import { CommentRow } from '../../components/content/CommentRow';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { useSheet } from '../../components/sheets/SheetContext';
import { useForm } from '../../hooks/useForm';
import { LookupText } from '../dictionary/LookupText';

type Reply = Schemas['Reply'];

function ReplyEditForm({ reply, onSaved }: { reply: Reply; onSaved: () => void }) {
  const { t } = useTranslation();
  const [updateReply] = useUpdateReplyMutation();
  const form = useForm({
    draftKey: `replyEdit:${reply.id}`,
    initialValues: { body: reply.body },
    rules: fieldRules.updateReply,
    onSubmit: (data) => updateReply({ id: reply.id, data }).unwrap().then(onSaved),
  });
  return (
    <View className="gap-4 px-4">
      <TextField {...form.getField('body')} label={t('forum.fields.body')} multiline />
      <SubmitButton form={form} label={t('common.saveChanges')} />
    </View>
  );
}

export const ReplyRow = memo(function ReplyRow({ reply }: { reply: Reply }) {
  const { t } = useTranslation();
  const openSheet = useSheet();
  const [deleteReply] = useDeleteReplyMutation();

  function editReply() {
    return openSheet({
      title: t('forum.editReply'),
      render: (close) => <ReplyEditForm reply={reply} onSaved={() => close()} />,
    });
  }

  return (
    <CommentRow
      comment={reply}
      targetType="reply"
      onEdit={editReply}
      onDelete={() => deleteReply(reply.id).unwrap()}
    >
      <LookupText>{reply.body}</LookupText>
    </CommentRow>
  );
});
