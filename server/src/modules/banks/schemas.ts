import { z } from 'zod';

import { createPageSchema } from '../../http/paging.js';
import { calendarDateSchema } from '../../schemas/common.js';

const bankSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    aliases: z.array(z.string()),
    missedCallNo: z.string().nullable(),
    smsFormat: z.string().nullable(),
    smsNumber: z.string().nullable(),
    netBankingUrl: z.string(),
    verifiedDate: calendarDateSchema
      .nullable()
      .describe('When the numbers were read on the bank’s own site'),
    asOfDate: calendarDateSchema,
  })
  .meta({ id: 'Bank' });

export const bankPageSchema = createPageSchema('BankPage', bankSchema);

export type Bank = z.infer<typeof bankSchema>;
