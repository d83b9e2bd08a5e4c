import { screen } from '@testing-library/react-native';
import { openTab, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createMember, createModerator } from '../support/server/accounts';
import { callApi } from '../support/server/callApi';
import { createListing } from '../support/server/market';
import { createJob, createOrder } from '../support/server/vacancies';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

async function openLibrary(session, row) {
  const app = await renderApp({ serverUrl: server.serverUrl, session });
  await openTab(app, 'Me');
  await pressButton(app, new RegExp(app.t(`me.rows.${row}`)));
  return app;
}

it.each(['MyPosts', 'Saved'])('lists a job, an order and a listing in %s', async (row) => {
  const session = await createModerator(server);
  const job = await createJob(server, session);
  const order = await createOrder(server, session);
  const listing = await createListing(server, session);
  for (const [targetType, { id }] of Object.entries({ job, order, listing })) {
    await callApi(server, `PUT /me/saved/${targetType}/${id}`, session);
  }

  await openLibrary(session, row);

  for (const title of [job.title, order.field, listing.title]) {
    expect(await screen.findByText(title)).toBeVisible();
  }
});

it("shows a deleted account's saved job as closed, without its contact", async () => {
  const author = await createMember(server);
  const reader = await createMember(server);
  const job = await createJob(server, author);
  await callApi(server, `PUT /me/saved/job/${job.id}`, reader);
  await callApi(server, 'DELETE /me', author);

  const app = await openLibrary(reader, 'Saved');
  await pressButton(app, new RegExp(job.title));

  expect(await screen.findByRole('link', { name: app.t('content.deletedUser') })).toBeVisible();
  expect(screen.getByText(app.t('content.statuses.closed'))).toBeVisible();
  expect(screen.queryByText(job.contact)).not.toBeOnTheScreen();
});
