import { resolvePlans } from './websiteForm';

const plans = [
  { id: 'term', itemId: 'term', language: 'en' as const },
  { id: 'term-hi', itemId: 'term', language: 'hi' as const },
  { id: 'child', itemId: 'child', language: 'en' as const },
];

it.each([
  ['hi', ['child', 'term'], ['child', 'term-hi']],
  ['gu', ['term-hi'], ['term']],
  ['en', ['withdrawn', 'term'], ['term']],
] as const)(
  'resolves for %s the plans %j to %j',
  (language, planIds, expectedIds) => {
    expect(
      resolvePlans([...planIds], plans, language).map(plan => plan.id),
    ).toEqual(expectedIds);
  },
);
