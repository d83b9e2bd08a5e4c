import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSuggestCorrectionMutation } from '../../../api/dictionary';
import { fieldRules } from '../../../api/fieldRules';
import type { Schemas } from '../../../api/types';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { TextField } from '../../../components/form/TextField';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { useForm } from '../../../hooks/useForm';

interface CorrectionFormProps {
  entryId: string;
  sense: Schemas['DictionarySense'];
  onDone: () => void;
}

export function CorrectionForm({ entryId, sense, onDone }: CorrectionFormProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [suggestCorrection] = useSuggestCorrectionMutation();
  const currentMeaning = sense.meanings.join('; ');
  const form = useForm({
    draftKey: `correction:${entryId}:${sense.number}`,
    initialValues: { meaning: sense.untranslated ? '' : currentMeaning, note: '' },
    rules: fieldRules.suggestDictionaryCorrection,
    validate: ({ meaning }) =>
      meaning.trim() === currentMeaning ? { meaning: 'meaning_unchanged' } : {},
    async onSubmit(values) {
      await suggestCorrection({ entryId, senseNumber: sense.number, ...values }).unwrap();
      showToast({ message: t('dictionary.correction.sent') });
      onDone();
    },
  });

  return (
    <View className="gap-4 px-4">
      <View className="rounded-control bg-muted px-3.5 py-2.5">
        <Text variant="caption" color="tertiary">
          {t('dictionary.correction.current')}
        </Text>
        <Text>{currentMeaning}</Text>
      </View>
      <TextField
        {...form.getField('meaning')}
        label={t('dictionary.correction.meaning')}
        hint={t('dictionary.correction.meaningHint')}
        autoCapitalize="none"
      />
      <TextField {...form.getField('note')} isOptional label={t('dictionary.correction.note')} />
      <SubmitButton form={form} label={t('dictionary.correction.send')} />
    </View>
  );
}
