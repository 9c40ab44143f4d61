import { z } from 'zod';

import { timestampSchema } from '../../schemas/common.js';

const MAX_AMOUNT = 1e10;
const MAX_JSON_BYTE_COUNT = 64 * 1024;
const MAX_JSON_DEPTH = 16;

/** Lower case, as PostgreSQL returns it. */
export const recordIdSchema = z.guid().toLowerCase();

export const amountSchema = z
  .number()
  .min(0)
  .max(MAX_AMOUNT)
  .meta({ description: 'Rupees' });
export const percentSchema = z.number().min(0).max(30);
export const yearCountSchema = z.int().min(0).max(120);

/** A field that may be null or absent in a request, and is null when stored without a value. */
export function makeOptional<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

export function getJsonByteCount(value: unknown): number {
  return Buffer.byteLength(JSON.stringify(value));
}

function isWithinDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) {
    return true;
  }
  return (
    maxDepth > 0 &&
    Object.values(value).every(child => isWithinDepth(child, maxDepth - 1))
  );
}

export const jsonObjectSchema = z
  .record(z.string(), z.unknown())
  .refine(
    value =>
      isWithinDepth(value, MAX_JSON_DEPTH) &&
      getJsonByteCount(value) <= MAX_JSON_BYTE_COUNT,
    `Expected at most ${MAX_JSON_BYTE_COUNT} bytes and ${MAX_JSON_DEPTH} levels of JSON`,
  );

export const commonFields = {
  id: recordIdSchema,
  createdAt: timestampSchema
    .optional()
    .meta({ description: 'Defaults to updatedAt' }),
  updatedAt: timestampSchema,
  deleted: z.literal(false).default(false),
};
