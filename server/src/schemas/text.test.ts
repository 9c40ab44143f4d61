import { expect, it } from 'vitest';

import { createTextSchema, truncateText } from './text.js';

it('counts graphemes, so 43 code units of Hindi fit a limit of 40', () => {
  expect(
    createTextSchema(40).safeParse('प्रिय आशा जी, दीपावली की हार्दिक शुभकामनाएँ')
      .success,
  ).toBe(true);
});

it.each([
  ['one grapheme too many', 'कि'.repeat(41)],
  ['a NUL character', 'a\0'],
  ['half a surrogate pair', 'a\uD83D'],
  ['one grapheme with unbounded combining marks', `a${'\u0301'.repeat(5000)}`],
])('refuses %s', (_description, text) => {
  expect(createTextSchema(40).safeParse(text).success).toBe(false);
});

it('truncates between graphemes', () => {
  expect(truncateText('किकीकुकू', 3)).toBe('किकी…');
});
