import { z } from 'zod';

import { createPageSchema, pageNumberSchema } from '../../http/paging.js';
import {
  contentIdSchema,
  languageSchema,
  timestampSchema,
} from '../../schemas/common.js';
import { createTextSchema } from '../../schemas/text.js';
import { safeZoneToneSchema } from './media/safeZoneTone.js';

export const templateCategorySchema = z
  .enum([
    'dp',
    'cover',
    'marketing',
    'greeting',
    'recruitment',
    'new',
    'coronavirus',
    'plan',
  ])
  .meta({ id: 'TemplateCategory' });

const mediaTypeSchema = z
  .enum(['image', 'video'])
  .meta({ id: 'TemplateMediaType' });

export const zoneSchema = z
  .object({ x: z.number(), y: z.number(), w: z.number(), h: z.number() })
  .meta({ id: 'Zone', description: 'A rectangle in template pixels' });

export const templateSchema = z
  .object({
    id: z.string(),
    designId: z.string(),
    title: z.string(),
    category: templateCategorySchema,
    language: languageSchema,
    mediaType: mediaTypeSchema,
    mediaUrl: z.url(),
    thumbUrl: z.url(),
    width: z.int(),
    height: z.int(),
    safeZone: zoneSchema,
    safeZoneTone: safeZoneToneSchema,
    photoZone: z.union([zoneSchema, z.null()]),
    durationSeconds: z.number().nullable(),
    tags: z.array(z.string()),
    occasionId: z.string().nullable(),
    regulatoryCategory: z.enum(['insurance', 'plan', 'fund']).nullable(),
    planUin: z.string().nullable(),
    publishedAt: timestampSchema,
  })
  .meta({ id: 'Template' });

export const templatePageSchema = createPageSchema(
  'TemplatePage',
  templateSchema,
);

export const templateQuerySchema = z.object({
  category: templateCategorySchema.optional(),
  language: languageSchema.optional(),
  type: mediaTypeSchema.optional(),
  search: createTextSchema(100).optional(),
  occasionId: contentIdSchema.optional(),
  designId: contentIdSchema.optional(),
  tag: createTextSchema(60).optional(),
  page: pageNumberSchema,
});

export type Template = z.infer<typeof templateSchema>;
export type TemplateFilter = Omit<z.output<typeof templateQuerySchema>, 'page'>;
