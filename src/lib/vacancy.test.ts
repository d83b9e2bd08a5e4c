import { findLastDayError, getVacancy } from './vacancy';

it.each([
  ['expiresAt', '2030-03-28T00:00:00+09:00', 'open', 3],
  ['expiresAt', '2030-03-31T23:59:59+09:00', 'open', 0],
  ['expiresAt', '2030-04-01T00:00:00+09:00', 'closed', -1],
  ['deadline', '2030-03-31T23:59:59+07:00', 'open', 0],
  ['deadline', '2030-04-01T00:00:00+07:00', 'closed', -1],
])('with %s on 31 March, at %s the status is %s', (field, time, status, daysLeft) => {
  const vacancy = getVacancy({ status: 'open', [field]: '2030-03-31' }, new Date(time));
  expect(vacancy).toMatchObject({ status, daysLeft });
});

it('refuses a past last day unless it is the stored one', () => {
  expect(findLastDayError('job', '2020-01-01', undefined)).toBe('date_passed');
  expect(findLastDayError('job', '2020-01-01', '2020-01-01')).toBeUndefined();
});
