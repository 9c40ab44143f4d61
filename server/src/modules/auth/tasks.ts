import { subDays } from 'date-fns';

import type { Dependencies } from '../../dependencies.js';
import type { JobTask } from '../../jobs/task.js';
import { deleteSignInCodesExpiredBefore } from './repository.js';
import { deleteExpiredSessions } from './sessions.js';

export function createAuthTasks({
  database,
  rateLimiter,
}: Dependencies): JobTask[] {
  return [
    {
      name: 'deleteExpiredCredentials',
      schedule: '10 * * * *',
      run: async () => {
        await deleteExpiredSessions(database);
        // A row outlives its code by a day, because it also holds the failure count and the lock.
        await deleteSignInCodesExpiredBefore(database, subDays(new Date(), 1));
        await rateLimiter.deleteExpiredCounts();
      },
    },
  ];
}
