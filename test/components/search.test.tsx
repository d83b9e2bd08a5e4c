import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

async function searchJobs(text) {
  const app = await renderApp(server);
  await pressButton(app, app.t('jobs.title'));
  await fillField(app, app.t('jobs.search'), text);
  await screen.findByText(app.t('common.noMatch'));
  return app;
}

it('keeps the typed spaces after it has searched for the trimmed text', async () => {
  const app = await searchJobs('phụ bếp ');
  expect(screen.getByLabelText(app.t('jobs.search'))).toHaveDisplayValue(/^phụ bếp $/, {
    normalizer: (text) => text,
  });
});

it('empties the field when the filters are cleared', async () => {
  const app = await searchJobs('phụ bếp');
  await pressButton(app, app.t('common.clearFilters'));

  expect(await screen.findByText(app.t('jobs.empty'))).toBeVisible();
  expect(screen.getByLabelText(app.t('jobs.search'))).toHaveDisplayValue('');
});
