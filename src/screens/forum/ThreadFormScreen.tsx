import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { fieldRules } from '../../api/fieldRules';
import { useSaveThreadMutation } from '../../api/forum';
import type { Schemas } from '../../api/types';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormBody } from '../../components/form/FormBody';
import { ImageField } from '../../components/form/ImageField';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/Screen';
import { useForm } from '../../hooks/useForm';
import { useLeaveForm } from '../../hooks/useLeaveForm';
import { toFormImages, toImageUrls } from '../../lib/formImages';
import { useTopicOptions } from './useTopicOptions';

type ThreadFormProps = StaticScreenProps<{ thread?: Schemas['Thread']; topic?: Schemas['Topic'] }>;

export function ThreadFormScreen({ route }: ThreadFormProps) {
  const { thread, topic } = route.params;
  const { t } = useTranslation();
  const leaveForm = useLeaveForm();
  const topicOptions = useTopicOptions();
  const [saveThread] = useSaveThreadMutation();
  const form = useForm({
    draftKey: `thread:${thread?.id ?? 'new'}`,
    initialValues: {
      title: thread?.title ?? '',
      topic: thread?.topic ?? topic ?? 'life',
      body: thread?.body ?? '',
      imageUrls: toFormImages(thread?.imageUrls ?? []),
    },
    rules: fieldRules.createThread,
    async onSubmit(values, idempotencyKey) {
      const data = { ...values, imageUrls: toImageUrls(values.imageUrls) };
      const { id } = await saveThread({ id: thread?.id, data, idempotencyKey }).unwrap();
      leaveForm(thread ? undefined : { screen: 'Thread', id });
    },
  });

  return (
    <Screen title={t(thread ? 'forum.editThread' : 'forum.newThread')}>
      <FormBody form={form} submitLabel={t(thread ? 'common.saveChanges' : 'forum.publish')}>
        <TextField
          {...form.getField('title')}
          label={t('forum.fields.title')}
          placeholder={t('forum.fields.titlePlaceholder')}
        />
        <ChoiceField
          {...form.getField('topic')}
          label={t('forum.fields.topic')}
          options={topicOptions}
        />
        <TextField
          {...form.getField('body')}
          label={t('forum.fields.body')}
          hint={t('forum.fields.bodyHint')}
          isOptional
          multiline
        />
        <ImageField {...form.getField('imageUrls')} label={t('forum.fields.images')} isOptional />
      </FormBody>
    </Screen>
  );
}
