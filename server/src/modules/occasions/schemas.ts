import { z } from 'zod';

import { createPageSchema } from '../../http/paging.js';
import {
  calendarDateSchema,
  localizedTextSchema,
} from '../../schemas/common.js';

const occasionSchema = z
  .object({
    id: z.string(),
    occasionId: z.string(),
    date: calendarDateSchema,
    names: localizedTextSchema,
  })
  .meta({ id: 'Occasion', description: 'One dated occurrence of an occasion' });

export const occasionPageSchema = createPageSchema(
  'OccasionPage',
  occasionSchema,
);

export type Occasion = z.infer<typeof occasionSchema>;
