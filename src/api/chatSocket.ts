import { io, type Socket } from 'socket.io-client';
import type { AppDispatch } from '../store/createStore';
import { expireSession } from '../store/session';
import { chatApi, receiveMessage, type Conversation, type Message } from './chat';
import { notificationsApi } from './notifications';
import { NO_CONNECTION_ERROR, toRequestError, type RequestError } from './requestError';
import type { Schemas } from './types';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;
const HANDSHAKE_RETRY_DELAY_MS = 3000;

type SendRequest = Schemas['MessageInput'] & { conversationId: string };
type SendResult = { message: Message; error?: undefined } | { error: RequestError };

interface ServerEvents {
  'message:new': (message: Message) => void;
  'conversation:update': (conversation: Conversation) => void;
}

interface ClientEvents {
  'message:send': (request: SendRequest, acknowledge: (result: SendResult) => void) => void;
  'conversation:read': (request: { conversationId: string; sequence: number }) => void;
}

export type ChatSocket = ReturnType<typeof createChatSocket>;

/** One session's socket, which feeds its events into the query cache. It starts disconnected. */
export function createChatSocket(serverUrl: string, token: string, dispatch: AppDispatch) {
  const socket: Socket<ServerEvents, ClientEvents> = io(serverUrl, {
    auth: { token },
    // Long polling would need sticky sessions in front of several server processes.
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function refetchInboxes() {
    dispatch(chatApi.util.invalidateTags(['Conversations']));
    dispatch(notificationsApi.util.invalidateTags(['Notifications']));
  }

  socket.on('connect', () => {
    dispatch(chatApi.util.invalidateTags(['Messages']));
    refetchInboxes();
  });
  socket.on('disconnect', (reason) => {
    // The library would send these on reconnection, after the app has shown them as failed.
    socket.sendBuffer = [];
    if (reason === 'io server disconnect') socket.connect();
  });
  socket.on('connect_error', (error) => {
    // The library retries a network failure, but not a handshake that the server refused.
    if (socket.active) return;
    const { code } = toRequestError('data' in error && error.data);
    if (code === 'unauthenticated') dispatch(expireSession(token));
    else retryTimer = setTimeout(() => socket.connect(), HANDSHAKE_RETRY_DELAY_MS);
  });
  socket.on('message:new', (message) => void receiveMessage(dispatch, message));
  socket.on('conversation:update', refetchInboxes);

  function disconnect() {
    clearTimeout(retryTimer);
    socket.disconnect();
  }

  /** Skips the delay of a pending automatic reconnection. */
  function connect() {
    if (socket.connected) return;
    disconnect();
    socket.connect();
  }

  /** Calls `listener` when `isConnected` changes. Returns the unsubscribe function. */
  function subscribe(listener: () => void) {
    socket.on('connect', listener).on('disconnect', listener);
    return () => void socket.off('connect', listener).off('disconnect', listener);
  }

  /** Resolves to the error, or to undefined once the message is stored and in the history. */
  async function sendMessage(request: SendRequest): Promise<RequestError | undefined> {
    if (!socket.connected) return NO_CONNECTION_ERROR;
    const result = await socket
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emitWithAck('message:send', request)
      .catch((): SendResult => ({ error: NO_CONNECTION_ERROR }));
    if (!result.error) void receiveMessage(dispatch, result.message);
    return result.error;
  }

  function markRead(conversationId: string, sequence: number) {
    if (socket.connected) socket.emit('conversation:read', { conversationId, sequence });
  }

  const isConnected = () => socket.connected;
  return { connect, disconnect, subscribe, isConnected, sendMessage, markRead };
}
