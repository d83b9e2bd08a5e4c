import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useUpdateMeMutation } from '../../api/account';
import { fieldRules } from '../../api/fieldRules';
import type { Schemas } from '../../api/types';
import { ChoiceField } from '../../components/form/ChoiceField';
import { CityField } from '../../components/form/CityField';
import { FormBody } from '../../components/form/FormBody';
import { ImageField } from '../../components/form/ImageField';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { useToast } from '../../components/Toast';
import { useForm } from '../../hooks/useForm';
import { useLeaveForm } from '../../hooks/useLeaveForm';
import { areaSchema } from '../../lib/drafts';
import { toFormImage, toImageUrl } from '../../lib/formImages';

const COUNTRIES = ['VN', 'JP'] as const;

export function EditProfileScreen({ route }: StaticScreenProps<{ user: Schemas['User'] }>) {
  const { user } = route.params;
  const { t } = useTranslation();
  const leaveForm = useLeaveForm();
  const showToast = useToast();
  const [updateMe] = useUpdateMeMutation();
  const form = useForm({
    draftKey: 'profile',
    nullableFields: { cityId: areaSchema, country: z.string() },
    initialValues: {
      avatarUrl: toFormImage(user.avatarUrl),
      displayName: user.displayName,
      bio: user.bio,
      cityId: user.city,
      country: user.country,
      discoverable: user.discoverable,
    },
    rules: fieldRules.updateMe,
    async onSubmit({ avatarUrl: avatars, cityId: city, ...values }) {
      const avatarUrl = toImageUrl(avatars);
      await updateMe({ ...values, avatarUrl, cityId: city?.id ?? null }).unwrap();
      showToast({ message: t('account.profile.saved') });
      leaveForm();
    },
  });
  const { cityId: city, country } = form.values;

  return (
    <Screen title={t('account.profile.edit')}>
      <FormBody form={form} submitLabel={t('common.saveChanges')}>
        <ImageField
          {...form.getField('avatarUrl')}
          label={t('account.profile.avatar')}
          purpose="avatar"
        />
        <TextField
          {...form.getField('displayName')}
          label={t('account.profile.displayName')}
          hint={t('account.profile.displayNameHint')}
          autoCapitalize="words"
        />
        <TextField
          {...form.getField('bio')}
          label={t('account.profile.bio')}
          isOptional
          multiline
        />
        <ChoiceField
          {...form.getField('country')}
          label={t('account.profile.country')}
          options={COUNTRIES.map((value) => ({ value, label: t(`common.countries.${value}`) }))}
          onChange={(value) =>
            form.setValues({ country: value, cityId: city?.country === value ? city : null })
          }
        />
        <CityField
          {...form.getField('cityId')}
          label={t('account.profile.city')}
          isOptional
          onChange={(value) =>
            form.setValues({ cityId: value, country: value?.country ?? country })
          }
        />
        <SwitchRow
          {...form.getField('discoverable')}
          title={t('account.profile.discoverable')}
          description={t('account.profile.discoverableHint')}
        />
      </FormBody>
    </Screen>
  );
}
