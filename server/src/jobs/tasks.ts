import type { Dependencies } from '../dependencies.js';
import { createVideosTasks } from '../modules/videos/tasks.js';
import type { JobTask } from './task.js';

export function createTasks(dependencies: Dependencies): JobTask[] {
  return [...createVideosTasks(dependencies)];
}
