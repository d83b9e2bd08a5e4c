import Ban from 'lucide-react-native/icons/ban';
import Eye from 'lucide-react-native/icons/eye';
import Flag from 'lucide-react-native/icons/flag';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useReportSheet } from '../../components/content/useReportSheet';
import { useSafetyActions } from '../../components/content/useSafetyActions';
import { ActionMenuButton } from '../../components/sheets/ActionMenuButton';
import type { MenuAction } from '../../components/sheets/useActionMenu';
import { useMemberAction } from '../../hooks/useMemberAction';
import { useCurrentUser } from '../../store/hooks';

export function ProfileMenuButton({ profile }: { profile: Schemas['Profile'] }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const runMemberAction = useMemberAction();
  const openReportSheet = useReportSheet();
  const { setBlocked, setBanned, submitDecision } = useSafetyActions();

  const actions: MenuAction[] = [
    {
      label: t('content.report.title'),
      icon: Flag,
      onPress: () =>
        runMemberAction(() => openReportSheet({ targetType: 'member', targetId: profile.id })),
    },
    {
      label: t(profile.isBlocked ? 'content.block.lift' : 'content.block.apply'),
      icon: UserRoundX,
      onPress: () => runMemberAction(() => setBlocked(profile, !profile.isBlocked)),
    },
  ];
  if (user?.role === 'moderator' && profile.role !== 'moderator') {
    actions.push({
      label: t(profile.banned ? 'content.ban.lift' : 'content.ban.apply'),
      icon: Ban,
      isDestructive: !profile.banned,
      onPress: () => runMemberAction(() => setBanned(profile, !profile.banned)),
    });
  }
  if (profile.isHidden) {
    const target = { targetType: 'member', targetId: profile.id } as const;
    actions.push({
      label: t('members.restore'),
      icon: Eye,
      onPress: () => runMemberAction(() => submitDecision(target, 'restore')),
    });
  }
  return <ActionMenuButton actions={actions} />;
}
