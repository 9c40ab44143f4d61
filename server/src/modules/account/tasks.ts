import { z } from 'zod';

import type { Dependencies } from '../../dependencies.js';
import type { JobTask } from '../../jobs/task.js';
import { getAccountPath } from '../../storage/mediaStorage.js';

export const REMOVE_ACCOUNT_FILES_TASK = 'removeAccountFiles';

const payloadSchema = z.object({ accountId: z.uuid() });

export function createAccountTasks({ mediaStorage }: Dependencies): JobTask[] {
  return [
    {
      name: REMOVE_ACCOUNT_FILES_TASK,
      run: payload =>
        mediaStorage.removePath(
          getAccountPath(payloadSchema.parse(payload).accountId),
        ),
    },
  ];
}
