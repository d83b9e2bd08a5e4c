import { EMPTY_PAGE } from '../support/preview/emptyPage';
import { openFromTab } from '../support/preview/menuSteps';
import { chainSteps } from '../support/preview/pageActions';
import { patchItems, repeatToLength } from '../support/preview/patchResponses';
import type { Scenario } from '../support/preview/Scenario';
import {
  createListStateScenarios,
  createNextPageScenario,
} from '../support/preview/stateScenarios';

const saved = {
  name: 'saved',
  path: /^\/me\/saved$/,
  open: openFromTab('Me', 'me.rows.Saved'),
  account: 'member',
} as const;

const myPosts = {
  name: 'my-posts',
  path: /^\/me\/posts$/,
  open: openFromTab('Me', 'me.rows.MyPosts'),
  account: 'member',
} as const;

export const scenarios: Scenario[] = [
  ...createListStateScenarios(saved),
  createNextPageScenario(saved, 'failed'),
  {
    name: 'saved-no-match',
    account: 'member',
    prepare: ({ network }) => network.stubResponse(saved.path, EMPTY_PAGE),
    run: chainSteps(saved.open, ({ page, t }) =>
      page.getByText(t('library.types.thread'), { exact: true }).click(),
    ),
  },
  ...createListStateScenarios(myPosts),
  {
    name: 'my-posts-longest',
    account: 'member',
    prepare: patchItems(
      myPosts.path,
      { title: repeatToLength('Công ty không trả tiền tăng ca ', 120), status: 'hidden' },
      { targetType: 'listing', status: 'sold' },
    ),
    run: myPosts.open,
  },
];
