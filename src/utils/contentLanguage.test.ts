import { selectByLanguage } from './contentLanguage';

const ENGLISH = { itemId: 'term', language: 'en' } as const;
const HINDI = { itemId: 'term', language: 'hi' } as const;

describe('selectByLanguage', () => {
  it('prefers the requested language', () => {
    expect(selectByLanguage([ENGLISH, HINDI], 'hi')).toEqual([HINDI]);
  });

  it('falls back to English', () => {
    expect(selectByLanguage([HINDI, ENGLISH], 'gu')).toEqual([ENGLISH]);
  });

  it('omits an item that exists only in a third language', () => {
    expect(selectByLanguage([HINDI], 'gu')).toEqual([]);
  });
});
