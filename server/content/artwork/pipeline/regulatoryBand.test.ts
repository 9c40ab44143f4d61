import { describe, expect, it } from 'vitest';
import { getRegulatoryLines } from './regulatoryBand.js';
import { LANGUAGES } from './types.js';

describe('getRegulatoryLines', () => {
  it.each(LANGUAGES)(
    'gives the prescribed fund warning unaltered in %s',
    language => {
      expect(getRegulatoryLines({ category: 'fund' }, language)).toContain(
        'Mutual Fund investments are subject to market risks, read all scheme related documents carefully.',
      );
    },
  );

  it('puts the translated fund warning first', () => {
    expect(getRegulatoryLines({ category: 'fund' }, 'gu')[0]).toMatch(
      /^મ્યુચ્યુઅલ ફંડ/,
    );
  });

  it('starts a plan with its UIN and notes', () => {
    const [firstLine] = getRegulatoryLines(
      { category: 'plan', planUin: '512N279V03', notes: ['bonus'] },
      'en',
    );

    expect(firstLine).toBe('UIN: 512N279V03. Bonuses are not guaranteed.');
  });
});
