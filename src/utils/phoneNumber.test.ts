import fc from 'fast-check';
import {
  formatPhoneNumber,
  isIndianMobileNumber,
  normalizePhoneNumber,
} from './phoneNumber';

describe('normalizePhoneNumber', () => {
  it.each(['9160912345', '919160912345'])(
    'keeps a leading 91 of the national number in %s',
    text => {
      expect(normalizePhoneNumber(text)).toBe('+919160912345');
    },
  );

  it.each([
    '09876543210',
    '+91 098765-43210',
    '0091 98765 43210',
    '(98765) 43210',
    '૯૮૭૬૫૪૩૨૧૦',
    '९८७६५४३२१०',
    '\u202A+91\u00A098765 43210\u202C',
  ])('reads %s', text => {
    expect(normalizePhoneNumber(text)).toBe('+919876543210');
  });

  it('accepts an explicit foreign number', () => {
    expect(normalizePhoneNumber('+971 50 123 4567')).toBe('+971501234567');
  });

  it.each([
    '',
    '12345',
    '98765432101',
    '+9198765432',
    '9.87654E+09',
    '98765abcde',
    '+1 23',
  ])('rejects %j', text => {
    expect(normalizePhoneNumber(text)).toBeNull();
  });

  it('reads back every number that it formats', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1e9, max: 1e10 - 1 }), nationalNumber => {
        const e164Number = `+91${nationalNumber}`;
        expect(normalizePhoneNumber(formatPhoneNumber(e164Number))).toBe(
          e164Number,
        );
      }),
      { seed: 1 },
    );
  });
});

it('does not take a landline for a mobile number', () => {
  expect(isIndianMobileNumber('+912612345678')).toBe(false);
});
