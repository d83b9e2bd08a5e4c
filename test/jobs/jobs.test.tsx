import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { chooseMenuAction, fillField, openTab, pressButton } from '../support/interactions';
import { createMember } from '../support/server/accounts';
import { runSql } from '../support/server/runSql';
import { createJob } from '../support/server/vacancies';
import { setUpServer } from '../support/setUpServer';
import { applyFilters, chooseDate, choosePrefecture, openList } from './vacancyInteractions';

const server = setUpServer();
const TITLE = 'Phiên dịch tại xí nghiệp';

beforeEach(() => runSql(server, 'DELETE FROM jobs'));

async function openOwnJob(fields = {}) {
  const author = await createMember(server);
  await createJob(server, author, fields);
  const app = await openList(server, 'Jobs', author);
  await pressButton(app, new RegExp(TITLE));
  await screen.findByText(app.t('jobs.scamWarning'));
  return app;
}

async function submitNewJob({ expiresAt = '2090-03-31', ...fields }) {
  const app = await openList(server, 'Jobs', await createMember(server));
  await pressButton(app, app.t('jobs.newJob'));
  const texts = {
    title: TITLE,
    employer: 'Naniwa Mirai',
    description: 'Phiên dịch và dịch hợp đồng.',
    workplace: 'Quận Chuo',
    monthlySalaryJpy: '２５０，０００',
    contact: 'naniwa.example/saiyo',
    ...fields,
  };
  for (const [name, text] of Object.entries(texts))
    await fillField(app, app.t(`jobs.fields.${name}`), text);
  await choosePrefecture(app, 'Osaka');
  await chooseDate(app, app.t('jobs.fields.expiresAt'), expiresAt);
  await pressButton(app, app.t('jobs.publish'));
  return app;
}

it('opens a new job after publishing it', async () => {
  const app = await submitNewJob({});
  expect(await screen.findByText('Osaka · Quận Chuo')).toBeVisible();
  expect(screen.getByText(/^250\.000\syên$/)).toBeVisible();
  expect(screen.getByText(app.t('jobs.vacancy.perMonth'))).toBeVisible();
});

it.each([
  ['wage_required', { monthlySalaryJpy: '' }],
  ['invalid_contact', { contact: 'ftp://naniwa.example' }],
  ['date_passed', { expiresAt: '2020-01-01' }],
])('shows %s and stores nothing', async (code, fields) => {
  const app = await submitNewJob(fields);
  expect(await screen.findByText(app.t(`errorCodes.${code}`))).toBeVisible();
  expect(await runSql(server, 'SELECT id FROM jobs')).toEqual([]);
});

it('lists baito in its own tab', async () => {
  await createJob(server, await createMember(server), { kind: 'baito' });
  const app = await openList(server, 'Jobs');
  await screen.findByText(app.t('jobs.empty'));
  await app.user.press(screen.getByRole('tab', { name: app.t('jobs.kinds.baito') }));
  expect(await screen.findByText(TITLE)).toBeVisible();
});

it('applies filters from the sheet, and clears one by its chip', async () => {
  const author = await createMember(server);
  await createJob(server, author, { title: 'Việc ở Osaka', hourlyWageJpy: 1500 });
  await createJob(server, author, {
    title: 'Việc ở Tokyo',
    prefecture: 'JP-13',
    hourlyWageJpy: 1500,
  });
  await createJob(server, author, { title: 'Việc lương thấp' });
  const app = await openList(server, 'Jobs');
  await applyFilters(app, async () => {
    await choosePrefecture(app, 'Osaka');
    await fillField(app, app.t('jobs.minHourlyWage'), '1.500');
  });
  await waitFor(() => expect(screen.getAllByText(/^Việc (ở|lương)/)).toHaveLength(1));

  await pressButton(app, app.t('common.clearField', { label: 'Osaka' }));
  await screen.findByText('Việc ở Tokyo');
  expect(screen.queryByText('Việc lương thấp')).toBeNull();
});

it.each([
  ['０９０ー１２３４ー５６７８', 'tel:09012345678'],
  ['saiyo@naniwa.example', 'mailto:saiyo@naniwa.example'],
  ['naniwa.example/saiyo', 'https://naniwa.example/saiyo'],
])('opens the contact %s', async (contact, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  const app = await openOwnJob({ contact });
  await app.user.press(screen.getByText(contact));
  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

it('shows an edit on the job page', async () => {
  const app = await openOwnJob();
  await chooseMenuAction(app, app.t('common.edit'));
  await fillField(app, app.t('jobs.fields.workplace'), 'Ga Namba');
  await pressButton(app, app.t('common.saveChanges'));
  expect(await screen.findByText('Osaka · Ga Namba')).toBeVisible();
});

it('takes a job that its author closed out of the open list', async () => {
  const app = await openOwnJob();
  await chooseMenuAction(app, app.t('jobs.vacancy.changeStatus.closed'));
  await screen.findByText(app.t('content.statuses.closed'));
  await pressButton(app, app.t('common.back'));
  expect(await screen.findByText(app.t('jobs.empty'))).toBeVisible();
});

it('opens a saved job from Saved', async () => {
  const app = await openOwnJob();
  await pressButton(app, app.t('content.save'));
  await screen.findByText(app.t('content.saved'));
  await app.restartApp();
  await openTab(app, 'Me');
  await pressButton(app, new RegExp(app.t('me.rows.Saved')));
  await pressButton(app, new RegExp(TITLE));
  expect(await screen.findByText(app.t('jobs.scamWarning'))).toBeVisible();
});
