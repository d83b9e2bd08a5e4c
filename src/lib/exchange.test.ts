import { convertDongToYen, convertYenToDong, isQuoteOutdated, parsePrice } from './exchange';

it('rounds half a đồng up where floating point rounds it down', () => {
  expect(Math.round(50 * 160.17)).toBe(8008);
  expect(convertYenToDong(50, 160.17)).toBe(8009);
});

it('converts đồng to the nearest yen', () => {
  expect(convertDongToYen(10_000_000, 176.9)).toBe(56_529);
});

it('marks a quote as outdated only after 6 hours', () => {
  const quote = { at: '2027-01-10T00:00:00.000Z' };
  expect(isQuoteOutdated(quote, new Date('2027-01-10T06:00:00Z'))).toBe(false);
  expect(isQuoteOutdated(quote, new Date('2027-01-10T06:00:01Z'))).toBe(true);
});

it.each([
  ['168,42', 168.42],
  ['１６８．４２', 168.42],
  ['25.520', 25_520],
  ['25.520,50', 25_520.5],
  ['25,520.50', 25_520.5],
  ['170.000.000', 170_000_000],
  ['25.520.5', NaN],
  ['abc', NaN],
  [' ', null],
])('reads the typed price %j as %p', (text, expected) => {
  expect(parsePrice(text)).toBe(expected);
});
