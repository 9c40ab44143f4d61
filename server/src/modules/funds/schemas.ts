import { z } from 'zod';

import { createPageSchema, pageNumberSchema } from '../../http/paging.js';
import { calendarDateSchema } from '../../schemas/common.js';
import { createTextSchema } from '../../schemas/text.js';

export const MAX_FUND_CODE = 999_999_999;

export const fundSchema = z
  .object({
    code: z.int().meta({ description: 'AMFI scheme code' }),
    name: z.string(),
    fundHouse: z.string().nullable(),
    category: z.string().nullable(),
    latestNav: z.number(),
    latestNavDate: calendarDateSchema,
  })
  .meta({ id: 'Fund' });
export type Fund = z.infer<typeof fundSchema>;

const navPointSchema = z
  .object({ date: calendarDateSchema, nav: z.number() })
  .meta({ id: 'NavPoint' });
export type NavPoint = z.infer<typeof navPointSchema>;

const dividendSchema = z
  .object({
    date: calendarDateSchema,
    amount: z.number().meta({ description: 'Rupees per unit' }),
  })
  .meta({ id: 'Dividend' });
export type Dividend = z.infer<typeof dividendSchema>;

export const fundPageSchema = createPageSchema('FundPage', fundSchema);
export const navPageSchema = createPageSchema('NavPage', navPointSchema);
export const dividendPageSchema = createPageSchema(
  'DividendPage',
  dividendSchema,
);

export const fundParamsSchema = z.object({
  code: z.coerce.number().int().min(1).max(MAX_FUND_CODE),
});
export const pageQuerySchema = z.object({ page: pageNumberSchema });
export const fundQuerySchema = pageQuerySchema.extend({
  search: createTextSchema(100).default(''),
});
