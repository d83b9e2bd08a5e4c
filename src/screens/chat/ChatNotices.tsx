import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import type { Conversation } from '../../api/chat';
import { BottomBar } from '../../components/BottomBar';
import { useSafetyActions } from '../../components/content/useSafetyActions';
import { Notice } from '../../components/Notice';
import { useMemberAction } from '../../hooks/useMemberAction';

export function NotConnectedNotice() {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon={WifiOff}
      title={t('chat.notConnected')}
      message={t('chat.notConnectedHint')}
      className="mx-4 my-2"
    />
  );
}

function getReasonKey({ otherMember, isBlocked, canSend }: Conversation) {
  if (otherMember.isDeleted) return 'chat.deleted';
  if (isBlocked) return 'chat.blocked';
  return canSend ? 'common.errorCodes.account_restricted' : 'chat.errorCodes.recipient_unavailable';
}

/** Replaces the input after a block, a deletion or the viewer's ban. */
export function ReadOnlyNotice({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation();
  const runMemberAction = useMemberAction();
  const { setBlocked } = useSafetyActions();
  const unblockAction = {
    label: t('content.block.lift'),
    onPress: () => runMemberAction(() => setBlocked(conversation.otherMember, false)),
  };
  return (
    <BottomBar>
      <Notice
        tone="neutral"
        icon={MessageCircleOff}
        message={t(getReasonKey(conversation))}
        action={conversation.isBlocked ? unblockAction : undefined}
      />
    </BottomBar>
  );
}
