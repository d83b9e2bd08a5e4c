import { screen } from '@testing-library/react-native';
import { openList } from '../jobs/vacancyInteractions';
import { fillField, pressButton } from '../support/interactions';
import { createMember } from '../support/server/accounts';
import { callApi } from '../support/server/callApi';
import { LISTING_TITLE } from '../support/server/market';

/** The forms start with this member's city. */
export async function createMemberInOsaka(server) {
  const { token } = await createMember(server);
  return { token, user: await callApi(server, 'PUT /me', { token, body: { cityId: 'jp-osaka' } }) };
}

export async function openListing(server, session) {
  const app = await openList(server, 'Market', session);
  await pressButton(app, new RegExp(LISTING_TITLE));
  await screen.findByText(app.t('market.seller'));
  return app;
}

export async function openShopsTab(server, session) {
  const app = await openList(server, 'Market', session);
  await app.user.press(await screen.findByRole('tab', { name: app.t('market.kinds.item') }));
  return app;
}

/** Fills in and submits the open listing form. */
export async function submitListing(app, texts) {
  for (const [name, text] of Object.entries({ title: LISTING_TITLE, ...texts })) {
    await fillField(app, app.t(`market.fields.${name}`), text);
  }
  await pressButton(app, app.t('market.publish'));
}

export async function postClassified(server, texts) {
  const app = await openList(server, 'Market', await createMemberInOsaka(server));
  await pressButton(app, app.t('market.newListing.classified'));
  await submitListing(app, texts);
  return app;
}
