import type { Dependencies } from '../../dependencies.js';
import type { JobTask } from '../../jobs/task.js';
import { removeUnreferencedMedia } from './service.js';

export function createMediaTasks(dependencies: Dependencies): JobTask[] {
  return [
    {
      name: 'removeUnreferencedMedia',
      schedule: '30 21 * * *',
      run: () => removeUnreferencedMedia(dependencies),
    },
  ];
}
