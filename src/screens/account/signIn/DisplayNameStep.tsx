import { useTranslation } from 'react-i18next';
import { useUpdateMeMutation } from '../../../api/account';
import { fieldRules } from '../../../api/fieldRules';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { TextField } from '../../../components/form/TextField';
import { Text } from '../../../components/Text';
import { useForm } from '../../../hooks/useForm';

export function DisplayNameStep({ onSaved }: { onSaved: () => void }) {
  const { t } = useTranslation();
  const [updateMe] = useUpdateMeMutation();
  const form = useForm({
    initialValues: { displayName: '' },
    rules: fieldRules.updateMe,
    onSubmit: (values) => updateMe(values).unwrap().then(onSaved),
  });

  return (
    <>
      <Text color="secondary">{t('account.signIn.welcome')}</Text>
      <TextField
        {...form.getField('displayName')}
        label={t('account.profile.displayName')}
        hint={t('account.profile.displayNameHint')}
        autoComplete="nickname"
        autoCapitalize="words"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('account.signIn.finish')} />
    </>
  );
}
