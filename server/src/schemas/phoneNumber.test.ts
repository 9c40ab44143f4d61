import fc from 'fast-check';
import { expect, it } from 'vitest';

import { normalizePhoneNumber } from './phoneNumber.js';

it.each([
  ['9160912345', '+919160912345'],
  ['919160912345', '+919160912345'],
  ['09876543210', '+919876543210'],
  ['+91 098765-43210', '+919876543210'],
  ['૯૮૭૬૫૪૩૨૧૦', '+919876543210'],
  ['९८७६५४३२१०', '+919876543210'],
  ['\u202A+91 98765 43210\u202C', '+919876543210'],
  ['+971 50 123 4567', '+971501234567'],
  ['12345', null],
  ['+9198765', null],
  ['98765432101', null],
  ['call 9876543210', null],
])('normalises %j to %j', (text, expected) => {
  expect(normalizePhoneNumber(text)).toBe(expected);
});

it('leaves its own output unchanged', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\+?[0-9 ]{9,15}$/), text => {
      const phoneNumber = normalizePhoneNumber(text);
      expect(phoneNumber && normalizePhoneNumber(phoneNumber)).toBe(
        phoneNumber,
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});
