import { useEffect, useEffectEvent, useState } from 'react';
import { z } from 'zod';
import { invalidateConversation, type Message } from '../../api/chat';
import { NO_CONNECTION_ERROR, type RequestError } from '../../api/requestError';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { readStoredDraft, removeDraft, writeDraft } from '../../lib/drafts';
import { useAppDispatch } from '../../store/hooks';
import { useConnectedSocket } from './ChatProvider';
import { listingQuoteSchema } from './ListingCard';

const outgoingMessageSchema = z.object({
  clientId: z.string(),
  text: z.string(),
  imageUrl: z.string().nullable(),
  listing: listingQuoteSchema.nullable(),
  createdAt: z.iso.datetime(),
});

/** A message that the server has not acknowledged. */
export type OutgoingMessage = z.infer<typeof outgoingMessageSchema>;

export interface OutboxEntry extends OutgoingMessage {
  isSending: boolean;
  error?: RequestError;
}

export type Outbox = ReturnType<typeof useOutbox>;

/**
 * A conversation's unacknowledged messages, oldest first. They are stored as a draft, so a failed
 * one survives a restart. Only the user sends one again.
 */
export function useOutbox(conversationId: string, history: Message[] | undefined) {
  const { storage } = useDeviceServices();
  const dispatch = useAppDispatch();
  const socket = useConnectedSocket();
  const draftKey = `chat-outbox:${conversationId}`;
  function readMessages(): OutgoingMessage[] {
    const messages = readStoredDraft(storage, draftKey)?.values.messages;
    return (Array.isArray(messages) ? messages : []).flatMap(
      (message) => outgoingMessageSchema.safeParse(message).data ?? [],
    );
  }
  const [messages, setMessages] = useState(readMessages);
  const [attempts, setAttempts] = useState<Record<string, RequestError | 'sending'>>({});

  function storeMessages(nextMessages: OutgoingMessage[]) {
    if (nextMessages.length === 0) removeDraft(storage, draftKey);
    else
      writeDraft(storage, draftKey, { values: { messages: nextMessages }, idempotencyKey: null });
    setMessages(nextMessages);
  }

  // Reads the storage, since an acknowledgement can arrive after the screen was closed and reopened.
  function discardMessage(clientId: string) {
    storeMessages(readMessages().filter((message) => message.clientId !== clientId));
  }

  async function transmitMessage({ clientId, text, imageUrl, listing }: OutgoingMessage) {
    setAttempts((previous) => ({ ...previous, [clientId]: 'sending' }));
    const request = { conversationId, clientId, text, imageUrl, listingId: listing?.id };
    const error = socket ? await socket.sendMessage(request) : NO_CONNECTION_ERROR;
    if (!error) return discardMessage(clientId);
    setAttempts((previous) => ({ ...previous, [clientId]: error }));
    if (error.status === 403) dispatch(invalidateConversation(conversationId));
  }

  function addMessage(message: OutgoingMessage) {
    storeMessages([...readMessages(), message]);
    void transmitMessage(message);
  }

  // The history also confirms a message whose acknowledgement was lost.
  const isInHistory = ({ clientId }: OutgoingMessage) =>
    !!history?.some((message) => message.clientId === clientId);
  const confirmedId = messages.find(isInHistory)?.clientId;
  const discardConfirmed = useEffectEvent(discardMessage);
  useEffect(() => {
    if (confirmedId) discardConfirmed(confirmedId);
  }, [confirmedId]);

  const entries = messages
    .filter((message) => !isInHistory(message))
    .map((message): OutboxEntry => {
      const attempt = attempts[message.clientId];
      return attempt === 'sending'
        ? { ...message, isSending: true }
        : { ...message, isSending: false, error: attempt };
    });
  return { entries, addMessage, retryMessage: transmitMessage, discardMessage };
}
