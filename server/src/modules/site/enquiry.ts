import { z } from 'zod';

import type { Dependencies } from '../../dependencies.js';
import { HttpError } from '../../http/problem.js';
import type { RateLimit } from '../../http/rateLimiter.js';
import { phoneNumberSchema } from '../../schemas/phoneNumber.js';
import { createTextSchema, truncateText } from '../../schemas/text.js';
import { recordEnquiry } from '../sync/enquiry.js';
import { incrementCount } from '../website/repository.js';
import type { Site } from './site.js';
import { SITE_TEXT, fillText } from './text.js';

const MAX_TASK_TITLE_LENGTH = 120;
const DAY_SECONDS = 24 * 60 * 60;

export const ENQUIRY_IP_LIMIT: RateLimit = {
  name: 'enquiry-ip',
  maxCount: 10,
  windowSeconds: 60 * 60,
};
export const ENQUIRY_PHONE_LIMIT: RateLimit = {
  name: 'enquiry-phone',
  maxCount: 3,
  windowSeconds: DAY_SECONDS,
};
const ENQUIRY_SITE_LIMIT: RateLimit = {
  name: 'enquiry-site',
  maxCount: 100,
  windowSeconds: DAY_SECONDS,
};

/** The form as typed. It accepts any text, so that the page can show it again beside its errors. */
export const enquiryFormSchema = z.object({
  name: z.string().default(''),
  phone: z.string().default(''),
  interest: z.string().default(''),
  consent: z.string().default(''),
  website: z
    .string()
    .default('')
    .meta({ description: 'Honeypot; a person leaves it empty' }),
});

const validEnquirySchema = z.object({
  name: createTextSchema(100).min(1),
  phone: phoneNumberSchema,
  consent: z.string().min(1),
});

export type EnquiryForm = z.output<typeof enquiryFormSchema>;
export type EnquiryError = keyof typeof validEnquirySchema.shape | 'rateLimit';

/** Maps each option's value to its label: general topics first, then the site's plans. */
export function listInterests({ content, plans }: Site): Map<string, string> {
  return new Map([
    ...Object.entries(SITE_TEXT[content.language].enquiry.interests),
    ...plans.map(plan => [`plan-${plan.id}`, plan.title] as const),
  ]);
}

function createTaskTitle(site: Site, interest: string): string {
  const text = SITE_TEXT[site.content.language].enquiry;
  const subject = listInterests(site).get(interest) ?? text.interests.general;
  return truncateText(
    fillText(text.taskTitle, { subject }),
    MAX_TASK_TITLE_LENGTH,
  );
}

/** The narrower limits come first, so that one sender cannot use up the site's allowance. */
async function consumeLimits(
  { rateLimiter }: Dependencies,
  accountId: string,
  phone: string,
  ipAddress: string,
): Promise<boolean> {
  try {
    await rateLimiter.consume(ENQUIRY_IP_LIMIT, `${accountId} ${ipAddress}`);
    await rateLimiter.consume(ENQUIRY_PHONE_LIMIT, `${accountId} ${phone}`);
    await rateLimiter.consume(ENQUIRY_SITE_LIMIT, accountId);
    return true;
  } catch (error) {
    if (error instanceof HttpError) {
      return false;
    }
    throw error;
  }
}

/** Records the enquiry and returns no errors, or records nothing and returns the reasons. */
export async function submitEnquiry(
  dependencies: Dependencies,
  site: Site,
  form: EnquiryForm,
  ipAddress: string,
): Promise<EnquiryError[]> {
  if (form.website) {
    // A robot filled the honeypot. It gets the usual answer, so it has nothing to adapt to.
    return [];
  }
  const { data, error } = validEnquirySchema.safeParse(form);
  if (error) {
    return validEnquirySchema
      .keyof()
      .options.filter(field =>
        error.issues.some(issue => issue.path[0] === field),
      );
  }
  const { accountId } = site.profile;
  if (!(await consumeLimits(dependencies, accountId, data.phone, ipAddress))) {
    return ['rateLimit'];
  }
  await recordEnquiry(dependencies.database, accountId, {
    name: data.name,
    phone: data.phone,
    language: site.content.language,
    taskTitle: createTaskTitle(site, form.interest),
  });
  await incrementCount(dependencies.database, accountId, 'enquiryCount');
  return [];
}
