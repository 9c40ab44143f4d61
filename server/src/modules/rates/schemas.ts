import { z } from 'zod';

import { createPageSchema } from '../../http/paging.js';
import { calendarDateSchema } from '../../schemas/common.js';

const rupeesSchema = z.int().nonnegative();
const percentSchema = z.number().min(0).max(100);

const slabsSchema = z
  .array(z.object({ upTo: rupeesSchema.nullable(), ratePct: percentSchema }))
  .meta({ description: 'Ascending; upTo is null in the last slab' });

const taxSlabSchema = z
  .object({
    fy: z.string().meta({ example: '2026-27' }),
    regime: z.enum(['new', 'old']),
    slabs: slabsSchema,
    ageBands: z
      .array(z.object({ minAgeYears: z.int(), slabs: slabsSchema }))
      .meta({ description: 'Ascending; each replaces slabs from minAgeYears' }),
    cessPct: percentSchema,
    standardDeduction: rupeesSchema,
    rebateLimit: rupeesSchema,
    maxRebate: rupeesSchema,
    hasRebateRelief: z.boolean(),
    surcharges: z.array(
      z.object({ aboveIncome: rupeesSchema, ratePct: percentSchema }),
    ),
    deductionLimits: z
      .object({
        investments: rupeesSchema,
        healthPremium: rupeesSchema,
        seniorHealthPremium: rupeesSchema,
        pensionContribution: rupeesSchema,
        homeLoanInterest: rupeesSchema,
      })
      .nullable()
      .meta({ description: 'Null in a regime without deductions' }),
  })
  .meta({ id: 'TaxSlab' });
export type TaxSlab = z.infer<typeof taxSlabSchema>;

const schemeRateSchema = z
  .object({
    scheme: z.enum(['ppf', 'sukanya', 'mis']),
    ratePct: percentSchema,
    asOfDate: calendarDateSchema,
    validUntilDate: calendarDateSchema,
    minDeposit: rupeesSchema,
    maxDeposit: rupeesSchema,
    maxJointDeposit: rupeesSchema.nullable(),
    depositMultiple: rupeesSchema,
  })
  .meta({ id: 'SchemeRate' });
export type SchemeRate = z.infer<typeof schemeRateSchema>;

export const taxSlabPageSchema = createPageSchema('TaxSlabPage', taxSlabSchema);
export const schemeRatePageSchema = createPageSchema(
  'SchemeRatePage',
  schemeRateSchema,
);
