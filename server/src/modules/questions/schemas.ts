import { z } from 'zod';

import { createPageSchema } from '../../http/paging.js';
import { languageSchema, localizedTextSchema } from '../../schemas/common.js';

export const EXAMS = ['life', 'general', 'health', 'mf', 'banking'] as const;
export const OPTION_COUNT = 4;

const examSchema = z.enum(EXAMS).meta({ id: 'Exam' });

export const questionQuerySchema = z.object({
  exam: examSchema,
  language: languageSchema
    .default('en')
    .describe('A question without this translation is served in English'),
});

const questionSchema = z
  .object({
    id: z.string().describe('The same in every language'),
    exam: examSchema,
    chapter: z.string().describe('The id of one of the page’s chapters'),
    language: languageSchema,
    text: z.string(),
    options: z.array(z.string()).length(OPTION_COUNT),
    answer: z
      .int()
      .min(0)
      .max(OPTION_COUNT - 1)
      .describe('An index into options'),
    explanation: z.string(),
  })
  .meta({ id: 'Question' });

const chapterSchema = z
  .object({ id: z.string(), titles: localizedTextSchema })
  .meta({ id: 'ExamChapter' });

export const questionPageSchema = createPageSchema(
  'QuestionList',
  questionSchema,
)
  .extend({
    chapters: z
      .array(chapterSchema)
      .describe('Those that have a question, in syllabus order'),
    languages: z
      .array(languageSchema)
      .describe('Those in which the exam has at least one question'),
  })
  .meta({ id: 'QuestionPage' });

export type Exam = z.infer<typeof examSchema>;
export type Question = z.infer<typeof questionSchema>;
export type Chapter = z.infer<typeof chapterSchema>;
export type QuestionQuery = z.infer<typeof questionQuerySchema>;
export type QuestionPage = z.infer<typeof questionPageSchema>;
