import { z } from 'zod';

import { contentIdSchema, timestampSchema } from '../../schemas/common.js';

export const videoSchema = z
  .object({
    id: z.uuid(),
    state: z.enum(['queued', 'rendering', 'ready', 'failed']),
    progress: z
      .number()
      .meta({ description: 'The rendered fraction, from 0 to 1' }),
    expiresAt: timestampSchema,
  })
  .meta({ id: 'Video' });

export const videoInputSchema = z.object({ templateId: contentIdSchema });

export const videoParamsSchema = z.object({ id: z.uuid().toLowerCase() });

/** Identifies a video together with its owner. It is also the render job's payload. */
export const videoKeySchema = z.object({ accountId: z.uuid(), id: z.uuid() });

export type Video = z.infer<typeof videoSchema>;
export type VideoKey = z.infer<typeof videoKeySchema>;
