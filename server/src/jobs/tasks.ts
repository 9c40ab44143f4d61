import type { Dependencies } from '../dependencies.js';
import { createAccountTasks } from '../modules/account/tasks.js';
import { createAuthTasks } from '../modules/auth/tasks.js';
import { createMediaTasks } from '../modules/media/tasks.js';
import { createVideosTasks } from '../modules/videos/tasks.js';
import type { JobTask } from './task.js';

export function createTasks(dependencies: Dependencies): JobTask[] {
  return [
    ...createAccountTasks(dependencies),
    ...createAuthTasks(dependencies),
    ...createMediaTasks(dependencies),
    ...createVideosTasks(dependencies),
  ];
}
