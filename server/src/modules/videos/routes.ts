import type { Dependencies } from '../../dependencies.js';
import { defineRoute, type Route } from '../../http/route.js';
import { videoInputSchema, videoParamsSchema, videoSchema } from './schemas.js';
import {
  createVideo,
  deleteVideo,
  getVideo,
  getVideoFilePath,
} from './service.js';

/** Above the size of an uncompressed 1080x1920 RGBA image. */
export const MAX_IMAGE_BYTES = 9 * 1024 * 1024;

const NOT_FOUND_DESCRIPTION = 'The caller has no such video, or it has expired';

export function createVideosRoutes(dependencies: Dependencies): Route[] {
  return [
    defineRoute({
      method: 'post',
      path: '/videos',
      operationId: 'createVideo',
      summary:
        'Queue a branded video from a transparent overlay and an end frame, both PNG at the template’s size',
      auth: 'required',
      upload: {
        fileFields: ['overlay', 'endFrame'],
        maxFileBytes: MAX_IMAGE_BYTES,
      },
      body: videoInputSchema,
      status: 202,
      response: videoSchema,
      errors: {
        404: 'No published video template has this id',
        413: '`file_too_large`',
        415: '`unsupported_image`',
        422: '`wrong_image_size` or `opaque_overlay`',
        429: '`too_many_videos` unfinished, or `rate_limited` for the day',
      },
      handler: ({ body, files, session }) =>
        createVideo(dependencies, session.accountId, body.templateId, files),
    }),
    defineRoute({
      method: 'get',
      path: '/videos/:id',
      operationId: 'getVideo',
      summary: 'Get the state and progress of a video',
      auth: 'required',
      params: videoParamsSchema,
      response: videoSchema,
      errors: { 404: NOT_FOUND_DESCRIPTION },
      handler: ({ params: { id }, session: { accountId } }) =>
        getVideo(dependencies, { accountId, id }),
    }),
    defineRoute({
      method: 'get',
      path: '/videos/:id/file',
      operationId: 'downloadVideo',
      summary: 'Download a ready video',
      auth: 'required',
      params: videoParamsSchema,
      contentType: 'video/mp4',
      errors: { 404: NOT_FOUND_DESCRIPTION, 409: '`video_not_ready`' },
      handler: async ({ params: { id }, session: { accountId } }) => ({
        filePath: await getVideoFilePath(dependencies, { accountId, id }),
      }),
    }),
    defineRoute({
      method: 'delete',
      path: '/videos/:id',
      operationId: 'deleteVideo',
      summary: 'Cancel a render or discard its result',
      auth: 'required',
      params: videoParamsSchema,
      errors: { 404: NOT_FOUND_DESCRIPTION },
      handler: ({ params: { id }, session: { accountId } }) =>
        deleteVideo(dependencies, { accountId, id }),
    }),
  ];
}
