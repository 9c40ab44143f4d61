import { z } from 'zod';

import { languageSchema, timestampSchema } from '../../schemas/common.js';
import { phoneNumberSchema } from '../../schemas/phoneNumber.js';
import { createTextSchema } from '../../schemas/text.js';

/** Accepts an omitted, null or empty value, and outputs null for each. */
function makeOptionalText(
  schema: z.ZodType<string, string>,
): z.ZodType<string | null, string | null | undefined> {
  return schema
    .or(z.literal(''))
    .nullish()
    .transform(value => value || null);
}

const mediaUrlSchema = z
  .string()
  .max(500)
  .meta({ description: 'A URL returned by POST /media' });

export const profileInputSchema = z
  .object({
    id: z.uuid().optional(),
    name: createTextSchema(100).min(1),
    designation: createTextSchema(100).default(''),
    phone: phoneNumberSchema,
    whatsapp: makeOptionalText(phoneNumberSchema),
    email: makeOptionalText(z.email().max(254)),
    city: createTextSchema(60).default(''),
    photoUri: makeOptionalText(mediaUrlSchema),
    logoUri: makeOptionalText(mediaUrlSchema),
    languages: z.array(languageSchema).max(3).default([]),
    agentCode: makeOptionalText(createTextSchema(40)),
    arn: makeOptionalText(createTextSchema(40)),
    brandColor: makeOptionalText(
      z.string().regex(/^#[0-9A-Fa-f]{6}$/, 'Expected #RRGGBB'),
    ),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'ProfileInput' });

export const profileSchema = z
  .object({
    id: z.uuid(),
    userId: z.uuid(),
    name: z.string(),
    designation: z.string(),
    phone: z.string(),
    whatsapp: z.string().meta({ description: 'E.164, or empty' }),
    email: z.string().nullable(),
    city: z.string(),
    photoUri: z.url().nullable(),
    logoUri: z.url().nullable(),
    languages: z.array(languageSchema),
    agentCode: z.string().nullable(),
    arn: z.string().nullable(),
    brandColor: z.string().nullable(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Profile' });

export type ProfileInput = z.output<typeof profileInputSchema>;
export type Profile = z.infer<typeof profileSchema>;
