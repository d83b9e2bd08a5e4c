import type { Socket } from 'socket.io';
import type { Context, MemberContext } from '../../context.js';
import { assertAccess } from '../../http/access.js';
import { reportError } from '../../http/errorHandler.js';
import { enforceRateLimit, getWriteLimit } from '../../http/rateLimit.js';
import { findViewerByToken } from '../../http/sessions.js';
import { parseInput } from '../../http/validation.js';
import { markConversationRead, sendMessage } from './actions.js';
import { getSessionRoom } from './events.js';
import { readEventSchema, sendEventSchema } from './schemas.js';

interface EventHandler {
  event: string;
  access: 'signedIn' | 'member';
  /** A counter of its own, in place of the account's shared one. */
  rateLimitName?: string;
  handle(context: MemberContext, payload: unknown): Promise<object>;
}

/** An event's acknowledgement is its handler's result, or `{ error }`. */
const EVENT_HANDLERS: EventHandler[] = [
  {
    event: 'message:send',
    access: 'member',
    async handle(context, payload) {
      return { message: await sendMessage(context, parseInput(sendEventSchema, payload)) };
    },
  },
  {
    event: 'conversation:read',
    access: 'signedIn',
    rateLimitName: 'conversation-read',
    async handle(context, payload) {
      await markConversationRead(context, parseInput(readEventSchema, payload));
      return {};
    },
  },
];

/** Reads the account on each call, so that a ban or a revoked token applies to an open socket. */
async function authorizeSocket(context: Context, socket: Socket, access: EventHandler['access']) {
  const token: unknown = socket.handshake.auth.token;
  const viewer =
    typeof token === 'string'
      ? await findViewerByToken(context.database, token, context.clock.now())
      : null;
  assertAccess(viewer, access);
  return viewer;
}

async function handleEvent(
  context: Context,
  socket: Socket,
  handler: EventHandler,
  eventArguments: unknown[],
): Promise<void> {
  const acknowledge = eventArguments.find((argument) => typeof argument === 'function');
  try {
    const viewer = await authorizeSocket(context, socket, handler.access);
    const limit = getWriteLimit(context.config, handler.rateLimitName);
    await enforceRateLimit(context.database, limit, viewer.id);
    const result = await handler.handle({ ...context, viewer }, eventArguments[0]);
    acknowledge?.(result);
  } catch (cause) {
    const error = reportError(context.logger, cause, { event: handler.event });
    acknowledge?.({ error });
    if (error.status === 401) socket.disconnect();
  }
}

export function registerSocketHandlers(context: Context): void {
  context.socketServer.use((socket, next) => {
    authorizeSocket(context, socket, 'signedIn').then(
      ({ sessionId }) => {
        socket.data = { sessionId };
        next();
      },
      (cause: unknown) => {
        const error = reportError(context.logger, cause, { event: 'connect' });
        next(Object.assign(new Error(error.message), { data: error }));
      },
    );
  });

  context.socketServer.on('connection', (socket) => {
    void socket.join(getSessionRoom(socket.data.sessionId));
    // One event at a time, so that messages are stored in the order in which they were sent.
    let previousEvent = Promise.resolve();
    for (const handler of EVENT_HANDLERS) {
      socket.on(handler.event, (...eventArguments: unknown[]) => {
        previousEvent = previousEvent.then(() =>
          handleEvent(context, socket, handler, eventArguments),
        );
      });
    }
  });
}
