import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import { CONTENT_DIRECTORY } from '../../paths.js';
import { localizedTextSchema } from '../../schemas/common.js';
import { type Exam, OPTION_COUNT } from './schemas.js';

/** `<sort order>-<chapter id>.json` */
const FILE_NAME_PATTERN = /^(\d+)-([a-z0-9-]+)\.json$/;

const wordingSchema = z.strictObject({
  text: z.string().min(1),
  options: z.array(z.string().min(1)).length(OPTION_COUNT),
  explanation: z.string().min(1),
});

const starterQuestionSchema = z.strictObject({
  id: z.string(),
  answer: z
    .int()
    .min(0)
    .max(OPTION_COUNT - 1),
  en: wordingSchema,
  hi: wordingSchema.optional(),
  gu: wordingSchema.optional(),
});

const chapterFileSchema = z.strictObject({
  titles: localizedTextSchema,
  questions: z.array(starterQuestionSchema).min(1),
});

export type StarterChapter = z.infer<typeof chapterFileSchema> & {
  exam: Exam;
  id: string;
  sortOrder: number;
};

async function loadChapter(
  exam: Exam,
  filePath: string,
): Promise<StarterChapter> {
  const [, sortOrder, id] =
    FILE_NAME_PATTERN.exec(path.basename(filePath)) ?? [];
  if (id === undefined) {
    throw new Error(
      `Expected ${filePath} to be named <sort order>-<chapter id>.json`,
    );
  }
  const result = chapterFileSchema.safeParse(
    JSON.parse(await readFile(filePath, 'utf8')),
  );
  if (!result.success) {
    throw new Error(
      `${filePath} is malformed:\n${z.prettifyError(result.error)}`,
    );
  }
  return { ...result.data, exam, id, sortOrder: Number(sortOrder) };
}

/** Reads and validates content/questions/<exam>/, which has one file per chapter. */
export async function loadStarterChapters(
  exam: Exam,
): Promise<StarterChapter[]> {
  const directory = path.join(CONTENT_DIRECTORY, 'questions', exam);
  const fileNames = (await readdir(directory)).filter(fileName =>
    fileName.endsWith('.json'),
  );
  return Promise.all(
    fileNames.map(fileName =>
      loadChapter(exam, path.join(directory, fileName)),
    ),
  );
}
