import { screen } from '@testing-library/react-native';
import { fillField, openTab, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createMember, createModerator } from '../support/server/accounts';
import { callApi } from '../support/server/callApi';
import { findEntryId } from '../support/server/words';
import { setUpDictionaryServer } from '../support/setUpServer';
import { pressText, renderWordPage } from './actions';

const server = setUpDictionaryServer();

const fetchEntry = async (word: string) =>
  callApi(server, `GET /dictionary/entries/${await findEntryId(server, word)}`);

async function createCorrection({ token }, word: string, meaning: string) {
  const route = `POST /dictionary/entries/${await findEntryId(server, word)}/corrections` as const;
  return callApi(server, route, { token, body: { senseNumber: 1, meaning } });
}

async function decideCorrection({ id }, decision: 'accept' | 'reject') {
  const { token } = await createModerator(server);
  const route = `POST /moderation/dictionary-corrections/${id}/decision` as const;
  await callApi(server, route, { token, body: { decision } });
}

async function renderCorrectionQueue() {
  const app = await renderApp({ ...server, session: await createModerator(server) });
  await openTab(app, 'Me');
  await pressButton(app, app.t('me.rows.Moderation'));
  await pressText(app, app.t('moderation.screens.Corrections'));
  return app;
}

it("publishes a member's correction once a moderator accepts it", async () => {
  const member = await renderWordPage(server, '膠着語', { session: await createMember(server) });
  await pressButton(member, member.t('dictionary.correction.suggest'));
  await fillField(member, member.t('dictionary.correction.meaning'), 'ngôn ngữ kiểu chắp dính');
  await pressButton(member, member.t('dictionary.correction.send'));
  await screen.findByText(member.t('dictionary.correction.sent'));
  await screen.unmountAsync();

  const app = await renderCorrectionQueue();
  await pressButton(app, app.t('dictionary.corrections.decisions.accept'));
  await screen.findByText(app.t('dictionary.corrections.empty'));

  expect((await fetchEntry('膠着語')).meaningsVi).toEqual(['ngôn ngữ kiểu chắp dính']);
});

it('lists a rejected correction as rejected, and keeps the meaning', async () => {
  const { meaningsVi } = await fetchEntry('社宅');
  await createCorrection(await createMember(server), '社宅', 'biệt thự của giám đốc');
  const app = await renderCorrectionQueue();

  await pressButton(app, app.t('dictionary.corrections.decisions.reject'));
  await screen.findByText(app.t('dictionary.corrections.empty'));
  await pressText(app, app.t('dictionary.corrections.statuses.rejected'));

  expect(await screen.findByText('biệt thự của giám đốc')).toBeVisible();
  expect((await fetchEntry('社宅')).meaningsVi).toEqual(meaningsVi);
});

it('removes a correction from the queue when another moderator has decided it', async () => {
  const correction = await createCorrection(await createMember(server), '社宅', 'nhà nghỉ');
  const app = await renderCorrectionQueue();
  await screen.findByText('nhà nghỉ');
  await decideCorrection(correction, 'reject');

  await pressButton(app, app.t('dictionary.corrections.decisions.accept'));

  expect(await screen.findByText(app.t('errorCodes.already_decided'))).toBeVisible();
  expect(await screen.findByText(app.t('dictionary.corrections.empty'))).toBeVisible();
});

it('opens the word from the notification of a rejected correction', async () => {
  const session = await createMember(server);
  await decideCorrection(await createCorrection(session, '社宅', 'khách sạn'), 'reject');
  const app = await renderApp({ ...server, session });

  await pressButton(app, new RegExp(app.t('me.rows.Notifications')));
  await pressText(app, app.t('notifications.events.correction_rejected', { title: '社宅' }));

  expect(await screen.findByRole('heading', { name: '社宅, しゃたく' })).toBeVisible();
});
