import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useVerifyCodeMutation } from '../../../api/account';
import { Button } from '../../../components/Button';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { TextField } from '../../../components/form/TextField';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useForm } from '../../../hooks/useForm';
import type { Session } from '../../../store/session';

const CODE_LENGTH = 6;

const extractDigits = (text: string) => text.normalize('NFKC').replace(/\D/g, '');

interface CodeStepProps {
  email: string;
  cooldownSeconds: number;
  onResend: () => Promise<void>;
  onChangeEmail: () => void;
  onVerified: (session: Session) => void;
}

export function CodeStep(props: CodeStepProps) {
  const { email, cooldownSeconds, onResend, onChangeEmail, onVerified } = props;
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [verifyCode] = useVerifyCodeMutation();
  const [isResending, setIsResending] = useState(false);
  const form = useForm({
    initialValues: { code: '' },
    isOpenToGuests: true,
    onSubmit: async ({ code }) =>
      onVerified(await verifyCode({ email, code: extractDigits(code) }).unwrap()),
  });
  const codeField = form.getField('code');

  function changeCode(text: string) {
    codeField.onChange(text);
    if (extractDigits(text).length === CODE_LENGTH) void form.submit();
  }

  async function resendCode() {
    setIsResending(true);
    const message = await onResend().then(() => t('account.signIn.codeResent'), getErrorMessage);
    setIsResending(false);
    showToast({ message });
  }

  return (
    <>
      <Text color="secondary">{t('account.signIn.codeSent', { email })}</Text>
      <TextField
        {...codeField}
        onChange={changeCode}
        error={codeField.error && t('account.errorCodes.invalid_code')}
        label={t('account.signIn.code')}
        hint={t('account.signIn.codeHint')}
        placeholder="123456"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <SubmitButton form={form} label={t('account.signIn.verify')} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          className="grow"
          isCompact
          label={t('account.signIn.changeEmail')}
          onPress={onChangeEmail}
        />
        <Button
          variant="secondary"
          className="grow"
          isCompact
          label={
            cooldownSeconds > 0
              ? t('account.signIn.resendIn', { seconds: cooldownSeconds })
              : t('account.signIn.resend')
          }
          isDisabled={cooldownSeconds > 0}
          isLoading={isResending}
          onPress={resendCode}
        />
      </View>
    </>
  );
}
