import { buildTemplate } from '../../../dev/fake-server/fixtures/templates';
import { listUpcomingOccasions, selectPosterTemplate } from './occasions';

function buildOccasion(date: string) {
  return {
    id: date,
    occasionId: 'diwali',
    date,
    names: { en: 'Diwali', hi: 'दीपावली', gu: 'દિવાળી' },
  };
}

it('lists today’s and later occasions in order', () => {
  const occasions = ['2027-03-01', '2027-01-09', '2027-01-10'].map(
    buildOccasion,
  );

  expect(
    listUpcomingOccasions(occasions, '2027-01-10').map(({ date }) => date),
  ).toEqual(['2027-01-10', '2027-03-01']);
});

it('selects the square image in the requested language', () => {
  const expected = buildTemplate({ language: 'gu' });
  const others = [
    buildTemplate(),
    buildTemplate({ language: 'gu', height: 1920 }),
    buildTemplate({ language: 'gu', mediaType: 'video' }),
  ];

  expect(selectPosterTemplate([...others, expected], 'gu')).toBe(expected);
});

it('falls back to another language', () => {
  expect(selectPosterTemplate([buildTemplate()], 'gu')?.language).toBe('en');
});
