import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { IconButton } from '../../components/IconButton';
import { useCurrentUser } from '../../store/hooks';

/** Shown to moderators only. */
export function EditRateButton({ code }: { code?: Schemas['RateCode'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useCurrentUser()?.role !== 'moderator') return null;
  return (
    <IconButton
      icon={Pencil}
      size={22}
      label={t('moderation.screens.RateEditor')}
      onPress={() => navigation.navigate('RateEditor', { code })}
    />
  );
}
