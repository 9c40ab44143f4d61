import { defineFakeRoute, type FakeRoute } from '../fakeRoute';
import {
  fakeChapters,
  freeLookQuestion,
  hindiFreeLookQuestion,
  regulatorQuestion,
} from '../fixtures/questions';

/** The life exam has two questions, one of them also in Hindi. The other exams are empty. */
export function createQuestionRoutes(): FakeRoute[] {
  return [
    defineFakeRoute('get', '/questions', ({ query }) =>
      query.exam === 'life'
        ? {
            items: [
              query.language === 'hi'
                ? hindiFreeLookQuestion
                : freeLookQuestion,
              regulatorQuestion,
            ],
            nextPage: null,
            chapters: fakeChapters,
            languages: ['en' as const, 'hi' as const],
          }
        : {
            items: [],
            nextPage: null,
            chapters: [],
            languages: ['en' as const],
          },
    ),
  ];
}
