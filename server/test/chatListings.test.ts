import { expect, test } from 'vitest';
import {
  connectSocket,
  createPair,
  getMessagesPath,
  POLL_OPTIONS,
  postMessage,
} from './support/chat.js';
import { listAllItems, postDecision, uploadImage } from './support/fixtures.js';
import { createListing } from './support/market.js';
import { startTestServer } from './support/testServer.js';

const { url, createMember } = await startTestServer();

test("a quote has the listing's own title and image, whatever the sender supplies", async () => {
  const { sender, recipient, conversation } = await createPair(createMember);
  const image = await uploadImage(recipient);
  const { id, title } = await createListing(recipient, { photoUrls: [image.url] });
  const recipientDevice = await connectSocket(url, recipient);
  const senderDevice = await connectSocket(url, sender);

  await senderDevice.sendMessage(conversation, { listingId: id, listing: { title: 'Miễn phí' } });

  await expect
    .poll(() => recipientDevice.messages, POLL_OPTIONS)
    .toMatchObject([{ listing: { targetId: id, title, imageUrl: image.thumbnailUrl } }]);
});

test('a quote of a hidden listing shows it only to its seller', async () => {
  const { sender, recipient, conversation } = await createPair(createMember);
  const { id } = await createListing(recipient);
  await postDecision(await createMember({ role: 'moderator' }), 'hide', 'listing', id).expect(204);

  expect((await postMessage(sender, conversation, { listingId: id })).listing).toBeNull();
  expect(await listAllItems(recipient.api, getMessagesPath(conversation))).toMatchObject([
    { listing: { status: 'hidden' } },
  ]);
});

test('a message outlives the listing that it quotes', async () => {
  const { sender, recipient, conversation } = await createPair(createMember);
  const { id } = await createListing(recipient);
  await postMessage(sender, conversation, { text: 'Còn không?', listingId: id });
  await recipient.api.delete(`/listings/${id}`).expect(204);

  expect(await listAllItems(sender.api, getMessagesPath(conversation))).toMatchObject([
    { text: 'Còn không?', listingId: id, listing: null },
  ]);
});
