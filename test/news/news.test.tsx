import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { fillField, openTab, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createModerator } from '../support/server/accounts';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer({ samples: true });

async function writeArticle() {
  const app = await renderApp({
    serverUrl: server.serverUrl,
    session: await createModerator(server),
  });
  await openTab(app, 'Me');
  await pressButton(app, app.t('me.rows.Moderation'));
  await pressButton(app, app.t('moderation.screens.ArticleForm'));
  await fillField(app, app.t('news.fields.title'), 'Lịch đổ rác dịp Tết');
  await fillField(app, app.t('news.fields.body'), '# Rác cháy được\nThu vào thứ Hai.');
  return app;
}

it('shares a link that opens the article without the app', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const app = await renderApp({ serverUrl: server.serverUrl });
  await pressButton(app, /Nấu phở/);
  await pressButton(app, app.t('common.share'));
  const link = share.mock.calls[0][0].message.split('\n').at(-1);
  expect(await (await fetch(link)).text()).toContain('<h2>Nước dùng</h2>');
});

it('filters the list by category', async () => {
  const app = await renderApp({ serverUrl: server.serverUrl });
  await pressButton(app, app.t('common.seeAll'));
  await pressButton(app, app.t('news.categories.food'));
  await screen.findByText(/Nấu phở/);
  expect(screen.queryByText(/Mùa đông đầu tiên/)).not.toBeOnTheScreen();
});

it('previews the headings of a draft', async () => {
  const app = await writeArticle();
  await pressButton(app, app.t('news.preview'));
  expect(await screen.findByRole('heading', { name: 'Rác cháy được' })).toBeVisible();
});

it('opens an article after publishing it', async () => {
  const app = await writeArticle();
  await pressButton(app, app.t('news.publish'));
  expect(await screen.findByRole('heading', { name: 'Lịch đổ rác dịp Tết' })).toBeVisible();
});
