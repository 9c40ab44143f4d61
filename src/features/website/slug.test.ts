import fc from 'fast-check';
import { normalizeSlug, SLUG_PATTERN, suggestSlug } from './slug';

const PHONE_NUMBER = '+919876543210';

it.each([
  ['Priya Shah', 'priya-shah'],
  ["Dr. René D'Souza & Sons", 'dr-rene-dsouza-sons'],
  ['प्रिया शाह', 'priya-shah'],
  ['મહેન્દ્ર પટેલ', 'mahendra-patel'],
  ['आनंद कुमार', 'anand-kumar'],
  ['Om', 'om-3210'],
  ['பிரியா', 'agent-3210'],
  ['Venkatanarasimha Rajuvaripeta Reddy', 'venkatanarasimha-rajuvaripeta'],
])('suggests for %s the slug %s', (name, expected) => {
  expect(suggestSlug(name, PHONE_NUMBER)).toBe(expected);
});

it('suggests a valid slug for any name', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 100 }), name => {
      expect(suggestSlug(name, PHONE_NUMBER)).toMatch(SLUG_PATTERN);
    }),
    { seed: 1 },
  );
});

it('repairs the capitals and spaces of a typed slug', () => {
  expect(normalizeSlug(' Priya Shah २ ')).toBe('priya-shah-2');
});
