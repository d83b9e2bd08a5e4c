import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FormStatus } from '../../hooks/useForm';
import { useIsConnected } from '../../store/hooks';
import { Button } from '../Button';
import { SubmitStatus } from './SubmitStatus';

interface SubmitButtonProps {
  form: FormStatus;
  label: string;
  /** The fields scroll, so the one with an error may be out of view. */
  canHideFields?: boolean;
}

/** The button of a form, with the reason above it when the form is offline or was refused. */
export function SubmitButton({ form, label, canHideFields = false }: SubmitButtonProps) {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const fieldFailure = canHideFields ? t('errorCodes.validation_failed') : undefined;
  const failure = form.hasFieldErrors ? fieldFailure : form.errorMessage;
  return (
    <View className="gap-2">
      <SubmitStatus isOffline={!isConnected} error={failure} />
      <Button
        label={label}
        onPress={form.submit}
        isLoading={form.isSubmitting}
        isDisabled={!isConnected}
      />
    </View>
  );
}
