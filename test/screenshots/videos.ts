import { EMPTY_PAGE } from '../support/preview/emptyPage';
import { openFromTab, openModerationScreen } from '../support/preview/menuSteps';
import { chainSteps, clickButton, createClick } from '../support/preview/pageActions';
import { patchResponse, repeatToLength } from '../support/preview/patchResponses';
import type { Scenario } from '../support/preview/Scenario';
import {
  createListStateScenarios,
  createNextPageScenario,
  createPageScenarios,
} from '../support/preview/stateScenarios';

const LIST_PATH = /^\/videos$/;
const VIDEO_PATH = /^\/videos\/[\w-]+$/;

const openList = chainSteps(openFromTab('Learn'), async ({ page, t }) => {
  await page.getByText(t('videos.title')).evaluate((title) => title.scrollIntoView());
});
const openVideo = chainSteps(openList, (context) => clickButton(context, 'Tự giới thiệu'));

export const scenarios: Scenario[] = [
  ...createListStateScenarios({ name: 'list', path: LIST_PATH, open: openList }),
  createNextPageScenario({ name: 'list', path: LIST_PATH, open: openList }, 'failed'),
  {
    name: 'list-no-match',
    prepare: ({ network }) => network.stubResponse(LIST_PATH, EMPTY_PAGE),
    run: chainSteps(openList, ({ page }) => page.getByText('N4', { exact: true }).last().click()),
  },
  { name: 'video', run: openVideo },
  {
    name: 'video-playback-failed',
    run: chainSteps(openVideo, ({ page }) => page.locator('iframe').dispatchEvent('error')),
  },
  {
    name: 'video-longest',
    account: 'moderator',
    prepare: patchResponse(VIDEO_PATH, {
      title: repeatToLength('Tự giới thiệu trong ngày đầu đi làm ', 160),
      description: repeatToLength('Bài này dạy cách dùng よろしくお願いします. ', 5000),
    }),
    run: openVideo,
  },
  ...createPageScenarios({ name: 'video', path: VIDEO_PATH, open: openVideo }),
  {
    name: 'form-errors',
    account: 'moderator',
    run: chainSteps(openModerationScreen('VideoForm'), createClick('videos.publish')),
  },
];
