import { EMPTY_PAGE } from '../support/preview/emptyPage';
import { chainSteps, clickButton, createClick, type Step } from '../support/preview/pageActions';
import { patchItems, patchResponse, repeatToLength } from '../support/preview/patchResponses';
import type { Scenario } from '../support/preview/Scenario';
import {
  createListStateScenarios,
  createNextPageScenario,
  createPageScenarios,
} from '../support/preview/stateScenarios';

const LIST_PATH = /^\/news$/;
const ARTICLE_PATH = /^\/news\/[\w-]+$/;
const LONGEST_TITLE = { title: repeatToLength('Mùa đông đầu tiên ở Nhật cần chuẩn bị gì ', 160) };

const openList = createClick('common.seeAll');
const openArticle: Step = (context) => clickButton(context, 'Mùa đông đầu tiên');
const openForm = chainSteps(openArticle, createClick('common.more'), createClick('common.edit'));
const list = { name: 'list', path: LIST_PATH, open: openList };

export const scenarios: Scenario[] = [
  ...createListStateScenarios(list),
  createNextPageScenario(list, 'failed'),
  { name: 'list-longest', prepare: patchItems(LIST_PATH, LONGEST_TITLE), run: openList },
  {
    name: 'list-no-match',
    prepare: ({ network }) => network.stubResponse(LIST_PATH, EMPTY_PAGE),
    run: chainSteps(openList, ({ page, t }) =>
      page.getByText(t('news.categories.life'), { exact: true }).click(),
    ),
  },
  { name: 'article', run: openArticle },
  {
    name: 'article-longest',
    account: 'moderator',
    prepare: patchResponse(ARTICLE_PATH, LONGEST_TITLE),
    run: openArticle,
  },
  ...createPageScenarios({ name: 'article', path: ARTICLE_PATH, open: openArticle }),
  { name: 'cover', run: chainSteps(openArticle, createClick('news.fields.cover')) },
  {
    name: 'cover-error',
    prepare: ({ network }) => network.dropRequests('/media/'),
    run: chainSteps(openArticle, createClick('news.fields.cover')),
  },
  { name: 'form', account: 'moderator', run: openForm },
  {
    name: 'form-preview',
    account: 'moderator',
    run: chainSteps(openForm, createClick('news.preview')),
  },
];
