import {
  createAmountRule,
  createDecimalRule,
  createIntegerRule,
  createPhoneRule,
  createTextRule,
} from './validation';

it('limits text by graphemes rather than code units', () => {
  expect(createTextRule(2).isValidSync('प्रिय')).toBe(true);
});

it('names the limit of text that is too long', () => {
  expect(() => createTextRule(2).validateSync('abc')).toThrow(
    'Use at most 2 characters',
  );
});

it('yields a phone number in E.164 form', () => {
  expect(createPhoneRule().validateSync('098765 43210')).toBe('+919876543210');
});

it('yields rupees for an amount with a unit', () => {
  expect(createAmountRule().validateSync('1.5 lakh')).toBe(150000);
});

it('yields 0 for an empty amount that may be nothing', () => {
  expect(createAmountRule({ min: 0 }).validateSync('')).toBe(0);
});

it('requires an amount that must be positive', () => {
  expect(() => createAmountRule().validateSync('')).toThrow('Fill this in');
});

it('names the range of a number outside it', () => {
  expect(() =>
    createDecimalRule({ min: 0.1, max: 30 }).validateSync('45'),
  ).toThrow('Enter a value from 0.1 to 30');
});

it('rejects a fraction where a whole number is needed', () => {
  expect(() =>
    createIntegerRule({ min: 1, max: 40 }).validateSync('2.5'),
  ).toThrow('Enter a whole number');
});
