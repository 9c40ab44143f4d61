import { sql } from 'kysely';

import { executeRead } from '../../database/executeRead.js';
import type { Dependencies } from '../../dependencies.js';
import { JsonText, type JsonBody } from '../../http/jsonText.js';
import type { Language } from '../../schemas/common.js';
import type {
  Chapter,
  Question,
  QuestionPage,
  QuestionQuery,
} from './schemas.js';

interface ExamRow {
  /** Passing Base64 on is several times as fast as decoding and encoding text that is not ASCII. */
  questionsBase64: string;
  chapters: Chapter[];
  translationLanguages: Language[];
}

/** The tables' constraints cover every rule of `Question`, so rows need no further validation. */
export async function loadQuestionPage(
  dependencies: Dependencies,
  { exam, language }: QuestionQuery,
): Promise<JsonBody<QuestionPage>> {
  const query = sql<ExamRow>`
    with question as (select * from questions where exam = ${exam} and not is_hidden)
    select
      encode(convert_to(to_json(array(
        select item from (
          select question.id, exam, chapter, coalesce(translation.language, 'en') as language,
            coalesce(translation.text, question.text) as text,
            coalesce(translation.options, question.options) as options, answer,
            coalesce(translation.explanation, question.explanation) as explanation
          from question left join question_translations as translation
            on question_id = question.id and translation.language = ${language} and not is_outdated
        ) as item order by id
      ))::text, 'UTF8'), 'base64') as "questionsBase64",
      to_json(array(
        select json_build_object('id', id, 'titles', json_build_object(
          'en', title_en, 'hi', coalesce(title_hi, title_en), 'gu', coalesce(title_gu, title_en)
        ))
        from exam_chapters where exam = ${exam} and id in (select chapter from question)
        order by sort_order, id
      )) as chapters,
      to_json(array(
        select distinct language from question_translations
        where question_id in (select id from question) and not is_outdated
        order by language
      )) as "translationLanguages"
  `;
  const [row] = await executeRead(dependencies, query, {
    isPlanReusable: true,
  });
  return {
    items: new JsonText<Question[]>(
      row ? Buffer.from(row.questionsBase64, 'base64') : '[]',
    ),
    nextPage: null,
    chapters: row?.chapters ?? [],
    languages: ['en', ...(row?.translationLanguages ?? [])],
  };
}
