import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Conversation } from '../../api/chat';
import { AuthorAvatar, useAuthorName } from '../../components/content/Author';
import { CountBadge } from '../../components/CountBadge';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../hooks/useFormatters';

export const AVATAR_SIZE = 48;

export function ConversationRow({ conversation }: { conversation: Conversation }) {
  const { id, otherMember, lastMessage, lastMessageAt, unreadCount } = conversation;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeTime } = useFormatters();
  const name = useAuthorName()(otherMember);
  const isUnread = unreadCount > 0;
  const time = lastMessageAt && formatRelativeTime(lastMessageAt);
  const text = lastMessage && (lastMessage.text.replace(/\s+/g, ' ') || t('chat.image'));
  const isOwn = lastMessage !== null && lastMessage.senderId !== otherMember.id;
  const preview = isOwn ? t('chat.ownPreview', { text }) : text;
  const unreadLabel = isUnread && t('chat.unreadCount', { count: unreadCount });

  return (
    <Touchable
      aria-label={[name, unreadLabel, preview, time].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Chat', { id })}
      className="flex-row items-center gap-3 px-4 py-3.5"
    >
      <AuthorAvatar author={otherMember} size={AVATAR_SIZE} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="rowTitle" numberOfLines={1} className="flex-1">
            {name}
          </Text>
          <Text variant="caption" color="tertiary">
            {time}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Text
            color={isUnread ? 'primary' : 'tertiary'}
            weight={isUnread ? 'semibold' : 'regular'}
            numberOfLines={1}
            className="flex-1"
          >
            {preview}
          </Text>
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Touchable>
  );
}
