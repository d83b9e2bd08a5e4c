import { EMPTY_PAGE } from '../support/preview/emptyPage';
import { chainSteps, clickButton, fillInput, waitForText } from '../support/preview/pageActions';
import {
  patchItems,
  patchResponse,
  repeatToLength,
  withDeletedAccount,
  withLongestName,
} from '../support/preview/patchResponses';
import type { Scenario, ScenarioContext } from '../support/preview/Scenario';
import {
  createListStateScenarios,
  createNextPageScenario,
} from '../support/preview/stateScenarios';
import { callApi } from '../support/server/callApi';

const LIST_PATH = /^\/conversations$/;
const CONVERSATION_PATH = /^\/conversations\/[0-9a-f-]{36}$/;
const HISTORY_PATH = /\/messages$/;
const LONG_PRESS_MS = 800;

function openList(context: ScenarioContext) {
  return clickButton(context, context.t('chat.title'));
}

async function openChat(context: ScenarioContext, name = 'Trần Văn Minh') {
  await openList(context);
  await clickButton(context, name);
}

/** Shows a quote in each of its forms: available, deleted, and above the input. */
async function openChatWithQuotes(context: ScenarioContext) {
  const { page, server, network } = context;
  const session = server.sessions.member;
  const [{ id }] = (await callApi(server, 'GET /conversations', session)).items;
  const { items } = await callApi(server, `GET /conversations/${id}/messages`, session);
  const title = 'Nồi cơm điện 5,5 gō còn bảo hành, tặng kèm bộ bát phở';
  const listing = { targetId: id, title, imageUrl: items[3].thumbnailUrl, status: 'active' };
  await network.stubResponse(HISTORY_PATH, {
    items: [
      { ...items[0], listingId: id, text: 'Món này anh bán rồi.' },
      { ...items[2], listingId: id, listing, text: 'Còn không anh?' },
    ],
    nextCursor: null,
  });
  const quote = { id, title, priceText: '3.500 yên', imageUrl: listing.imageUrl };
  await page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [`draft:chat:${id}`, JSON.stringify({ values: { listing: quote }, idempotencyKey: null })],
  );
  await openChat(context);
}

/** Lets the socket connect, but keeps `message:send` from the server. */
function dropSentMessages({ page }: ScenarioContext) {
  return page.routeWebSocket(/socket\.io/, (socket) => {
    const server = socket.connectToServer();
    socket.onMessage((frame) => {
      if (!frame.includes('message:send')) server.send(frame);
    });
  });
}

async function sendText(context: ScenarioContext) {
  await openChat(context);
  await fillInput(context, context.t('chat.placeholder'), 'Vâng ạ, em sẽ tới đúng giờ.');
  await context.page.getByRole('button', { name: context.t('chat.send'), exact: true }).click();
}

const memberScenarios: Scenario[] = [
  ...createListStateScenarios({ name: 'list', path: LIST_PATH, open: openList }),
  {
    name: 'list-longest-text',
    prepare: patchItems(LIST_PATH, ({ otherMember, lastMessage }) => ({
      otherMember: withLongestName(otherMember),
      lastMessage: { ...(lastMessage as object), text: repeatToLength('Cảm ơn bạn. ', 2000) },
      unreadCount: 1234,
    })),
    run: openList,
  },
  { name: 'content', run: openChat },
  { name: 'short-history', run: (context) => openChat(context, 'Lê Ngọc Mai') },
  { name: 'loading', prepare: ({ network }) => network.stallRequests(HISTORY_PATH), run: openChat },
  {
    name: 'empty',
    prepare: chainSteps(
      ({ network }) => network.stubResponse(HISTORY_PATH, EMPTY_PAGE),
      patchResponse(CONVERSATION_PATH, ({ otherMember }) => ({
        otherMember: withLongestName(otherMember),
      })),
    ),
    run: openChat,
  },
  { name: 'error', prepare: ({ network }) => network.failRequests(HISTORY_PATH), run: openChat },
  createNextPageScenario({ name: 'history', path: HISTORY_PATH, open: openChat }, 'failed'),
  { name: 'listing-quotes', run: openChatWithQuotes },
  { name: 'sending', prepare: dropSentMessages, run: sendText },
  {
    name: 'failed-offline',
    prepare: dropSentMessages,
    async run(context) {
      await sendText(context);
      await context.network.goOffline();
      await waitForText(context, context.t('chat.notConnected'));
    },
  },
  {
    name: 'image-and-long-text',
    async run(context) {
      await openChat(context, '佐藤ゆき');
      await clickButton(context, context.t('images.add'));
      await context.pickImages(() => clickButton(context, context.t('images.library')));
      await fillInput(context, context.t('chat.placeholder'), 'Nguyễn '.repeat(300));
      await context.page.getByRole('button', { name: context.t('chat.send'), exact: true }).click();
    },
  },
  {
    name: 'menu',
    async run(context) {
      await openChat(context);
      await clickButton(context, context.t('common.more'));
    },
  },
  {
    name: 'message-menu',
    async run(context) {
      await openChat(context);
      await context.page
        .getByRole('button', { name: 'Trần Văn Minh:' })
        .first()
        .click({ delay: LONG_PRESS_MS });
    },
  },
  {
    name: 'blocked',
    prepare: chainSteps(
      ({ network }) => network.stubResponse(HISTORY_PATH, EMPTY_PAGE),
      patchResponse(CONVERSATION_PATH, { isBlocked: true, canSend: false }),
    ),
    run: openChat,
  },
  {
    name: 'deleted-account',
    prepare: patchResponse(CONVERSATION_PATH, ({ otherMember }) => ({
      otherMember: withDeletedAccount(otherMember),
      canSend: false,
    })),
    run: openChat,
  },
  {
    name: 'banned',
    prepare: patchResponse(/^\/me$/, { banned: true }),
    run: openChat,
  },
];

export const scenarios: Scenario[] = memberScenarios.map((scenario) => ({
  ...scenario,
  account: 'member',
}));
