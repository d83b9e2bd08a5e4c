import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseDate, parseTimestamp } from '../src/csv/parseDate.js';
import { parseDecimal } from '../src/csv/parseDecimal.js';

test.each(['en', 'vi', 'de-CH'])('reads any amount with 2 decimals as %s writes it', (locale) => {
  const numberFormat = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 });
  const property = fc.property(fc.integer({ min: 1 }), (hundredths) => {
    expect(parseDecimal(numberFormat.format(hundredths / 100))).toBe(hundredths / 100);
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  ['170.000.000', 170_000_000],
  ['170,000,000', 170_000_000],
  ['25 520,5', 25_520.5],
  ['0.125', 0.125],
  ['1234,567', 1234.567],
  ['−2,5', -2.5],
])('reads the number %s', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['25.520', '25,520'])('refuses %s as ambiguous', (text) => {
  expect(() => parseDecimal(text)).toThrow('ambiguous_number');
});

test('reads an ambiguous number with the given decimal separator', () => {
  expect([parseDecimal('25.520', 'comma'), parseDecimal('25.520', 'point')]).toEqual([
    25_520, 25.52,
  ]);
});

test.each(['1.7E+08', '25,52,0', '1.000,000.5', '12abc', '-'])('refuses the number %s', (text) => {
  expect(() => parseDecimal(text)).toThrow('invalid_number');
});

test.each(['2027/1/25', '25/01/2027', '1/25/2027', '2027年1月25日', '2027-01-25 00:00:00'])(
  'reads the date %s',
  (text) => {
    expect(parseDate(text)).toBe('2027-01-25');
  },
);

test('needs the order of a date whose day and month could be swapped', () => {
  expect(() => parseDate('01/02/2027')).toThrow('ambiguous_date');
  expect(parseDate('01/02/2027', 'dmy')).toBe('2027-02-01');
});

test.each([
  '2027-01-25T02:00:00Z',
  '2027-01-25 09:00+07:00',
  '2027-01-25 09:00:00+07',
  '2027/01/25 11:00 JST',
  '25/01/2027 9:00 GMT+7',
  '1/24/2027 9:00:00 PM -0500',
])('reads the time %s', (text) => {
  expect(parseTimestamp(text)).toBe('2027-01-25T02:00:00.000Z');
});

test.each([
  ['2027-01-25 09:00', 'missing_time_zone'],
  ['2027-01-25', 'invalid_time'],
  ['2027-01-25 25:00Z', 'invalid_time'],
  ['2027-02-30 09:00Z', 'invalid_date'],
])('refuses the time %s with %s', (text, code) => {
  expect(() => parseTimestamp(text)).toThrow(code);
});
