import { useIsFocused, type StaticScreenProps } from '@react-navigation/native';
import { useEffect } from 'react';
import { View } from 'react-native';
import {
  useGetConversationQuery,
  useListMessagesInfiniteQuery,
  type Conversation,
  type Message,
} from '../../api/chat';
import { isConnectionError } from '../../api/requestError';
import { AuthorAvatar, useAuthorName } from '../../components/content/Author';
import { KeyboardSafeView } from '../../components/KeyboardSafeView';
import { Screen } from '../../components/Screen';
import { PendingState, QueryView } from '../../components/states/QueryView';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePagedQuery, type PagedQuery } from '../../hooks/usePagedQuery';
import { useCurrentUser } from '../../store/hooks';
import { ChatMenuButton } from './ChatMenuButton';
import { NotConnectedNotice, ReadOnlyNotice } from './ChatNotices';
import { useConnectedSocket } from './ChatProvider';
import { ChatSkeleton } from './ChatSkeleton';
import { Composer } from './Composer';
import type { ListingQuote } from './ListingCard';
import { MessageList } from './MessageList';
import { useIsInForeground } from './useIsInForeground';
import { useOutbox } from './useOutbox';

/** A quick reconnection shows no notice. */
const NOTICE_DELAY_MS = 800;

interface ChatBodyProps {
  conversation: Conversation;
  history: PagedQuery<Message>;
  listing: ListingQuote | undefined;
}

/** Marks the history as read while the user can see it. */
function useMarkRead({ id, otherMember }: Conversation, newestMessage: Message | undefined) {
  const socket = useConnectedSocket();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const sequence = newestMessage?.senderId === otherMember.id ? newestMessage.sequence : undefined;
  useEffect(() => {
    if (sequence && isFocused && isInForeground) socket?.markRead(id, sequence);
  }, [socket, id, sequence, isFocused, isInForeground]);
}

function ChatBody({ conversation, history, listing }: ChatBodyProps) {
  const user = useCurrentUser();
  const outbox = useOutbox(conversation.id, history.data);
  const isDisconnected = useConnectedSocket() === null;
  const wasDisconnected = useDebouncedValue(isDisconnected, NOTICE_DELAY_MS);
  useMarkRead(conversation, history.data?.[0]);

  const isErrorShownElsewhere =
    history.nextPage?.hasFailed ||
    (isDisconnected && history.data !== undefined && isConnectionError(history.error));
  return (
    <KeyboardSafeView>
      {isDisconnected && wasDisconnected && <NotConnectedNotice />}
      <View className="flex-1">
        <QueryView
          query={isErrorShownElsewhere ? { ...history, error: undefined } : history}
          skeleton={<ChatSkeleton />}
        >
          {(messages) => (
            <MessageList
              messages={messages}
              nextPage={history.nextPage}
              outbox={outbox}
              otherMember={conversation.otherMember}
            />
          )}
        </QueryView>
      </View>
      {conversation.canSend && !user?.banned ? (
        <Composer
          conversationId={conversation.id}
          listingToQuote={listing}
          isReady={!isDisconnected && history.data !== undefined}
          onSend={outbox.addMessage}
        />
      ) : (
        <ReadOnlyNotice conversation={conversation} />
      )}
    </KeyboardSafeView>
  );
}

export function ChatScreen({ route }: StaticScreenProps<{ id: string; listing?: ListingQuote }>) {
  const { id, listing } = route.params;
  const getAuthorName = useAuthorName();
  const query = useCachedQuery(['conversation', id], useGetConversationQuery(id));
  const history = usePagedQuery(['messages', id], useListMessagesInfiniteQuery(id));
  const conversation = query.data;

  function refetchChat() {
    query.refetch();
    history.refetch();
  }

  return (
    <Screen
      title={conversation && getAuthorName(conversation.otherMember)}
      titleAccessory={conversation && <AuthorAvatar author={conversation.otherMember} size={36} />}
      actions={conversation && <ChatMenuButton conversation={conversation} />}
    >
      {conversation ? (
        <ChatBody key={id} conversation={conversation} history={history} listing={listing} />
      ) : (
        <PendingState query={{ ...query, refetch: refetchChat }} skeleton={<ChatSkeleton />} />
      )}
    </Screen>
  );
}
