import ShareIcon from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Conversation, Message } from '../../api/chat';
import { useAuthorName } from '../../components/content/Author';
import { StatusTag } from '../../components/content/StatusTag';
import { useContentActions } from '../../components/content/useContentActions';
import { useActionMenu, type MenuAction } from '../../components/sheets/useActionMenu';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useShareText } from '../../hooks/useShareText';
import { QuotedListing } from './ListingCard';
import { MessageBubble } from './MessageBubble';

interface StoredMessageProps {
  message: Message;
  otherMember: Conversation['otherMember'];
  /** The last message of a group shows the time. */
  isLastInGroup: boolean;
  isNewest: boolean;
}

export function StoredMessage({
  message,
  otherMember,
  isLastInGroup,
  isNewest,
}: StoredMessageProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const getAuthorName = useAuthorName();
  const shareText = useShareText();
  const openMenu = useActionMenu();
  const isOwn = message.senderId !== otherMember.id;
  const isHidden = message.status === 'hidden';
  const safetyActions = useContentActions({
    targetType: 'message',
    targetId: message.id,
    author: otherMember,
    isHidden,
  });

  const shareAction: MenuAction = {
    label: t('chat.shareText'),
    icon: ShareIcon,
    onPress: () => shareText(message.text),
  };
  const actions = [...(message.text ? [shareAction] : []), ...(isOwn ? [] : safetyActions)];

  return (
    <MessageBubble
      isOwn={isOwn}
      senderName={isOwn ? t('chat.you') : getAuthorName(otherMember)}
      text={message.text}
      imageUrl={message.imageUrl}
      thumbnailUrl={message.thumbnailUrl}
      quote={message.listingId !== null && <QuotedListing listing={message.listing} />}
      onOpenMenu={actions.length > 0 ? () => openMenu(actions) : undefined}
    >
      {isHidden && (
        <View>
          <StatusTag status="hidden" />
        </View>
      )}
      {isLastInGroup && (
        <Text variant="tag" weight="regular" color="tertiary" className="px-1 pb-1.5">
          {formatTime(message.createdAt)}
          {isOwn && isNewest && ` · ${t('chat.sent')}`}
        </Text>
      )}
    </MessageBubble>
  );
}
