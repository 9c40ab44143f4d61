import type { Dependencies } from '../../dependencies.js';
import { defineRoute, type Route } from '../../http/route.js';
import { loadQuestionPage } from './repository.js';
import { questionPageSchema, questionQuerySchema } from './schemas.js';

export function createQuestionsRoutes(dependencies: Dependencies): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/questions',
      operationId: 'listQuestions',
      summary: 'List all questions and chapters of one exam, on one page',
      auth: 'none',
      query: questionQuerySchema,
      response: questionPageSchema,
      handler: ({ query }) => loadQuestionPage(dependencies, query),
    }),
  ];
}
