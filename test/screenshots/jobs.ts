import { createListScenarios } from '../support/preview/createListScenarios';
import { clickButton, fillInput, waitForText } from '../support/preview/pageActions';
import type { Scenario, ScenarioContext } from '../support/preview/Scenario';
import { callApi } from '../support/server/callApi';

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

async function stubLongestText({ server, network }: ScenarioContext) {
  const { items } = await callApi<{ items: { id: string }[] }>(server, 'GET /jobs');
  const job = {
    ...(await callApi<object>(server, `GET /jobs/${items[0]?.id}`)),
    title: 'Vận hành máy tiện CNC, hỗ trợ visa. '.repeat(4).slice(0, 120),
    employer: '株式会社三河日の出精密工業'.repeat(8).slice(0, 100),
    contact: `https://mikawa-hinode.example/${'tuyendung'.repeat(30)}`,
    hourlyWageJpy: 100_000,
    monthlySalaryJpy: 10_000_000,
  };
  await network.stubResponse(/^\/jobs$/, { items: [job], nextCursor: null });
  await network.stubResponse('/jobs/', job);
}

export const scenarios: Scenario[] = [
  ...createListScenarios({ path: '/jobs', openList, searchKey: 'jobs.search' }),
  { name: 'list-filtered', run: filterList },
  { name: 'list-longest-text', prepare: stubLongestText, run: openList },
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
  { name: 'job-longest-text', prepare: stubLongestText, run: openJob },
  {
    name: 'job-closed',
    async run(context) {
      await filterList(context);
      await clickButton(context, 'Nhân viên chứng từ');
    },
  },
  {
    name: 'job-offline',
    async run(context) {
      await openJob(context);
      await waitForText(context, context.t('jobs.scamWarning'));
      await clickButton(context, context.t('common.back'));
      await context.network.goOffline();
      await clickButton(context, 'Vận hành máy tiện');
    },
  },
  {
    name: 'job-removed',
    prepare: ({ network }) => network.failRequests('/jobs/', { status: 404, code: 'not_found' }),
    run: openJob,
  },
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
