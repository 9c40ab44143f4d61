import type { Database } from '../../database/connection.js';
import type { Language } from '../../schemas/common.js';
import type { Chapter, Exam, Question, QuestionQuery } from './schemas.js';

/** The tables' constraints cover every rule of `Question`, so rows need no further validation. */
export function listQuestions(
  database: Database,
  { exam, language }: QuestionQuery,
): Promise<Question[]> {
  return database
    .selectFrom('questions as question')
    .leftJoin('questionTranslations as translation', join =>
      join
        .onRef('translation.questionId', '=', 'question.id')
        .on('translation.language', '=', language)
        .on('translation.isOutdated', '=', false),
    )
    .select(builder => [
      'question.id',
      'question.exam',
      'question.chapter',
      builder.fn
        .coalesce('translation.language', builder.val('en' as const))
        .as('language'),
      builder.fn.coalesce('translation.text', 'question.text').as('text'),
      builder.fn
        .coalesce('translation.options', 'question.options')
        .as('options'),
      'question.answer',
      builder.fn
        .coalesce('translation.explanation', 'question.explanation')
        .as('explanation'),
    ])
    .where('question.exam', '=', exam)
    .where('question.isHidden', '=', false)
    .orderBy('question.id')
    .execute();
}

export async function listChapters(
  database: Database,
  exam: Exam,
): Promise<Chapter[]> {
  const rows = await database
    .selectFrom('examChapters')
    .select(['id', 'titleEn', 'titleHi', 'titleGu'])
    .where('exam', '=', exam)
    .orderBy('sortOrder')
    .orderBy('id')
    .execute();
  return rows.map(({ id, titleEn, titleHi, titleGu }) => ({
    id,
    titles: { en: titleEn, hi: titleHi ?? titleEn, gu: titleGu ?? titleEn },
  }));
}

export async function listTranslationLanguages(
  database: Database,
  exam: Exam,
): Promise<Language[]> {
  const rows = await database
    .selectFrom('questionTranslations')
    .innerJoin('questions', 'questions.id', 'questionId')
    .select('language')
    .distinct()
    .where('exam', '=', exam)
    .where('isHidden', '=', false)
    .where('isOutdated', '=', false)
    .orderBy('language')
    .execute();
  return rows.map(row => row.language);
}
