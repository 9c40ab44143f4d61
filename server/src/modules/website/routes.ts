import { z } from 'zod';

import type { Dependencies } from '../../dependencies.js';
import { defineRoute, type Route } from '../../http/route.js';
import {
  slugConflictSchema,
  slugSchema,
  websiteContentSchema,
  websiteSchema,
} from './schemas.js';
import {
  createPreviewUrl,
  getWebsite,
  publishWebsite,
  saveDraft,
  unpublishWebsite,
} from './service.js';

const slugParamsSchema = z.object({ slug: slugSchema });
const MISSING_WEBSITE_ERROR = { 404: 'The account has no website' };
const MISSING_PROFILE_ERROR = { 422: '`profile_required`' };

export function createWebsiteRoutes(dependencies: Dependencies): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/website',
      operationId: 'getWebsite',
      summary:
        "Get the caller's draft, with the state and counts of the website",
      auth: 'required',
      response: websiteSchema,
      errors: MISSING_WEBSITE_ERROR,
      handler: ({ session }) => getWebsite(dependencies, session.accountId),
    }),
    defineRoute({
      method: 'put',
      path: '/website/:slug',
      operationId: 'saveWebsiteDraft',
      summary: "Save the caller's draft; the public page does not change",
      auth: 'required',
      params: slugParamsSchema,
      body: websiteContentSchema,
      response: websiteSchema,
      handler: ({ params, body, session }) =>
        saveDraft(dependencies, session.accountId, params.slug, body),
    }),
    defineRoute({
      method: 'post',
      path: '/website/:slug/publish',
      operationId: 'publishWebsite',
      summary: "Publish the caller's draft at this slug",
      auth: 'required',
      params: slugParamsSchema,
      response: websiteSchema,
      errors: {
        ...MISSING_WEBSITE_ERROR,
        ...MISSING_PROFILE_ERROR,
        409: { description: '`slug_taken`', schema: slugConflictSchema },
      },
      handler: ({ params, session }) =>
        publishWebsite(dependencies, session.accountId, params.slug),
    }),
    defineRoute({
      method: 'post',
      path: '/website/unpublish',
      operationId: 'unpublishWebsite',
      summary: 'Take the public page down and keep its slug',
      auth: 'required',
      response: websiteSchema,
      errors: MISSING_WEBSITE_ERROR,
      handler: ({ session }) =>
        unpublishWebsite(dependencies, session.accountId),
    }),
    defineRoute({
      method: 'post',
      path: '/website/preview',
      operationId: 'createWebsitePreview',
      summary: 'Create a link that shows the draft for 30 minutes',
      auth: 'required',
      response: z.object({ url: z.url() }).meta({ id: 'WebsitePreview' }),
      errors: { ...MISSING_WEBSITE_ERROR, ...MISSING_PROFILE_ERROR },
      handler: async ({ session }) => ({
        url: await createPreviewUrl(dependencies, session.accountId),
      }),
    }),
  ];
}
