import { z } from 'zod';

import { languageSchema } from '../../schemas/common.js';
import {
  isIndianMobileNumber,
  normalizePhoneNumber,
  toAsciiDigits,
} from '../../schemas/phoneNumber.js';

const MAX_IDENTIFIER_LENGTH = 254;
const emailAddressSchema = z.email();

export function isEmailIdentifier(identifier: string): boolean {
  return identifier.includes('@');
}

/** Returns a lower-case e-mail address or the E.164 form of an Indian mobile number, else null. */
function normalizeIdentifier(text: string): string | null {
  if (isEmailIdentifier(text)) {
    const emailAddress = text
      .replace(/\p{Cf}/gu, '')
      .trim()
      .toLowerCase();
    return emailAddressSchema.safeParse(emailAddress).data ?? null;
  }
  const phoneNumber = normalizePhoneNumber(text);
  return phoneNumber && isIndianMobileNumber(phoneNumber) ? phoneNumber : null;
}

const identifierSchema = z
  .string()
  .max(MAX_IDENTIFIER_LENGTH, { abort: true })
  .refine(
    text => normalizeIdentifier(text) !== null,
    'Expected an Indian mobile number or an e-mail address',
  )
  .overwrite(text => normalizeIdentifier(text) ?? text);

export const codeRequestSchema = z
  .object({
    identifier: identifierSchema,
    language: languageSchema.optional(),
  })
  .meta({ id: 'CodeRequest' });

export const codeVerificationSchema = z
  .object({
    identifier: identifierSchema,
    code: z
      .string()
      .trim()
      .overwrite(toAsciiDigits)
      .regex(/^\d{6}$/, 'Expected six digits'),
  })
  .meta({ id: 'CodeVerification' });

export const signInResultSchema = z
  .object({ token: z.string(), userId: z.uuid() })
  .meta({ id: 'SignInResult' });

export type SignInResult = z.infer<typeof signInResultSchema>;
