import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer({ samples: true });

const getViewerImage = () => screen.UNSAFE_getByProps({ resizeMode: 'contain' });

it('requests an image again after it has failed to load', async () => {
  const app = await renderApp({ serverUrl: server.serverUrl });
  await pressButton(app, /Mùa đông đầu tiên/);
  await pressButton(app, app.t('news.fields.cover'));
  const { source } = getViewerImage().props;

  fireEvent(getViewerImage(), 'error');
  expect(screen.getByText(app.t('common.loadFailed'))).toBeVisible();
  await pressButton(app, app.t('common.retry'));

  expect(getViewerImage().props.source).toEqual(source);
});
