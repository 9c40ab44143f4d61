import fc from 'fast-check';
import {
  formatAmountInWords,
  formatExactRupees,
  formatRupees,
  formatRupeesInWords,
  parseAmount,
} from './money';

describe('parseAmount', () => {
  it.each([
    ['1,00,000', 100000],
    ['100,000', 100000],
    ['₹ 1 lakh', 100000],
    ['1.1L', 110000],
    ['1.5 cr', 15000000],
    ['१०००००', 100000],
    ['2 करोड़', 20000000],
    ['૫ લાખ', 500000],
    ['Rs. 500/-', 500],
    ['50k', 50000],
    ['1234.50', 1234.5],
  ])('reads %s as %d', (text, expected) => {
    expect(parseAmount(text)).toBe(expected);
  });

  it.each(['', '1.2.3', '12abc', '1,5', '-5', '1e5', 'lakh'])(
    'rejects %j',
    text => {
      expect(parseAmount(text)).toBeNull();
    },
  );

  it('reads back every stored amount that is formatted', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 1e12 }), paise => {
        expect(parseAmount(formatExactRupees(paise / 100))).toBe(paise / 100);
      }),
      { seed: 1 },
    );
  });
});

describe('formatRupees', () => {
  it.each([
    [12345678, '₹1,23,45,678'],
    [999, '₹999'],
    [10379.18, '₹10,379'],
    [-1500, '-₹1,500'],
    [-0.2, '₹0'],
    [1e21, '₹1,00,00,00,00,00,00,00,00,00,000'],
  ])('formats %d as %s', (amount, expected) => {
    expect(formatRupees(amount)).toBe(expected);
  });
});

it('shows both digits of the paise in an exact amount', () => {
  expect(formatExactRupees(18400.5)).toBe('₹18,400.50');
});

describe('formatAmountInWords', () => {
  it.each([
    [12345678, '1.23 crore'],
    [5045760, '50.46 lakh'],
    [9999999, '1 crore'],
    [12500, '12.5 thousand'],
    [500, '500'],
  ])('formats %d as %s', (amount, expected) => {
    expect(formatAmountInWords(amount)).toBe(expected);
  });

  it('names the unit in the given language', () => {
    expect(formatRupeesInWords(250000, 'gu')).toBe('₹2.5 લાખ');
  });
});
