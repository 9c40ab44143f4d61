import { z } from 'zod';

import {
  calendarDateSchema,
  localizedTextSchema,
} from '../../schemas/common.js';

const textSchema = z.string().min(1);

export const planTypeSchema = z
  .enum([
    'term',
    'endowment',
    'money-back',
    'whole-life',
    'child',
    'pension',
    'ulip',
    'health',
    'other',
  ])
  .meta({ id: 'PlanType' });

export const messageCategorySchema = z
  .enum([
    'birthday',
    'anniversary',
    'renewal',
    'thank-you',
    'welcome',
    'festival',
    'good-morning',
    'protection',
    'savings',
    'service',
    'recruitment',
  ])
  .meta({ id: 'MessageCategory' });

export const planDetailsSchema = z.object({
  planType: planTypeSchema,
  insurer: textSchema.nullable(),
  planNumber: textSchema.nullable(),
  uin: textSchema.nullable(),
  facts: z.array(z.object({ label: textSchema, value: textSchema })),
});

export const formDetailsSchema = z.object({
  insurer: textSchema.nullable().describe('Null for an original worksheet'),
  formNumber: textSchema.nullable(),
});

export const articleDetailsSchema = z.object({
  eventDate: calendarDateSchema
    .nullable()
    .describe('Date of the reported change'),
});

export const reviewDetailsSchema = z.object({
  strengths: z.array(textSchema),
  limitations: z.array(textSchema),
});

export const guideDetailsSchema = z.object({
  steps: z.array(z.object({ title: textSchema, text: textSchema })),
  websiteUrl: z.url({ protocol: /^https$/ }).nullable(),
});

export const messageDetailsSchema = z.object({
  category: messageCategorySchema,
});

const wallpaperFileSchema = z
  .object({
    url: textSchema,
    width: z.int().positive(),
    height: z.int().positive(),
    byteCount: z.int().positive(),
  })
  .meta({ id: 'WallpaperFile' });

export const wallpaperDetailsSchema = z.object({
  category: textSchema,
  titles: localizedTextSchema,
  thumbUrl: textSchema,
  files: z.object({
    hd: wallpaperFileSchema,
    qhd: wallpaperFileSchema,
    uhd: wallpaperFileSchema,
  }),
});
