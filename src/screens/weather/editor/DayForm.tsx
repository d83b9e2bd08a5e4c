import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { fieldRules } from '../../../api/fieldRules';
import type { Schemas } from '../../../api/types';
import { usePutForecastDayMutation } from '../../../api/weather';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { FormBody } from '../../../components/form/FormBody';
import { TextField } from '../../../components/form/TextField';
import { useForm } from '../../../hooks/useForm';
import { parseAmount } from '../../../lib/fieldValidation';
import { CONDITIONS } from '../ConditionIcon';

/** The decimal keypad of iOS has no minus sign. */
const SIGNED_KEYPAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface DayFormProps {
  cityId: string;
  date: string;
  storedDay: Schemas['ForecastDay'] | undefined;
  onStored: () => void;
  /** The fields that choose the city and the day. */
  children: ReactNode;
}

/** Returns NaN for text that is not a number such as 9, -2 or 3,5. */
function parseTemperature(text: string): number {
  const number = text.normalize('NFKC').trim().replace('−', '-').replace(',', '.');
  return /^-?\d+(\.\d)?$/.test(number) ? Number(number) : NaN;
}

function findTemperatureError(text: string): string | undefined {
  if (text.trim() === '') return 'required';
  return Number.isNaN(parseTemperature(text)) ? 'invalid_temperature' : undefined;
}

export function DayForm({ cityId, date, storedDay, onStored, children }: DayFormProps) {
  const { t } = useTranslation();
  const [putForecastDay] = usePutForecastDayMutation();
  const form = useForm({
    draftKey: `forecast:${cityId}:${date}`,
    initialValues: {
      condition: storedDay?.condition ?? 'sunny',
      minC: String(storedDay?.minC ?? ''),
      maxC: String(storedDay?.maxC ?? ''),
      rainChance: String(storedDay?.rainChance ?? ''),
    },
    rules: { rainChance: { ...fieldRules.putForecastDay.rainChance, isRequired: false } },
    validate: ({ minC, maxC }) => ({
      minC: findTemperatureError(minC),
      maxC: findTemperatureError(maxC),
    }),
    async onSubmit({ condition, minC, maxC, rainChance }) {
      const temperatures = { minC: parseTemperature(minC), maxC: parseTemperature(maxC) };
      const data = { condition, ...temperatures, rainChance: parseAmount(rainChance) };
      await putForecastDay({ cityId, date, data }).unwrap();
      onStored();
    },
  });

  return (
    <FormBody form={form} submitLabel={t('weather.editor.submit')}>
      {children}
      <ChoiceField
        {...form.getField('condition')}
        label={t('weather.editor.condition')}
        options={CONDITIONS.map((value) => ({ value, label: t(`weather.conditions.${value}`) }))}
      />
      <View className="flex-row gap-3">
        {(['maxC', 'minC'] as const).map((name) => (
          <View key={name} className="flex-1">
            <TextField
              {...form.getField(name)}
              label={t(`weather.editor.${name}`)}
              keyboardType={SIGNED_KEYPAD}
              suffix="°C"
            />
          </View>
        ))}
      </View>
      <TextField
        {...form.getField('rainChance')}
        label={t('weather.editor.rainChance')}
        inputMode="numeric"
        suffix="%"
        isOptional
      />
    </FormBody>
  );
}
