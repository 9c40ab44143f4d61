import fc from 'fast-check';
import { openBoldFont } from '../../../dev/glyph-widths/fontFiles';
import { createTextArbitrary } from '../../../test/support/arbitraryText';
import { detectScript } from '../../utils/text';
import { fitText } from './fitText';
import { measureText } from './measureText';

const bounds = { width: 900, maxHeight: 120, maxFontSize: 60 };

it.each([
  'WWWW Mmmm 98765 43210 · priya@example.com',
  'प्रिय आशा जी, दीपावली की हार्दिक शुभकामनाएँ',
  'श्रीमती दृष्टि द्विवेदी, राष्ट्रीय उद्घाटन',
  'પ્રિય આશાબેન',
  'શ્રીમતી દૃષ્ટિ જીજ્ઞેશભાઈ, હૃદયપૂર્વક શુભેચ્છાઓ',
])('never underestimates the shaped width of %s', text => {
  const font = openBoldFont(detectScript(text));

  expect(measureText(text, detectScript(text))).toBeGreaterThanOrEqual(
    font.layout(text).advanceWidth / font.unitsPerEm,
  );
});

it('keeps short text on one line at the largest size', () => {
  expect(fitText('Dear Asha', bounds)).toMatchObject({
    lines: ['Dear Asha'],
    fontSize: 60,
  });
});

it('keeps typed line breaks that fit', () => {
  expect(fitText('Dear\nAsha', bounds).lines).toEqual(['Dear', 'Asha']);
});

it('joins typed lines rather than making them illegible', () => {
  expect(fitText('a\n'.repeat(30), bounds).fontSize).toBeGreaterThan(30);
});

it('stays within its bounds for any text', () => {
  fc.assert(
    fc.property(createTextArbitrary(200), text => {
      const { width, height } = fitText(text, bounds);
      expect(width).toBeLessThanOrEqual(bounds.width);
      expect(height).toBeLessThanOrEqual(bounds.maxHeight);
    }),
    { seed: 1 },
  );
});

it('loses no character of any text', () => {
  fc.assert(
    fc.property(createTextArbitrary(200), text => {
      expect(fitText(text, bounds).lines.join('').replace(/\s/g, '')).toBe(
        text.replace(/\s/g, ''),
      );
    }),
    { seed: 1 },
  );
});
