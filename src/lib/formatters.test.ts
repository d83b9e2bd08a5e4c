import { createFormatters } from './formatters';

const vi = createFormatters('vi');
const ja = createFormatters('ja');
const now = new Date(2027, 0, 10, 12, 0);
const subtractMinutes = (minutes) => new Date(now.getTime() - minutes * 60_000).toISOString();

it('formats đồng with Vietnamese separators', () =>
  expect(vi.formatDong(26120.5)).toBe('26.120,5\u00a0₫'));

it('formats yen in Japanese', () => expect(ja.formatYen(1200)).toBe('1,200円'));

it('formats a calendar date as that day', () =>
  expect(vi.formatDate('2027-01-05')).toBe('05/01/2027'));

it('describes a recent time by its distance', () =>
  expect(vi.formatRelativeTime(subtractMinutes(12), now)).toBe('12 phút trước'));

it('describes a time ahead of the phone clock as just now', () =>
  expect(ja.formatRelativeTime(subtractMinutes(-3), now)).toBe('たった今'));

it('shows the date of a time older than a week', () =>
  expect(ja.formatRelativeTime(subtractMinutes(9 * 24 * 60), now)).toBe('2027年1月1日'));
