import BottomSheet from '@gorhom/bottom-sheet';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { openTab, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

/** Returns the input of the sign-in sheet. */
async function openSignInSheet() {
  const app = await renderApp({ serverUrl: server.serverUrl });
  await openTab(app, 'Me');
  await pressButton(app, app.t('common.signIn'));
  return screen.findByLabelText(app.t('account.signIn.email'));
}

test('a sheet is dismissed as soon as its closing animation starts', async () => {
  await openSignInSheet();

  fireEvent(screen.UNSAFE_getByType(BottomSheet.type), 'animate', 0, -1);

  expect(screen.getAllByRole('tab')).toHaveLength(5);
});

test("a screen reader's escape gesture dismisses a sheet", async () => {
  const input = await openSignInSheet();
  expect(screen.queryAllByRole('tab')).toHaveLength(0);

  fireEvent(input, 'accessibilityEscape');

  expect(screen.getAllByRole('tab')).toHaveLength(5);
});

test('the newest back handler dismisses the sheet and keeps the screen', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openSignInSheet();
  const handleBackPress = addEventListener.mock.lastCall[1];

  act(() => expect(handleBackPress()).toBe(true));

  expect(screen.getAllByRole('tab')).toHaveLength(5);
});
