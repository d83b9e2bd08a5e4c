import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { FormBody } from '../../components/form/FormBody';
import { MoneyField } from '../../components/form/MoneyField';
import { PrefectureField } from '../../components/form/PrefectureField';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/Screen';
import { getToday } from '../../lib/vacancy';
import { useEmploymentTypeOptions } from './useEmploymentTypeOptions';
import { useJobForm, type JobFormParams } from './useJobForm';
import { useJobKindOptions } from './useJobKindOptions';

const LEVEL_OPTIONS = (['N5', 'N4', 'N3', 'N2', 'N1'] as const).map((level) => ({
  value: level,
  label: level,
}));

export function JobFormScreen({ route }: StaticScreenProps<JobFormParams>) {
  const { t } = useTranslation();
  const kindOptions = useJobKindOptions();
  const typeOptions = useEmploymentTypeOptions();
  const form = useJobForm(route.params);
  const isEdit = route.params.job !== undefined;

  return (
    <Screen title={t(isEdit ? 'jobs.editJob' : 'jobs.newJob')}>
      <FormBody form={form} submitLabel={t(isEdit ? 'common.saveChanges' : 'jobs.publish')}>
        <ChoiceField
          {...form.getField('kind')}
          onChange={form.changeKind}
          label={t('jobs.fields.kind')}
          options={kindOptions}
        />
        <TextField
          {...form.getField('title')}
          label={t('jobs.fields.title')}
          placeholder={t('jobs.hints.title')}
        />
        <TextField
          {...form.getField('employer')}
          label={t('jobs.fields.employer')}
          placeholder={t('jobs.hints.employer')}
        />
        <TextField
          {...form.getField('description')}
          label={t('jobs.fields.description')}
          hint={t('jobs.hints.description')}
          multiline
        />
        <PrefectureField {...form.getField('prefecture')} label={t('jobs.vacancy.prefecture')} />
        <TextField
          {...form.getField('workplace')}
          label={t('jobs.fields.workplace')}
          placeholder={t('jobs.hints.workplace')}
        />
        <MoneyField
          currency="JPY"
          {...form.getField('hourlyWageJpy')}
          label={t('jobs.fields.hourlyWageJpy')}
          hint={t('jobs.hints.wage')}
        />
        <MoneyField
          currency="JPY"
          {...form.getField('monthlySalaryJpy')}
          onChange={form.changeMonthlySalary}
          label={t('jobs.fields.monthlySalaryJpy')}
        />
        <ChoiceField
          {...form.getField('employmentType')}
          label={t('jobs.fields.employmentType')}
          options={typeOptions}
        />
        <ChoiceField
          {...form.getField('japaneseLevel')}
          label={t('jobs.fields.japaneseLevel')}
          options={[{ value: null, label: t('jobs.noLevel') }, ...LEVEL_OPTIONS]}
        />
        <TextField
          {...form.getField('contact')}
          label={t('jobs.fields.contact')}
          hint={t('jobs.hints.contact')}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <DateField
          {...form.getField('expiresAt')}
          label={t('jobs.fields.expiresAt')}
          hint={t('jobs.hints.expiresAt')}
          minimumDate={getToday('job')}
        />
      </FormBody>
    </Screen>
  );
}
