import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useDeleteThreadMutation,
  useGetThreadQuery,
  useListRepliesInfiniteQuery,
} from '../../api/forum';
import type { Schemas } from '../../api/types';
import { ContentMenuButton } from '../../components/content/ContentMenuButton';
import { SaveButton } from '../../components/content/SaveButton';
import { KeyboardSafeView } from '../../components/KeyboardSafeView';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { PendingState } from '../../components/states/QueryView';
import { RowsSkeleton } from '../../components/states/Skeleton';
import { Text } from '../../components/Text';
import { useToast } from '../../components/Toast';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { ReplyBar } from './ReplyBar';
import { ReplyRow } from './ReplyRow';
import { ThreadPost } from './ThreadPost';

function ThreadActions({ thread }: { thread: Schemas['Thread'] }) {
  const navigation = useNavigation();
  const [deleteThread] = useDeleteThreadMutation();
  return (
    <>
      <SaveButton targetType="thread" targetId={thread.id} isSaved={thread.isSaved} />
      <ContentMenuButton
        targetType="thread"
        targetId={thread.id}
        author={thread.author}
        isHidden={thread.status === 'hidden'}
        onEdit={() => navigation.navigate('ThreadForm', { thread })}
        onDelete={() => deleteThread(thread.id).unwrap().then(navigation.goBack)}
      />
    </>
  );
}

export function ThreadScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const showToast = useToast();
  const threadQuery = useCachedQuery(['thread', id], useGetThreadQuery(id));
  const replyQuery = usePagedQuery(['replies', id], useListRepliesInfiniteQuery(id));
  const listRef = useRef<FlashListRef<Schemas['Reply']>>(null);
  const thread = threadQuery.data;

  async function revealSentReply() {
    showToast({ message: t('forum.replySent') });
    await replyQuery.refetch();
    listRef.current?.scrollToEnd();
  }

  if (!thread) {
    return (
      <Screen>
        <PendingState query={threadQuery} />
      </Screen>
    );
  }

  const isOpen = thread.status === 'visible';
  return (
    <Screen actions={<ThreadActions thread={thread} />}>
      <KeyboardSafeView>
        <PagedList
          ref={listRef}
          query={{
            ...replyQuery,
            refetch: () => Promise.all([threadQuery.refetch(), replyQuery.refetch()]),
          }}
          header={<ThreadPost thread={thread} />}
          getKey={(reply) => reply.id}
          renderItem={(reply) => <ReplyRow reply={reply} />}
          skeleton={<RowsSkeleton rowCount={2} avatarSize={36} />}
          empty={
            <Text color="tertiary" className="p-8 text-center">
              {t(isOpen ? 'forum.noReplies' : 'forum.repliesClosed')}
            </Text>
          }
        />
        {isOpen && <ReplyBar threadId={id} onSent={() => void revealSentReply()} />}
      </KeyboardSafeView>
    </Screen>
  );
}
