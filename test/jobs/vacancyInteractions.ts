import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

/** Starts the app and opens the Home tile `Jobs` or `Orders`. */
export async function openList(server, tile, session) {
  const app = await renderApp({ serverUrl: server.serverUrl, session });
  await pressButton(app, app.t(`home.tiles.${tile}`));
  return app;
}

export async function choosePrefecture(app, name) {
  await pressButton(app, app.t('jobs.vacancy.prefecture'));
  await pressButton(app, new RegExp(`^${name}`));
}

export async function chooseDate(app, label, date) {
  await pressButton(app, label);
  fireEvent(await screen.findByTestId('date-picker'), 'select', date);
}

/** Opens the filter sheet, runs `setFilters` and applies the result. */
export async function applyFilters(app, setFilters) {
  await pressButton(app, new RegExp(`^${app.t('common.filters')}`));
  await setFilters();
  await pressButton(app, app.t('common.search'));
}
