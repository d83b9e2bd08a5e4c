import fc from 'fast-check';
import { countCharacters, findFieldError, parseAmount } from './fieldValidation';

describe('parseAmount', () => {
  it.each(['1500000', '1.500.000', '1,500,000', '1 500 000', '１，５００，０００', ' 1500000 '])(
    'reads %s as 1500000',
    (text) => expect(parseAmount(text)).toBe(1_500_000),
  );

  it.each(['1.5', '1,50', '1.500,000', '-5', '15k'])('rejects %s', (text) =>
    expect(parseAmount(text)).toBeNaN(),
  );

  it('reads blank text as no amount', () => expect(parseAmount('  ')).toBeNull());

  it('reads back any amount in Vietnamese or Japanese notation', () => {
    fc.assert(
      fc.property(fc.maxSafeNat(), fc.constantFrom('vi', 'ja'), (amount, locale) => {
        expect(parseAmount(amount.toLocaleString(locale))).toBe(amount);
      }),
      { seed: 1 },
    );
  });
});

describe('countCharacters', () => {
  it('counts a decomposed Vietnamese letter once', () =>
    expect(countCharacters('Việt'.normalize('NFD'))).toBe(4));

  it('counts a kanji outside the basic plane once', () => expect(countCharacters('𠮷')).toBe(1));
});

describe('findFieldError', () => {
  it('requires more than spaces', () =>
    expect(findFieldError('  ', { isRequired: true })).toBe('required'));

  it('accepts a blank optional amount', () =>
    expect(findFieldError('', { minimum: 1 })).toBeUndefined());

  it('compares an amount by value', () =>
    expect(findFieldError('1.001', { maximum: 1000 })).toBe('too_large'));
});
