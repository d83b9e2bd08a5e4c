import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { fillField, openTab, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createModerator } from '../support/server/accounts';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer({ samples: true });

async function openVideo(session?) {
  const app = await renderApp({ serverUrl: server.serverUrl, session });
  await openTab(app, 'Learn');
  await pressButton(app, /Tự giới thiệu/);
  return { app, player: await screen.findByTestId('video-web-view') };
}

async function openEditForm() {
  const { app } = await openVideo(await createModerator(server));
  await pressButton(app, app.t('common.more'));
  await pressButton(app, app.t('common.edit'));
  await screen.findByLabelText(app.t('videos.fields.url'));
  return app;
}

it('keeps navigation inside the player', async () => {
  const { player } = await openVideo();
  const { url, isNavigationAllowed } = player.props;
  expect(isNavigationAllowed(url)).toBe(true);
  expect(isNavigationAllowed('https://www.youtube.com/watch?v=HasuSample0')).toBe(false);
});

it('offers to open the video outside when the player fails', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  const { app, player } = await openVideo();
  fireEvent(player, 'error');
  await app.user.press(await screen.findByText(app.t('videos.openOutside')));
  expect(openUrl).toHaveBeenCalledWith('https://www.youtube.com/watch?v=HasuSample0');
});

it('removes the player while another screen covers it', async () => {
  await openEditForm();
  expect(
    screen.queryByTestId('video-web-view', { includeHiddenElements: true }),
  ).not.toBeOnTheScreen();
});

it('explains a link that is not a video', async () => {
  const app = await openEditForm();
  await fillField(app, app.t('videos.fields.url'), 'https://www.youtube.com/@hasu');
  await pressButton(app, app.t('common.saveChanges'));
  expect(await screen.findByText(app.t('errorCodes.not_a_video_link'))).toBeVisible();
});
