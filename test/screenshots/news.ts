import { clickButton, clickTab } from '../support/preview/pageActions';
import type { Scenario, ScenarioContext } from '../support/preview/Scenario';

const EMPTY_PAGE = { items: [], nextCursor: null };
const BLANK_PLAYER = '<body style="background:black">';

const openList = (context: ScenarioContext) => clickButton(context, context.t('common.seeAll'));
const openArticle = (context: ScenarioContext) => clickButton(context, 'Mùa đông đầu tiên');

async function openArticleForm(context: ScenarioContext) {
  await openArticle(context);
  await clickButton(context, context.t('common.more'));
  await clickButton(context, context.t('common.edit'));
}

async function scrollToVideos(context: ScenarioContext) {
  await clickTab(context, 'Learn');
  await context.page.getByText(context.t('videos.title')).hover();
  await context.page.mouse.wheel(0, 420);
}

export const scenarios: Scenario[] = [
  { name: 'list', run: openList },
  { name: 'list-loading', prepare: ({ network }) => network.stallRequests('/news'), run: openList },
  {
    name: 'list-empty',
    prepare: ({ network }) => network.stubResponse('/news', EMPTY_PAGE),
    run: openList,
  },
  { name: 'article', run: openArticle },
  {
    name: 'article-error',
    prepare: ({ network }) => network.failRequests('/news/'),
    run: openArticle,
  },
  { name: 'article-form', account: 'moderator', run: openArticleForm },
  {
    name: 'article-preview',
    account: 'moderator',
    async run(context) {
      await openArticleForm(context);
      await clickButton(context, context.t('news.preview'));
    },
  },
  { name: 'videos', run: scrollToVideos },
  {
    name: 'videos-empty',
    prepare: ({ network }) => network.stubResponse('/videos', EMPTY_PAGE),
    run: scrollToVideos,
  },
  {
    name: 'video',
    // The run sends no request to the video's host.
    prepare: ({ page }) =>
      page.route(/youtube/, (route) =>
        route.fulfill({ contentType: 'text/html', body: BLANK_PLAYER }),
      ),
    async run(context) {
      await scrollToVideos(context);
      await clickButton(context, 'Tự giới thiệu');
    },
  },
  {
    name: 'video-form-errors',
    account: 'moderator',
    async run(context) {
      await clickTab(context, 'Me');
      await clickButton(context, context.t('me.rows.Moderation'));
      await clickButton(context, context.t('moderation.screens.VideoForm'));
      await clickButton(context, context.t('videos.publish'));
    },
  },
];
