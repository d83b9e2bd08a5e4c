import { screen, waitFor } from '@testing-library/react-native';
import { lookUpQuery, openDictionary, typeQuery } from '../dictionary/actions';
import { renderApp } from '../support/renderApp';
import { setUpDictionaryServer } from '../support/setUpServer';

const server = setUpDictionaryServer();

it.each(['setOnline', 'setServerReachable'])(
  'lists the recent lookups after a restart without a connection, then recovers (%s)',
  async (switchName) => {
    const app = await renderApp(server);
    await openDictionary(app);
    await lookUpQuery(app, '勉強');
    await lookUpQuery(app, '病院');

    app[switchName](false);
    await app.restartApp();
    await openDictionary(app);
    expect(await screen.findByText(app.t('common.noConnection'))).toBeVisible();
    expect(screen.getByText('べんきょう')).toBeVisible();
    expect(screen.getByText('びょういん')).toBeVisible();

    await typeQuery(app, '電車');
    await screen.findByText(app.t('dictionary.noOfflineMatch'));
    expect(await screen.findByText('びょういん')).toBeVisible();

    app[switchName](true);
    expect(await screen.findByText('でんしゃ', {}, { timeout: 30_000 })).toBeVisible();
    await waitFor(() =>
      expect(screen.queryByText(app.t('common.noConnection'))).not.toBeOnTheScreen(),
    );
  },
);
