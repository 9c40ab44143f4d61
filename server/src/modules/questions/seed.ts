import type { Database } from '../../database/connection.js';
import type { Seeder } from '../../seed/types.js';
import { EXAMS } from './schemas.js';
import { loadStarterChapters, type StarterChapter } from './starterContent.js';

const TRANSLATION_LANGUAGES = ['hi', 'gu'] as const;

/** Inserts each question once in the life of the database, so that an editor's edits and deletions survive. */
async function seedChapter(
  database: Database,
  { exam, id, sortOrder, titles, questions }: StarterChapter,
): Promise<void> {
  const unseededRows = await database
    .insertInto('seededQuestions')
    .values(questions.map(question => ({ questionId: question.id })))
    .onConflict(conflict => conflict.doNothing())
    .returning('questionId')
    .execute();
  const unseededIds = new Set(unseededRows.map(row => row.questionId));
  const newQuestions = questions.filter(question =>
    unseededIds.has(question.id),
  );
  if (newQuestions.length === 0) {
    return;
  }

  await database
    .insertInto('examChapters')
    .values({
      exam,
      id,
      sortOrder,
      titleEn: titles.en,
      titleHi: titles.hi,
      titleGu: titles.gu,
    })
    .onConflict(conflict => conflict.doNothing())
    .execute();

  // An editor may have used a starter question's id first; that row must not get its translations.
  const insertedRows = await database
    .insertInto('questions')
    .values(
      newQuestions.map(question => ({
        id: question.id,
        exam,
        chapter: id,
        answer: question.answer,
        ...question.en,
      })),
    )
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .execute();
  const insertedIds = new Set(insertedRows.map(row => row.id));
  const translations = newQuestions
    .filter(question => insertedIds.has(question.id))
    .flatMap(question =>
      TRANSLATION_LANGUAGES.flatMap(language => {
        const wording = question[language];
        return wording
          ? [{ questionId: question.id, language, ...wording }]
          : [];
      }),
    );
  if (translations.length > 0) {
    await database
      .insertInto('questionTranslations')
      .values(translations)
      .execute();
  }
}

export const seedQuestions: Seeder = async ({ database }) => {
  const chapters = (await Promise.all(EXAMS.map(loadStarterChapters))).flat();
  await database.transaction().execute(async transaction => {
    for (const chapter of chapters) {
      await seedChapter(transaction, chapter);
    }
  });
};
