import type { AppDispatch } from '../store/createStore';
import { baseApi } from './baseApi';
import { defineContentList } from './contentEndpoints';
import { cursorPagination, type Cursor, type Page } from './pagination';
import type { RequestBody, Schemas } from './types';

export type Conversation = Schemas['Conversation'];
export type Message = Schemas['Message'];

const MESSAGE_PAGE_SIZE = 40;

/** Blocks and moderation change these results, so each also provides `Content`. */
export const chatApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Conversations', 'Messages'] })
  .injectEndpoints({
    endpoints: (build) => ({
      listConversations: build.infiniteQuery<Page<Conversation>, void, Cursor>({
        ...defineContentList('/conversations'),
        providesTags: ['Content', 'Conversations'],
      }),
      countUnreadMessages: build.query<Schemas['UnreadCount'], void>({
        query: () => ({ url: '/conversations/unread-count' }),
        providesTags: ['Content', 'Conversations'],
      }),
      getConversation: build.query<Conversation, string>({
        query: (id) => ({ url: `/conversations/${id}` }),
        providesTags: (_result, _error, id) => ['Content', { type: 'Messages', id }],
      }),
      listMessages: build.infiniteQuery<Page<Message>, string, Cursor>({
        infiniteQueryOptions: cursorPagination,
        query: ({ queryArg: id, pageParam: cursor }) => ({
          url: `/conversations/${id}/messages`,
          params: { cursor, limit: MESSAGE_PAGE_SIZE },
        }),
        providesTags: (_result, _error, id) => ['Content', { type: 'Messages', id }],
      }),
      openConversation: build.mutation<Conversation, RequestBody<'openConversation'>>({
        query: (data) => ({ method: 'POST', url: '/conversations', data }),
      }),
    }),
  });

export const {
  useListConversationsInfiniteQuery,
  useCountUnreadMessagesQuery,
  useGetConversationQuery,
  useListMessagesInfiniteQuery,
  useOpenConversationMutation,
} = chatApi;

/** The action that refetches a conversation and its history. */
export const invalidateConversation = (id: string) =>
  chatApi.util.invalidateTags([{ type: 'Messages', id }]);

/** Returns false if the history is not loaded, or lacks a message before this one. */
function insertIntoHistory(dispatch: AppDispatch, message: Message): boolean {
  let isContiguous = false;
  dispatch(
    chatApi.util.updateQueryData('listMessages', message.conversationId, ({ pages }) => {
      const items = pages[0]?.items;
      if (!items) return;
      isContiguous = message.sequence <= (items[0]?.sequence ?? 0) + 1;
      if (pages.some((page) => page.items.some(({ id }) => id === message.id))) return;
      items.push(message);
      items.sort((left, right) => right.sequence - left.sequence);
    }),
  );
  return isContiguous;
}

/** Adds a message from the socket to its conversation's history, once, and fills any gap. */
export async function receiveMessage(dispatch: AppDispatch, message: Message): Promise<void> {
  const runningQueries = dispatch(chatApi.util.getRunningQueriesThunk());
  if (!insertIntoHistory(dispatch, message)) {
    dispatch(invalidateConversation(message.conversationId));
    return;
  }
  // A response that was already on its way replaces the history without this message.
  await Promise.all(
    runningQueries.map((query) => query.then(() => insertIntoHistory(dispatch, message))),
  );
}
