import { EMPTY_PAGE } from '../support/preview/emptyPage';
import {
  chainSteps,
  clickButton,
  clickTab,
  createClick,
  fillInput,
  waitForText,
  type Step,
} from '../support/preview/pageActions';
import {
  patchItems,
  patchResponse,
  repeatToLength,
  withDeletedAccount,
  withLongestName,
  type Changes,
} from '../support/preview/patchResponses';
import type { Scenario } from '../support/preview/Scenario';
import {
  createListStateScenarios,
  createNextPageScenario,
  createPageScenarios,
} from '../support/preview/stateScenarios';

const LIST_PATH = /^\/threads$/;
const THREAD_PATH = /^\/threads\/[^/]+$/;
const REPLIES_PATH = /\/replies$/;

const openForum: Step = (context) => clickTab(context, 'Forum');
const openThread = chainSteps(openForum, (context) => clickButton(context, 'Nấu phở bò'));
const openOwnThread = chainSteps(openForum, (context) => clickButton(context, 'Lần đầu phỏng vấn'));
const openMenu = createClick('common.more');
const openForm = chainSteps(openForum, createClick('forum.newThread'));
const list = { name: 'list', path: LIST_PATH, open: openForum };

const longestThread: Changes = ({ author }) => ({
  author: withLongestName(author),
  title: repeatToLength('Nấu phở bò bằng nguyên liệu mua ở siêu thị Nhật. ', 120),
  replyCount: 1234,
});
const withoutBody = patchResponse(THREAD_PATH, { body: '', imageUrls: [] });

export const scenarios: Scenario[] = [
  ...createListStateScenarios(list),
  createNextPageScenario(list, 'loading'),
  createNextPageScenario(list, 'failed'),
  {
    name: 'list-longest-text',
    prepare: patchItems(LIST_PATH, longestThread, { status: 'hidden' }),
    run: openForum,
  },
  {
    name: 'list-no-match',
    async run(context) {
      await chainSteps(openForum, createClick('common.search'))(context);
      await fillInput(context, context.t('forum.search'), 'xyzxyz');
      await waitForText(context, context.t('common.noMatch'));
    },
  },
  { name: 'thread', account: 'member', run: openThread },
  ...createPageScenarios({ name: 'thread', path: THREAD_PATH, open: openThread }),
  {
    name: 'thread-longest-text',
    prepare: patchResponse(THREAD_PATH, longestThread),
    run: openThread,
  },
  {
    name: 'thread-hidden',
    account: 'moderator',
    prepare: chainSteps(
      patchResponse(THREAD_PATH, { status: 'hidden', imageUrls: [], replyCount: 0 }),
      ({ network }) => network.stubResponse(REPLIES_PATH, EMPTY_PAGE),
    ),
    run: openThread,
  },
  {
    name: 'replies',
    account: 'moderator',
    prepare: chainSteps(
      withoutBody,
      patchItems(
        REPLIES_PATH,
        ({ author }) => ({ author: withDeletedAccount(author), body: 'Cảm ơn!' }),
        ({ author }) => ({ author: withLongestName(author), status: 'hidden' }),
      ),
    ),
    run: openOwnThread,
  },
  {
    name: 'reply-banned',
    account: 'banned',
    prepare: chainSteps(
      patchResponse(THREAD_PATH, { imageUrls: [], replyCount: 0 }),
      ({ network }) => network.stubResponse(REPLIES_PATH, EMPTY_PAGE, { method: 'GET' }),
    ),
    run: chainSteps(
      openThread,
      (context) => fillInput(context, context.t('forum.replyPlaceholder'), 'Cảm ơn bạn nhé!'),
      createClick('forum.sendReply'),
      (context) => waitForText(context, context.t('common.errorCodes.account_restricted')),
    ),
  },
  {
    name: 'reply-edit',
    account: 'secondMember',
    run: chainSteps(
      openOwnThread,
      (context) => waitForText(context, 'Không cần vest'),
      ({ page, t }) =>
        page
          .getByRole('button', { name: t('common.more') })
          .nth(1)
          .click(),
      createClick('common.edit'),
    ),
  },
  {
    name: 'image-viewer',
    run: chainSteps(openThread, (context) =>
      clickButton(context, context.t('images.open', { position: 1, total: 1 })),
    ),
  },
  { name: 'thread-menu-moderator', account: 'moderator', run: chainSteps(openThread, openMenu) },
  {
    name: 'thread-deletion',
    account: 'member',
    run: chainSteps(openOwnThread, openMenu, createClick('common.delete')),
  },
  {
    name: 'report-sheet',
    account: 'member',
    run: chainSteps(openThread, openMenu, createClick('content.report.title')),
  },
  { name: 'form-guest', run: openForm },
  {
    name: 'form-edit',
    account: 'member',
    run: chainSteps(openOwnThread, openMenu, createClick('common.edit')),
  },
  {
    name: 'form-errors',
    account: 'member',
    run: chainSteps(openForm, createClick('forum.publish')),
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
];
