import { parseArgs } from 'node:util';
import { z } from 'zod';

import { languageSchema, timestampSchema } from '../../schemas/common.js';
import { createTextSchema } from '../../schemas/text.js';
import { templateCategorySchema } from './schemas.js';

const USAGE = `Usage: npm run add:template -- FILE --design-id ID --title TITLE --category CATEGORY --language en|hi|gu
  [--tags A,B] [--occasion ID] [--safe-zone X,Y,W,H] [--photo-zone X,Y,W,H]
  [--regulatory-category insurance|plan|fund] [--plan-uin UIN] [--published-at TIMESTAMP]`;

const zoneSchema = z
  .string()
  .regex(/^\d+,\d+,[1-9]\d*,[1-9]\d*$/, 'Expected X,Y,W,H in pixels')
  .transform(text => {
    const [x = 0, y = 0, w = 0, h = 0] = text.split(',').map(Number);
    return { x, y, w, h };
  });

const tagsSchema = z.string().transform(text =>
  text
    .split(',')
    .map(tag => tag.trim().toLowerCase())
    .filter(tag => tag !== ''),
);

const flagsSchema = z
  .object({
    'design-id': z
      .string()
      .regex(
        /^[a-z0-9-]{1,80}$/,
        'Expected 1 to 80 lower-case letters, digits and hyphens',
      ),
    title: createTextSchema(120).min(1),
    category: templateCategorySchema,
    language: languageSchema,
    tags: tagsSchema.default([]),
    occasion: z.string().optional(),
    'safe-zone': zoneSchema.optional(),
    'photo-zone': zoneSchema.optional(),
    'regulatory-category': z.enum(['insurance', 'plan', 'fund']).optional(),
    'plan-uin': createTextSchema(30).min(1).optional(),
    'published-at': timestampSchema.optional(),
  })
  .refine(
    flags => (flags.category === 'dp') === (flags['photo-zone'] !== undefined),
    {
      path: ['photo-zone'],
      error: 'Required for category dp, and for no other category',
    },
  );

export type AddTemplateOptions = z.infer<typeof flagsSchema> & {
  filePath: string;
};

/** Throws one error that names every invalid flag. */
export function parseAddTemplateArguments(args: string[]): AddTemplateOptions {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: Object.fromEntries(
      Object.keys(flagsSchema.shape).map(name => [name, { type: 'string' }]),
    ),
  });
  const [filePath] = positionals;
  if (filePath === undefined || positionals.length > 1) {
    throw new Error(
      `Expected one FILE, received ${positionals.length}\n${USAGE}`,
    );
  }
  const result = flagsSchema.safeParse(values);
  if (!result.success) {
    const problems = result.error.issues.map(
      issue => `--${issue.path.join()}: ${issue.message}`,
    );
    throw new Error([...problems, USAGE].join('\n'));
  }
  return { ...result.data, filePath };
}
