import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { fieldRules } from '../../api/fieldRules';
import type { Schemas } from '../../api/types';
import { useSaveVideoMutation } from '../../api/videos';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormBody } from '../../components/form/FormBody';
import { ImageField } from '../../components/form/ImageField';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/Screen';
import { useForm } from '../../hooks/useForm';
import { useLeaveForm } from '../../hooks/useLeaveForm';
import { toFormImage, toImageUrl } from '../../lib/formImages';
import { buildWatchUrl } from '../../lib/videoLinks';
import { useLevelOptions } from '../learn/useLevelOptions';

export function VideoFormScreen({
  route,
}: StaticScreenProps<{ video: Schemas['Video'] } | undefined>) {
  const video = route.params?.video;
  const { t } = useTranslation();
  const leaveForm = useLeaveForm();
  const levelOptions = useLevelOptions();
  const [saveVideo] = useSaveVideoMutation();
  const form = useForm({
    draftKey: `video:${video?.id ?? 'new'}`,
    initialValues: {
      videoId: video ? buildWatchUrl(video.videoId) : '',
      title: video?.title ?? '',
      level: video?.level ?? 'N5',
      description: video?.description ?? '',
      coverUrl: toFormImage(video?.coverUrl),
    },
    rules: fieldRules.createVideo,
    async onSubmit(values, idempotencyKey) {
      const data = { ...values, coverUrl: toImageUrl(values.coverUrl) };
      const { id } = await saveVideo({ id: video?.id, data, idempotencyKey }).unwrap();
      leaveForm(video ? undefined : { screen: 'Video', id });
    },
  });

  return (
    <Screen title={t(video ? 'videos.edit' : 'moderation.screens.VideoForm')}>
      <FormBody form={form} submitLabel={t(video ? 'common.saveChanges' : 'videos.publish')}>
        <TextField
          {...form.getField('videoId')}
          label={t('videos.fields.url')}
          placeholder="https://youtu.be/…"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <TextField {...form.getField('title')} label={t('videos.fields.title')} />
        <ChoiceField
          {...form.getField('level')}
          label={t('videos.fields.level')}
          options={levelOptions}
        />
        <TextField
          {...form.getField('description')}
          label={t('videos.fields.description')}
          isOptional
          multiline
        />
        <ImageField {...form.getField('coverUrl')} label={t('videos.fields.cover')} isOptional />
      </FormBody>
    </Screen>
  );
}
