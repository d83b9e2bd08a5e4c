import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useListConversationsInfiniteQuery, type Conversation } from '../../api/chat';
import { AuthorAvatar, useAuthorName } from '../../components/content/Author';
import { CountBadge } from '../../components/CountBadge';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { RowsSkeleton } from '../../components/states/Skeleton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../hooks/useFormatters';
import { usePagedQuery } from '../../hooks/usePagedQuery';

const AVATAR_SIZE = 48;

function ConversationRow({ conversation }: { conversation: Conversation }) {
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

export function ConversationsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePagedQuery(['conversations'], useListConversationsInfiniteQuery());
  return (
    <Screen title={t('chat.title')}>
      <PagedList
        query={query}
        getKey={(conversation) => conversation.id}
        renderItem={(conversation) => <ConversationRow conversation={conversation} />}
        skeleton={<RowsSkeleton avatarSize={AVATAR_SIZE} />}
        empty={
          <EmptyState
            icon={MessageCircle}
            title={t('chat.emptyTitle')}
            message={t('chat.emptyMessage')}
            action={{
              label: t('chat.findPeople'),
              onPress: () => navigation.navigate('PeopleNearby'),
            }}
          />
        }
      />
    </Screen>
  );
}
