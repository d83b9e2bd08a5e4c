import { createListScenarios } from '../support/preview/createListScenarios';
import {
  chainSteps,
  clickButton,
  createClick,
  fillInput,
  waitForText,
} from '../support/preview/pageActions';
import { patchItems, patchResponse, repeatToLength } from '../support/preview/patchResponses';
import type { Scenario, ScenarioContext } from '../support/preview/Scenario';
import {
  createNextPageScenario,
  createOfflineScenario,
  createPageScenarios,
} from '../support/preview/stateScenarios';

const LIST_PATH = /^\/jobs$/;
const JOB_PATH = /^\/jobs\/[^/]+$/;

const openList = (context: ScenarioContext) => clickButton(context, context.t('home.tiles.Jobs'));

async function openJob(context: ScenarioContext, title = 'Vận hành máy tiện') {
  await openList(context);
  await clickButton(context, title);
}

async function openForm(context: ScenarioContext) {
  await openList(context);
  await clickButton(context, context.t('jobs.newJob'));
}

async function filterList(context: ScenarioContext) {
  await openList(context);
  await clickButton(context, context.t('common.filters'));
  await clickButton(context, context.t('jobs.vacancy.statusFilters.any'));
  await context.page
    .getByRole('button', { name: context.t('jobs.employmentTypes.full_time'), exact: true })
    .click();
  await clickButton(context, context.t('common.search'));
}

const LONGEST_JOB = {
  title: repeatToLength('Vận hành máy tiện CNC, hỗ trợ visa. ', 120),
  employer: repeatToLength('株式会社三河日の出精密工業', 100),
  contact: repeatToLength('https://mikawa-hinode.example/', 300),
  hourlyWageJpy: 100_000,
  monthlySalaryJpy: 10_000_000,
};

export const scenarios: Scenario[] = [
  ...createListScenarios({ path: '/jobs', openList, searchKey: 'jobs.search' }),
  createOfflineScenario({ name: 'list', path: LIST_PATH, open: openList }),
  createNextPageScenario({ name: 'list', path: LIST_PATH, open: openList }, 'failed'),
  {
    name: 'list-baito',
    run: chainSteps(openList, ({ page, t }) =>
      page.getByRole('tab', { name: t('jobs.kinds.baito') }).click(),
    ),
  },
  { name: 'list-filtered', run: filterList },
  { name: 'list-longest-text', prepare: patchItems(LIST_PATH, LONGEST_JOB), run: openList },
  {
    name: 'prefecture-sheet',
    async run(context) {
      await openList(context);
      await clickButton(context, context.t('common.filters'));
      await clickButton(context, context.t('jobs.vacancy.prefecture'));
      await waitForText(context, 'Akita');
    },
  },
  { name: 'job', run: openJob },
  { name: 'job-longest-text', prepare: patchResponse(JOB_PATH, LONGEST_JOB), run: openJob },
  {
    name: 'job-closed',
    async run(context) {
      await filterList(context);
      await clickButton(context, 'Nhân viên chứng từ');
    },
  },
  {
    name: 'job-description',
    run: chainSteps(openJob, ({ page }) =>
      page.getByRole('link', { name: 'Trần Văn Minh' }).scrollIntoViewIfNeeded(),
    ),
  },
  {
    name: 'job-hidden',
    account: 'secondMember',
    prepare: patchResponse(JOB_PATH, { status: 'hidden' }),
    run: openJob,
  },
  ...createPageScenarios({ name: 'job', path: JOB_PATH, open: openJob }),
  {
    name: 'job-menu-author',
    account: 'secondMember',
    async run(context) {
      await openJob(context);
      await clickButton(context, context.t('common.more'));
    },
  },
  { name: 'form', account: 'member', run: openForm },
  {
    name: 'form-edit',
    account: 'secondMember',
    run: chainSteps(
      openJob,
      createClick('common.more'),
      createClick('common.edit'),
      ({ page, t }) => page.getByText(t('jobs.hints.expiresAt')).scrollIntoViewIfNeeded(),
    ),
  },
  {
    name: 'form-errors',
    account: 'member',
    async run(context) {
      await openForm(context);
      await fillInput(context, context.t('jobs.fields.workplace'), 'Ga Namba');
      await clickButton(context, context.t('jobs.publish'));
      await context.page.getByText(context.t('jobs.fields.japaneseLevel')).scrollIntoViewIfNeeded();
    },
  },
];
