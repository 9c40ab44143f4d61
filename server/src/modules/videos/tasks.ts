import type { Dependencies } from '../../dependencies.js';
import type { JobTask } from '../../jobs/task.js';
import { RENDER_VIDEO_TASK, runRenderJob } from './renderJob.js';
import { videoKeySchema } from './schemas.js';
import { removeExpiredVideos } from './service.js';

export function createVideosTasks(dependencies: Dependencies): JobTask[] {
  return [
    {
      name: RENDER_VIDEO_TASK,
      run: (payload, { job }) =>
        runRenderJob(
          dependencies,
          videoKeySchema.parse(payload),
          job.attempts >= job.max_attempts,
        ),
    },
    {
      name: 'removeExpiredVideos',
      schedule: '10 * * * *',
      run: () => removeExpiredVideos(dependencies),
    },
  ];
}
