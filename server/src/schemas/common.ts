import { z } from 'zod';

export const LANGUAGES = ['en', 'hi', 'gu'] as const;
export const languageSchema = z.enum(LANGUAGES).meta({ id: 'Language' });
export type Language = z.infer<typeof languageSchema>;

export const localizedTextSchema = z
  .object({ en: z.string(), hi: z.string(), gu: z.string() })
  .meta({ id: 'LocalizedText' });
export type LocalizedText = z.infer<typeof localizedTextSchema>;

/** PostgreSQL has no year 0, and a UTC offset can move year 1 into it. */
function hasStorableYear(isoText: string): boolean {
  return isoText >= '1000';
}

/** An ISO 8601 instant with `Z` or an offset. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .refine(hasStorableYear, 'Expected a year from 1000');

/** A `YYYY-MM-DD` date. */
export const calendarDateSchema = z.iso
  .date()
  .refine(hasStorableYear, 'Expected a year from 1000');

/** The text id of a content row, as a path or query parameter. */
export const contentIdSchema = z.string().regex(/^[\w.-]{1,120}$/);
