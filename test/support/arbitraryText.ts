import fc from 'fast-check';

const graphemes = [
  'W',
  'i',
  'a',
  '8',
  ' ',
  ' ',
  '\n',
  '🙏',
  'प्रि',
  'औ',
  'क्ष',
  'मा',
  'શ્રી',
  'ઔ',
  'બે',
];

/** Up to `maxLength` graphemes of the three scripts, emoji, spaces and line breaks. */
export function createTextArbitrary(maxLength: number): fc.Arbitrary<string> {
  return fc.string({
    unit: fc.constantFrom(...graphemes),
    maxLength,
    size: 'max',
  });
}
