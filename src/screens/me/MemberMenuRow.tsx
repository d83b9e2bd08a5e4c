import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { IconSource } from '../../components/Icon';
import { MenuRow } from '../../components/MenuRow';
import { useMemberAction } from '../../hooks/useMemberAction';
import type { Translations } from '../../i18n/resources';

interface MemberMenuRowProps {
  screen: keyof Translations['me']['rows'];
  icon: IconSource;
  badgeCount?: number;
}

/** Opens a screen that needs an account. */
export function MemberMenuRow({ screen, ...rowProps }: MemberMenuRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runMemberAction = useMemberAction();
  return (
    <MenuRow
      title={t(`me.rows.${screen}`)}
      onPress={() => runMemberAction(() => navigation.navigate(screen))}
      {...rowProps}
    />
  );
}
