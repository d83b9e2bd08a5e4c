import { screen } from '@testing-library/react-native';
import { postClassified } from '../market/marketInteractions';
import { fillField } from '../support/interactions';
import { runSql } from '../support/server/runSql';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

it('refuses a classified without a price, with an error that either price resolves', async () => {
  const app = await postClassified(server, {});
  expect(await screen.findByText(app.t('errorCodes.price_required'))).toBeVisible();
  expect(await runSql(server, 'SELECT id FROM listings')).toEqual([]);

  await fillField(app, app.t('market.fields.priceVnd'), '500.000');
  expect(screen.queryByText(app.t('errorCodes.price_required'))).toBeNull();
});
