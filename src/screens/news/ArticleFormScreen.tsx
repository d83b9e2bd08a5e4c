import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { fieldRules } from '../../api/fieldRules';
import { usePreviewArticleMutation, useSaveArticleMutation } from '../../api/news';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormBody } from '../../components/form/FormBody';
import { ImageField } from '../../components/form/ImageField';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/Screen';
import { useSheet } from '../../components/sheets/SheetContext';
import { useForm } from '../../hooks/useForm';
import { useLeaveForm } from '../../hooks/useLeaveForm';
import { useMemberAction } from '../../hooks/useMemberAction';
import { toFormImage, toImageUrl } from '../../lib/formImages';
import { ArticleContent } from './ArticleContent';
import { useCategoryOptions } from './useCategoryOptions';

export function ArticleFormScreen({
  route,
}: StaticScreenProps<{ article: Schemas['Article'] } | undefined>) {
  const article = route.params?.article;
  const { t } = useTranslation();
  const leaveForm = useLeaveForm();
  const openSheet = useSheet();
  const runMemberAction = useMemberAction();
  const categoryOptions = useCategoryOptions();
  const [saveArticle] = useSaveArticleMutation();
  const [previewArticle] = usePreviewArticleMutation();
  const form = useForm({
    draftKey: `article:${article?.id ?? 'new'}`,
    initialValues: {
      title: article?.title ?? '',
      category: article?.category ?? 'community',
      coverUrl: toFormImage(article?.coverUrl),
      body: article?.body ?? '',
    },
    rules: fieldRules.createArticle,
    async onSubmit(values, idempotencyKey) {
      const data = { ...values, coverUrl: toImageUrl(values.coverUrl) };
      const { id } = await saveArticle({ id: article?.id, data, idempotencyKey }).unwrap();
      leaveForm(article ? undefined : { screen: 'Article', id });
    },
  });

  async function showPreview() {
    const { title, category, coverUrl, body } = form.values;
    const { blocks } = await previewArticle({ body }).unwrap();
    const publishedAt = article?.publishedAt ?? new Date().toISOString();
    const content = { title, category, blocks, publishedAt, coverUrl: toImageUrl(coverUrl) };
    await openSheet({
      title: t('news.preview'),
      isTall: true,
      render: () => <ArticleContent {...content} />,
    });
  }

  const previewButton = form.values.body.trim() !== '' && (
    <Button
      variant="plain"
      isCompact
      label={t('news.preview')}
      onPress={() => runMemberAction(showPreview)}
    />
  );
  return (
    <Screen
      title={t(article ? 'news.edit' : 'moderation.screens.ArticleForm')}
      actions={previewButton}
    >
      <FormBody form={form} submitLabel={t(article ? 'common.saveChanges' : 'news.publish')}>
        <TextField {...form.getField('title')} label={t('news.fields.title')} />
        <ChoiceField
          {...form.getField('category')}
          label={t('news.fields.category')}
          options={categoryOptions}
        />
        <ImageField {...form.getField('coverUrl')} label={t('news.fields.cover')} isOptional />
        <TextField
          {...form.getField('body')}
          label={t('news.fields.body')}
          hint={t('news.fields.bodyHint')}
          multiline
        />
      </FormBody>
    </Screen>
  );
}
