import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { Server as SocketServer } from 'socket.io';
import { listenOnLoopback } from '../../../dev/listenOnLoopback';
import type { Conversation, Message } from '../../../src/api/chat';
import type { RequestError } from '../../../src/api/requestError';
import type { Session } from './startServer';

const PAGE_SIZE = 4;

/** How the server treats `message:send`. */
type SendMode = 'acknowledge' | 'ignore' | 'storeSilently' | RequestError;

/** One conversation in memory, over REST and Socket.IO, with the faults that a test selects. */
export async function startFakeChatServer() {
  const user = { id: randomUUID(), displayName: 'Lan', email: 'lan@example.com' };
  const session: Session = { token: randomUUID(), user };
  const otherMember = {
    id: randomUUID(),
    displayName: 'Minh',
    avatarUrl: null,
    isModerator: false,
    isDeleted: false,
  };
  const conversationId = randomUUID();
  const state = {
    /** Oldest first. */
    messages: [] as Message[],
    sendRequests: [] as Pick<Message, 'clientId' | 'text'>[],
    readSequence: 0,
    sendMode: 'acknowledge' as SendMode,
    /** The error codes of the next handshakes. */
    handshakeErrors: [] as string[],
    /** A history response is built at once, and sent when this resolves. */
    beforeHistoryResponse: async () => {},
  };

  function getConversation(): Conversation {
    const lastMessage = state.messages.at(-1) ?? null;
    return {
      id: conversationId,
      memberIds: [user.id, otherMember.id],
      otherMember,
      lastMessage,
      lastMessageAt: lastMessage?.createdAt ?? null,
      unreadCount: state.messages.length - state.readSequence,
      isBlocked: false,
      canSend: true,
    };
  }

  async function getHistoryPage(cursor: string | null) {
    const end = Number(cursor ?? state.messages.length);
    const start = Math.max(0, end - PAGE_SIZE);
    const items = state.messages.slice(start, end).reverse();
    await state.beforeHistoryResponse();
    return { items, nextCursor: start > 0 ? String(start) : null };
  }

  const httpServer = createServer(async (request, response) => {
    const { pathname, searchParams } = new URL(request.url ?? '', 'http://localhost');
    const routes: Record<string, () => unknown> = {
      '/me': () => user,
      '/conversations': () => ({ items: [getConversation()], nextCursor: null }),
      '/conversations/unread-count': () => ({ count: getConversation().unreadCount }),
      [`/conversations/${conversationId}`]: getConversation,
      [`/conversations/${conversationId}/messages`]: () =>
        getHistoryPage(searchParams.get('cursor')),
    };
    const body = await routes[pathname]?.();
    response.writeHead(body ? 200 : 404, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(body ?? { code: 'not_found', fieldErrors: {} }));
  });
  const socketServer = new SocketServer(httpServer, { serveClient: false });

  /** Stores a message, by default the other member's, and emits nothing. */
  function storeMessage(text: string, fields: Partial<Message> = {}): Message {
    const message: Message = {
      id: randomUUID(),
      conversationId,
      sequence: state.messages.length + 1,
      senderId: otherMember.id,
      clientId: randomUUID(),
      text,
      imageUrl: null,
      thumbnailUrl: null,
      listingId: null,
      listing: null,
      status: 'visible',
      createdAt: new Date().toISOString(),
      ...fields,
    };
    state.messages.push(message);
    return message;
  }

  function emitMessage(message: Message) {
    socketServer.emit('message:new', message);
    socketServer.emit('conversation:update', getConversation());
  }

  socketServer.use((socket, next) => {
    const isTokenValid = socket.handshake.auth.token === session.token;
    const code = isTokenValid ? state.handshakeErrors.shift() : 'unauthenticated';
    if (!code) return next();
    const status = code === 'unauthenticated' ? 401 : 500;
    next(Object.assign(new Error(code), { data: { status, code, fieldErrors: {} } }));
  });
  socketServer.on('connection', (socket) => {
    socket.on('message:send', ({ clientId, text }, acknowledge) => {
      state.sendRequests.push({ clientId, text });
      if (state.sendMode === 'ignore') return;
      if (typeof state.sendMode === 'object') return acknowledge({ error: state.sendMode });
      const message = storeMessage(text, { clientId, senderId: user.id });
      if (state.sendMode === 'storeSilently') return;
      emitMessage(message);
      acknowledge({ message });
    });
    socket.on('conversation:read', ({ sequence }) => {
      state.readSequence = sequence;
      socket.emit('conversation:update', getConversation());
    });
  });

  return {
    serverUrl: await listenOnLoopback(httpServer),
    session,
    state,
    storeMessage,
    emitMessage,
    countSockets: () => socketServer.sockets.sockets.size,
    /** Closes the transports, as a network failure does. */
    dropSockets: () => socketServer.sockets.sockets.forEach(({ conn }) => conn.close()),
    stop() {
      httpServer.closeAllConnections();
      return socketServer.close();
    },
  };
}
