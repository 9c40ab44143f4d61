import { z } from 'zod';

import type { Dependencies } from '../../dependencies.js';
import { defineRoute, type Route } from '../../http/route.js';
import { storeImage } from './service.js';

export const MAX_UPLOAD_BYTES = 2 * 1024 * 1024;

export function createMediaRoutes(dependencies: Dependencies): Route[] {
  return [
    defineRoute({
      method: 'post',
      path: '/media',
      operationId: 'uploadMedia',
      summary: 'Store a photo or logo',
      auth: 'required',
      upload: { fileFields: ['file'], maxFileBytes: MAX_UPLOAD_BYTES },
      response: z.object({ url: z.url() }).meta({ id: 'MediaUpload' }),
      errors: {
        413: '`file_too_large`',
        415: '`unsupported_image`',
        429: '`media_quota_exceeded`',
      },
      handler: async ({ files, session }) => ({
        url: await storeImage(dependencies, session.accountId, files.file),
      }),
    }),
  ];
}
