import fc from 'fast-check';
import { createTextArbitrary } from '../../../test/support/arbitraryText';
import { fitText } from './fitText';

const bounds = { width: 900, maxHeight: 120, maxFontSize: 60 };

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
