import { z } from 'zod';

import { problemSchema } from '../../http/problem.js';
import {
  contentIdSchema,
  languageSchema,
  timestampSchema,
} from '../../schemas/common.js';
import { createTextSchema } from '../../schemas/text.js';

export const MAX_SLUG_LENGTH = 30;
const MAX_PLAN_COUNT = 6;

export const slugSchema = z
  .string()
  .regex(
    /^[a-z0-9-]{3,30}$/,
    'Expected 3 to 30 lower-case letters, digits or hyphens',
  );

export const WEBSITE_DESIGNS = ['classic', 'elegant', 'modern'] as const;
const designSchema = z.enum(WEBSITE_DESIGNS).meta({ id: 'WebsiteDesign' });

export const websiteContentSchema = z
  .object({
    bio: createTextSchema(500),
    planIds: z
      .array(contentIdSchema)
      .max(MAX_PLAN_COUNT)
      .overwrite(ids => [...new Set(ids)]),
    language: languageSchema.optional().transform(language => language ?? 'en'),
    design: designSchema.optional().transform(design => design ?? 'classic'),
  })
  .meta({ id: 'WebsiteDraft' });

export const websiteSchema = z
  .object({
    id: z.uuid(),
    slug: z.string().meta({ description: 'The slug of the draft' }),
    bio: z.string(),
    planIds: z.array(z.string()),
    language: languageSchema,
    design: designSchema,
    state: z.enum(['draft', 'published']),
    publishedAt: timestampSchema.nullable(),
    publicUrl: z
      .url()
      .nullable()
      .meta({ description: 'Null unless the state is published' }),
    hasUnpublishedChanges: z.boolean(),
    visitCount: z.int(),
    enquiryCount: z.int(),
  })
  .meta({ id: 'Website' });

export const slugConflictSchema = z
  .object({ ...problemSchema.shape, suggestedSlug: z.string() })
  .meta({ id: 'SlugConflict' });

export type WebsiteContent = z.output<typeof websiteContentSchema>;
export type WebsiteDesign = WebsiteContent['design'];
export type Website = z.infer<typeof websiteSchema>;
