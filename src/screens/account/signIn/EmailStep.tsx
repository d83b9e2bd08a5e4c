import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fieldRules } from '../../../api/fieldRules';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { TextField } from '../../../components/form/TextField';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useForm } from '../../../hooks/useForm';
import { LEGAL_PAGES, useOpenLegalPage } from '../useOpenLegalPage';

interface EmailStepProps {
  initialEmail: string;
  onSubmit: (email: string) => Promise<void>;
}

export function EmailStep({ initialEmail, onSubmit }: EmailStepProps) {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();
  const form = useForm({
    initialValues: { email: initialEmail },
    rules: fieldRules.requestCode,
    isOpenToGuests: true,
    onSubmit: ({ email }) => onSubmit(email),
  });
  const emailField = form.getField('email');

  return (
    <>
      <Text color="secondary">{t('account.signIn.introduction')}</Text>
      <TextField
        {...emailField}
        error={emailField.error && t('account.signIn.invalidEmail')}
        label={t('account.signIn.email')}
        placeholder={t('account.signIn.emailExample')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('account.signIn.sendCode')} />
      <View>
        <Text variant="caption" color="tertiary" className="text-center">
          {t('account.signIn.consent')}
        </Text>
        <View className="flex-row flex-wrap justify-center gap-x-2.5">
          {LEGAL_PAGES.map((page) => (
            <Touchable
              key={page}
              role="link"
              onPress={() => openLegalPage(page)}
              className="min-h-11 justify-center"
            >
              <Text variant="caption" color="secondary" className="underline">
                {t(`account.legal.${page}`)}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
    </>
  );
}
