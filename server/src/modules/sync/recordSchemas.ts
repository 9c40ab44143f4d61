import { z } from 'zod';

import {
  calendarDateSchema,
  contentIdSchema,
  LANGUAGES,
  timestampSchema,
} from '../../schemas/common.js';
import { phoneNumberSchema } from '../../schemas/phoneNumber.js';
import { createTextSchema } from '../../schemas/text.js';
import {
  amountSchema,
  commonFields,
  getJsonByteCount,
  jsonObjectSchema,
  makeOptional,
  percentSchema,
  recordIdSchema,
  yearCountSchema,
} from './fieldSchemas.js';

const MAX_QUESTION_COUNT = 100;
const MAX_SNAPSHOT_BYTE_COUNT = 200 * 1024;

const clientSchema = z
  .object({
    ...commonFields,
    name: createTextSchema(100).min(1),
    phone: phoneNumberSchema,
    dob: makeOptional(calendarDateSchema),
    city: makeOptional(createTextSchema(60)),
    notes: makeOptional(createTextSchema(2000)),
    pipelineStage: z.enum(['prospect', 'client']).default('client'),
    tags: z.array(createTextSchema(30).min(1)).max(20).default([]),
    language: makeOptional(z.enum(LANGUAGES)),
    salutation: makeOptional(createTextSchema(40)),
    anniversaryDate: makeOptional(calendarDateSchema),
    householdId: makeOptional(recordIdSchema),
    isMessagingOptedOut: z.boolean().default(false),
  })
  .meta({ id: 'Client' });

const policySchema = z
  .object({
    ...commonFields,
    clientId: recordIdSchema,
    insurer: createTextSchema(100),
    planName: createTextSchema(100),
    policyNo: createTextSchema(40),
    sumAssured: amountSchema,
    premium: amountSchema,
    mode: z.enum(['yearly', 'half', 'quarterly', 'monthly', 'single']),
    startDate: calendarDateSchema.nullable(),
    nextDue: makeOptional(calendarDateSchema),
    status: z.enum(['active', 'lapsed', 'matured', 'surrendered']),
    policyType: z
      .enum(['life', 'term', 'health', 'motor', 'investment', 'other'])
      .default('life'),
    maturityDate: makeOptional(calendarDateSchema),
    nomineeName: makeOptional(createTextSchema(100)),
  })
  .meta({
    id: 'Policy',
    description:
      'An amount of 0, empty text or a null startDate was missing from an imported sheet',
  });

const goalSchema = z
  .object({
    ...commonFields,
    clientId: makeOptional(recordIdSchema),
    title: makeOptional(createTextSchema(60)),
    type: z.enum(['education', 'marriage', 'retirement', 'short']),
    targetToday: amountSchema.min(1),
    years: z.int().min(1).max(40),
    inflationPct: percentSchema,
    returnPct: percentSchema,
    savedNow: amountSchema,
  })
  .meta({ id: 'Goal' });

const needsAnalysisSchema = z
  .object({
    ...commonFields,
    clientId: recordIdSchema,
    income: amountSchema,
    expenses: amountSchema,
    liabilities: amountSchema,
    existingCover: amountSchema,
    hlv: z.number(),
    gap: z.number(),
    ageYears: makeOptional(yearCountSchema),
    retirementAgeYears: makeOptional(yearCountSchema),
    workingYearCount: makeOptional(yearCountSchema),
    discountRatePct: makeOptional(percentSchema),
  })
  .meta({ id: 'NeedsAnalysis' });

const calcRunSchema = z
  .object({
    ...commonFields,
    calcType: createTextSchema(60).min(1),
    inputs: jsonObjectSchema,
    outputs: jsonObjectSchema,
    clientId: makeOptional(recordIdSchema),
  })
  .meta({ id: 'CalcRun' });

const taskSchema = z
  .object({
    ...commonFields,
    title: createTextSchema(120).min(1),
    due: makeOptional(timestampSchema),
    clientId: makeOptional(recordIdSchema),
    done: z.boolean(),
    source: z.enum(['agent', 'enquiry']).default('agent'),
    notes: makeOptional(createTextSchema(1000)),
  })
  .meta({ id: 'Task' });

const attemptQuestionSchema = z
  .object({
    id: contentIdSchema,
    text: z.string(),
    options: z.array(z.string()).length(4),
    answer: z.int().min(0).max(3),
    explanation: z.string(),
    chapter: z.string().nullable(),
  })
  .meta({
    id: 'AttemptQuestion',
    description: 'A question as it read when the attempt was made',
  });

const attemptSchema = z
  .object({
    ...commonFields,
    exam: z.enum(['life', 'general', 'health', 'mf', 'banking']),
    mode: z.enum(['practice', 'mock']),
    answers: z
      .array(z.int().min(-1).max(3))
      .max(MAX_QUESTION_COUNT)
      .meta({ description: 'Option indexes; -1 is unanswered' }),
    score: z.int().min(0).max(MAX_QUESTION_COUNT),
    total: z.int().min(0).max(MAX_QUESTION_COUNT),
    startedAt: timestampSchema,
    finishedAt: timestampSchema,
    questionIds: z.array(contentIdSchema).max(MAX_QUESTION_COUNT).default([]),
    questions: z
      .array(attemptQuestionSchema)
      .max(MAX_QUESTION_COUNT)
      .refine(
        questions => getJsonByteCount(questions) <= MAX_SNAPSHOT_BYTE_COUNT,
        `Expected at most ${MAX_SNAPSHOT_BYTE_COUNT} bytes`,
      )
      .default([]),
  })
  .meta({ id: 'Attempt' });

const creationSchema = z
  .object({
    ...commonFields,
    templateId: contentIdSchema,
    heading: makeOptional(createTextSchema(40)),
    message: makeOptional(createTextSchema(200)),
    layout: z.enum(['footer', 'corner']),
    style: z.enum(['classic', 'solid', 'outline']).default('classic'),
    brandColor: makeOptional(z.string().regex(/^#[0-9A-Fa-f]{6}$/)),
    hiddenFields: z.array(createTextSchema(30)).max(20).default([]),
  })
  .meta({
    id: 'Creation',
    description: 'The settings of a poster. Each phone renders its own file',
  });

const shareEventSchema = z
  .object({
    ...commonFields,
    channel: createTextSchema(30).min(1),
    at: timestampSchema,
    creationId: makeOptional(recordIdSchema),
    recipientPhone: makeOptional(phoneNumberSchema),
    clientId: makeOptional(recordIdSchema),
    purpose: makeOptional(createTextSchema(30)),
    reference: makeOptional(createTextSchema(100)),
  })
  .meta({ id: 'ShareEvent' });

export const tombstoneSchema = z
  .object({
    id: recordIdSchema,
    updatedAt: timestampSchema,
    deleted: z.literal(true),
  })
  .meta({ id: 'Tombstone' });

export const RECORD_SCHEMAS = {
  client: clientSchema,
  policy: policySchema,
  goal: goalSchema,
  needsAnalysis: needsAnalysisSchema,
  calcRun: calcRunSchema,
  task: taskSchema,
  attempt: attemptSchema,
  creation: creationSchema,
  shareEvent: shareEventSchema,
};

export type Entity = keyof typeof RECORD_SCHEMAS;
export type Client = z.output<typeof clientSchema>;
