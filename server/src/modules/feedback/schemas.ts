import { z } from 'zod';

import { languageSchema } from '../../schemas/common.js';
import { createTextSchema } from '../../schemas/text.js';

export const feedbackSchema = z
  .object({
    id: z
      .uuid()
      .optional()
      .meta({ description: 'A repeated id is ignored, so a retry is safe' }),
    text: createTextSchema(1000).min(1),
    appVersion: createTextSchema(40).optional(),
    language: languageSchema.optional(),
  })
  .meta({ id: 'Feedback' });
