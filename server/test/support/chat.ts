import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

export const POLL_OPTIONS = { timeout: 20_000 };

/** Connects for the current test. `messages` and `updates` collect the events that arrive. */
export async function connectSocket(url, { token }) {
  const socket = io(url, { auth: { token }, transports: ['websocket'], forceNew: true });
  onTestFinished(() => void socket.disconnect());
  const messages = [];
  const updates = [];
  socket.on('message:new', (message) => messages.push(message));
  socket.on('conversation:update', (conversation) => updates.push(conversation));
  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });

  const sendMessage = (conversation, fields = {}) =>
    socket.emitWithAck('message:send', {
      conversationId: conversation.id,
      clientId: randomUUID(),
      text: 'Chào bạn',
      ...fields,
    });
  const markRead = (conversation, sequence) =>
    socket.emitWithAck('conversation:read', { conversationId: conversation.id, sequence });
  return { socket, messages, updates, sendMessage, markRead };
}

export async function openConversation(member, otherMember) {
  const request = member.api.post('/conversations').send({ memberId: otherMember.id });
  return (await request.expect(200)).body;
}

export async function postMessage(member, conversation, fields = {}) {
  const request = member.api.post(getMessagesPath(conversation));
  return (await request.send({ text: 'Chào bạn', ...fields }).expect(201)).body;
}

export const getMessagesPath = (conversation) => `/conversations/${conversation.id}/messages`;

/** Two new members and their conversation. */
export async function createPair(createMember) {
  const sender = await createMember({ displayName: 'Lan' });
  const recipient = await createMember({ displayName: 'Minh' });
  return { sender, recipient, conversation: await openConversation(sender, recipient) };
}
