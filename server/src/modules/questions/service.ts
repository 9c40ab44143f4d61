import type { Database } from '../../database/connection.js';
import {
  listChapters,
  listQuestions,
  listTranslationLanguages,
} from './repository.js';
import type { QuestionPage, QuestionQuery } from './schemas.js';

export async function loadQuestionPage(
  database: Database,
  query: QuestionQuery,
): Promise<QuestionPage> {
  const [questions, chapters, translationLanguages] = await Promise.all([
    listQuestions(database, query),
    listChapters(database, query.exam),
    listTranslationLanguages(database, query.exam),
  ]);
  const usedChapterIds = new Set(questions.map(question => question.chapter));
  return {
    items: questions,
    nextPage: null,
    chapters: chapters.filter(chapter => usedChapterIds.has(chapter.id)),
    languages: ['en', ...translationLanguages],
  };
}
