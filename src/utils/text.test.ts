import { countGraphemes, detectScript, getInitials } from './text';

it('counts a conjunct with its vowel sign as one grapheme', () => {
  expect(countGraphemes('प्रिय')).toBe(2);
});

it('counts a 43-code-unit Hindi heading as within 40 graphemes', () => {
  expect(
    countGraphemes('प्रिय आशा जी, दीपावली की हार्दिक शुभकामनाएँ'),
  ).toBeLessThanOrEqual(40);
});

it.each([
  ['Asha', 'latin'],
  ['Dear आशा', 'devanagari'],
  ['શુભેચ્છા।', 'gujarati'],
])('detects the script of %s as %s', (text, expected) => {
  expect(detectScript(text)).toBe(expected);
});

it.each([
  ['meera r shah', 'MS'],
  ['Meera', 'M'],
  ['प्रिया शाह', 'प्रि'],
  ['  ', ''],
])('takes the initials of %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
