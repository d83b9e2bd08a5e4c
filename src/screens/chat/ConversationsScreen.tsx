import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { useListConversationsInfiniteQuery } from '../../api/chat';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { RowsSkeleton } from '../../components/states/Skeleton';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { AVATAR_SIZE, ConversationRow } from './ConversationRow';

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
