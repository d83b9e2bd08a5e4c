import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import type { Conversation } from '../../api/chat';
import { useReportSheet } from '../../components/content/useReportSheet';
import { useSafetyActions } from '../../components/content/useSafetyActions';
import { ActionMenuButton } from '../../components/sheets/ActionMenuButton';
import type { MenuAction } from '../../components/sheets/useActionMenu';
import { useMemberAction } from '../../hooks/useMemberAction';

export function ChatMenuButton({ conversation }: { conversation: Conversation }) {
  const { otherMember, isBlocked } = conversation;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runMemberAction = useMemberAction();
  const openReportSheet = useReportSheet();
  const { setBlocked } = useSafetyActions();
  if (otherMember.isDeleted) return null;

  const actions: MenuAction[] = [
    {
      label: t('chat.viewProfile'),
      icon: UserRound,
      onPress: () => navigation.navigate('Profile', { id: otherMember.id }),
    },
    {
      label: t('chat.reportMember'),
      icon: Flag,
      onPress: () => openReportSheet({ targetType: 'member', targetId: otherMember.id }),
    },
    {
      label: isBlocked
        ? t('content.block.lift')
        : t('content.block.action', { name: otherMember.displayName }),
      icon: UserRoundX,
      onPress: () => runMemberAction(() => setBlocked(otherMember, !isBlocked)),
    },
  ];
  return <ActionMenuButton actions={actions} />;
}
