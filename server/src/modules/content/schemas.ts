import { z } from 'zod';

import { pageNumberSchema } from '../../http/paging.js';
import {
  calendarDateSchema,
  type Language,
  languageSchema,
  timestampSchema,
} from '../../schemas/common.js';
import {
  articleDetailsSchema,
  formDetailsSchema,
  guideDetailsSchema,
  type messageCategorySchema,
  messageDetailsSchema,
  planDetailsSchema,
  type planTypeSchema,
  reviewDetailsSchema,
  wallpaperDetailsSchema,
} from './details.js';

export const contentKindSchema = z
  .enum([
    'plan',
    'concept',
    'circular',
    'form',
    'article',
    'review',
    'guide',
    'message',
    'wallpaper',
  ])
  .meta({ id: 'ContentKind' });

const commonFieldsSchema = z.object({
  id: z.string(),
  itemId: z.string().describe('Shared by the translations of one item'),
  language: languageSchema,
  title: z.string().min(1),
  summary: z.string().nullable(),
  body: z.string().nullable(),
  fileUrl: z.string().nullable(),
  tags: z.array(z.string()),
  sourceName: z.string().nullable(),
  asOfDate: calendarDateSchema.nullable(),
  publishedAt: timestampSchema,
});

const contentSchema = z
  .discriminatedUnion('kind', [
    commonFieldsSchema.extend({
      kind: z.literal('plan'),
      details: planDetailsSchema,
    }),
    commonFieldsSchema.extend({
      kind: z.literal('concept'),
      details: z.object({}),
    }),
    commonFieldsSchema.extend({
      kind: z.literal('circular'),
      details: z.object({}),
    }),
    commonFieldsSchema.extend({
      kind: z.literal('form'),
      details: formDetailsSchema,
    }),
    commonFieldsSchema.extend({
      kind: z.literal('article'),
      details: articleDetailsSchema,
    }),
    commonFieldsSchema.extend({
      kind: z.literal('review'),
      details: reviewDetailsSchema,
    }),
    commonFieldsSchema.extend({
      kind: z.literal('guide'),
      details: guideDetailsSchema,
    }),
    commonFieldsSchema.extend({
      kind: z.literal('message'),
      body: z.string().min(1),
      details: messageDetailsSchema,
    }),
    commonFieldsSchema.extend({
      kind: z.literal('wallpaper'),
      details: wallpaperDetailsSchema,
    }),
  ])
  .meta({ id: 'Content' });

export const contentQuerySchema = z.object({
  kind: contentKindSchema.optional(),
  language: languageSchema.optional(),
  since: timestampSchema
    .optional()
    .describe('Returns only later changes. Pass the last response’s nextSince'),
  page: pageNumberSchema,
});

export const contentPageSchema = z
  .object({
    items: z.array(contentSchema).describe('Added or edited, in commit order'),
    withdrawnIds: z
      .array(z.string())
      .describe(
        'Hidden, deleted or moved to another list; never also in items',
      ),
    nextSince: timestampSchema.nullable(),
    nextPage: z
      .int()
      .nullable()
      .describe(
        'Not null when more changes exist. Following nextSince instead is safe during edits',
      ),
  })
  .meta({ id: 'ContentPage' });

export type Content = z.infer<typeof contentSchema>;
export type ContentKind = z.infer<typeof contentKindSchema>;
export type ContentOfKind<Kind extends ContentKind> = Extract<
  Content,
  { kind: Kind }
>;
export type ContentQuery = z.infer<typeof contentQuerySchema>;
export type ContentPage = z.infer<typeof contentPageSchema>;
export type PlanType = z.infer<typeof planTypeSchema>;
export type MessageCategory = z.infer<typeof messageCategorySchema>;

/** A starter row. Paths in it are relative to MEDIA_DIRECTORY. */
export type ContentInput = {
  [Kind in ContentKind]: {
    id: string;
    kind: Kind;
    language: Language;
    translationOf?: string;
    title: string;
    summary?: string;
    body?: string;
    filePath?: string;
    tags?: string[];
    sourceName?: string;
    asOfDate?: string;
    details?: Partial<ContentOfKind<Kind>['details']>;
  };
}[ContentKind];
