import { screen, within } from '@testing-library/react-native';
import { applyFilters, openList } from '../jobs/vacancyInteractions';
import { pressButton } from '../support/interactions';
import { createMember } from '../support/server/accounts';
import { createJob } from '../support/server/vacancies';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();
const DAY_MS = 86_400_000;

it('labels a job that expired yesterday as closed, and leaves it out of the open filter', async () => {
  const author = await createMember(server);
  const yesterday = new Date(Date.now() - DAY_MS).toLocaleDateString('sv', {
    timeZone: 'Asia/Tokyo',
  });
  await createJob(server, author, { title: 'Việc đã hết hạn', expiresAt: yesterday });
  await createJob(server, author, { title: 'Việc còn tuyển' });

  const app = await openList(server, 'Jobs');
  await screen.findByText('Việc còn tuyển');
  expect(screen.queryByText('Việc đã hết hạn')).toBeNull();

  await applyFilters(app, () => pressButton(app, app.t('jobs.vacancy.statusFilters.any')));
  const row = await screen.findByRole('button', { name: /Việc đã hết hạn/ });
  expect(within(row).getByText(app.t('content.statuses.closed'))).toBeVisible();

  await app.user.press(row);
  expect(await screen.findByText('Phiên dịch và dịch hợp đồng.')).toBeVisible();
  expect(screen.getByText(app.t('content.statuses.closed'))).toBeVisible();
});
