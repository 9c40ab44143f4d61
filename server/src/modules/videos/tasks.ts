import type { Dependencies } from '../../dependencies.js';
import type { JobTask } from '../../jobs/task.js';

export function createVideosTasks(_dependencies: Dependencies): JobTask[] {
  return [];
}
