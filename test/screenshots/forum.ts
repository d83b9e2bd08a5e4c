import { clickButton, clickTab, fillInput } from '../support/preview/pageActions';
import type { Scenario, ScenarioContext } from '../support/preview/Scenario';
import { callApi } from '../support/server/callApi';

interface Thread {
  id: string;
  title: string;
  replyCount: number;
  imageUrls: string[];
  author: object;
}

const EMPTY_PAGE = { items: [], nextCursor: null };
const openForum = (context: ScenarioContext) => clickTab(context, 'Forum');

async function findSampleThread({ server }: ScenarioContext): Promise<Thread> {
  const { items } = await callApi<{ items: Thread[] }>(server, 'GET /threads');
  const thread = items.find(({ imageUrls, replyCount }) => imageUrls.length > 0 && replyCount > 0);
  if (!thread) throw new Error('No sample thread has images and replies');
  return thread;
}

async function openThread(context: ScenarioContext) {
  await openForum(context);
  await clickButton(context, (await findSampleThread(context)).title);
}

async function openThreadMenu(context: ScenarioContext) {
  await openThread(context);
  await clickButton(context, context.t('common.more'));
}

async function openForm(context: ScenarioContext) {
  await openForum(context);
  await clickButton(context, context.t('forum.newThread'));
}

async function stubLongestText(context: ScenarioContext) {
  const sample = await findSampleThread(context);
  const author = { ...sample.author, displayName: 'Nguyễn Thị Phương '.repeat(3).slice(0, 40) };
  const thread = {
    ...sample,
    author,
    title: `${sample.title} `.repeat(9).slice(0, 120),
    replyCount: 1234,
  };
  await context.network.stubResponse(/^\/threads$/, { ...EMPTY_PAGE, items: [thread] });
}

export const scenarios: Scenario[] = [
  { name: 'list', run: openForum },
  {
    name: 'list-loading',
    prepare: ({ network }) => network.stallRequests('/threads'),
    run: openForum,
  },
  {
    name: 'list-empty',
    prepare: ({ network }) => network.stubResponse('/threads', EMPTY_PAGE),
    run: openForum,
  },
  {
    name: 'list-error',
    prepare: ({ network }) => network.failRequests('/threads'),
    run: openForum,
  },
  { name: 'list-longest-text', prepare: stubLongestText, run: openForum },
  {
    name: 'list-no-match',
    async run(context) {
      await openForum(context);
      await clickButton(context, context.t('common.search'));
      await fillInput(context, context.t('forum.search'), 'xyzxyz');
      await context.page.getByText(context.t('common.noMatch')).waitFor();
    },
  },
  { name: 'thread', account: 'member', run: openThread },
  {
    name: 'thread-offline',
    async run(context) {
      await openThread(context);
      await context.page.getByRole('link').nth(1).waitFor();
      await clickButton(context, context.t('common.back'));
      await context.network.goOffline();
      await clickButton(context, (await findSampleThread(context)).title);
    },
  },
  {
    name: 'thread-removed',
    prepare: ({ network }) => network.failRequests('/threads/', { status: 404, code: 'not_found' }),
    run: openThread,
  },
  {
    name: 'image-viewer',
    async run(context) {
      await openThread(context);
      const total = (await findSampleThread(context)).imageUrls.length;
      await clickButton(context, context.t('images.open', { position: 1, total }));
    },
  },
  { name: 'thread-menu-moderator', account: 'moderator', run: openThreadMenu },
  {
    name: 'report-sheet',
    account: 'moderator',
    async run(context) {
      await openThreadMenu(context);
      await clickButton(context, context.t('content.report.title'));
    },
  },
  {
    name: 'form-errors',
    account: 'member',
    async run(context) {
      await openForm(context);
      await clickButton(context, context.t('forum.publish'));
    },
  },
  {
    name: 'form-upload-failed',
    account: 'member',
    async run(context) {
      await openForm(context);
      await context.network.failRequests(/^\/media$/, { status: 503, code: 'storage_unavailable' });
      await clickButton(context, context.t('images.add'));
      await context.pickImages(() => clickButton(context, context.t('images.library')), 2);
    },
  },
  {
    name: 'profile',
    async run(context) {
      await openThread(context);
      await context.page.getByRole('link').first().click();
    },
  },
];
