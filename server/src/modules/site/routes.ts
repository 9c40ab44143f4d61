import type { IncomingHttpHeaders } from 'node:http';
import { z } from 'zod';

import type { Dependencies } from '../../dependencies.js';
import { createNotFoundError } from '../../http/problem.js';
import { defineRoute, type RawResponse, type Route } from '../../http/route.js';
import { incrementCount } from '../website/repository.js';
import { FONT_PATHS } from './assets.js';
import { enquiryFormSchema, submitEnquiry } from './enquiry.js';
import { renderNotFoundPage, renderSitePage } from './pages.js';
import { getShareImage } from './shareImage.js';
import { findDraftSite, findPublishedSite, type Site } from './site.js';
import { createVCard } from './vCard.js';

/** Any text, so that a mistyped address gets the 404 page instead of a validation error. */
const siteParamsSchema = z.object({ slug: z.string() });
const ROBOT_AGENT_PATTERN =
  /bot\b|crawler|spider|^WhatsApp\/|facebookexternalhit/i;

function isRobotRequest(headers: IncomingHttpHeaders): boolean {
  return ROBOT_AGENT_PATTERN.test(headers['user-agent'] ?? '');
}

function createRedirect(status: 302 | 303, url: string): RawResponse {
  return { status, content: '', headers: { Location: url } };
}

/** The public pages of agents' websites. The builder's API is in the website module. */
export function createSiteRoutes(dependencies: Dependencies): Route[] {
  async function getPublishedSite(slug: string): Promise<Site> {
    const site = await findPublishedSite(dependencies, slug);
    if (!site) {
      throw createNotFoundError('No published website has this slug');
    }
    return site;
  }

  return [
    defineRoute({
      method: 'get',
      path: '/site/:slug',
      operationId: 'getSitePage',
      summary:
        'Get the public page, a redirect from an earlier slug, or a 404 page',
      auth: 'none',
      params: siteParamsSchema,
      query: z.object({ enquiry: z.string().optional() }),
      contentType: 'text/html',
      handler: async ({ params, query, headers }) => {
        const site = await findPublishedSite(dependencies, params.slug);
        if (!site) {
          return renderNotFoundPage(dependencies);
        }
        if (site.slug !== params.slug) {
          return createRedirect(302, site.url);
        }
        const isEnquirySent = query.enquiry === 'sent';
        if (!isEnquirySent && !isRobotRequest(headers)) {
          await incrementCount(
            dependencies.database,
            site.profile.accountId,
            'visitCount',
          );
        }
        return renderSitePage(dependencies, site, { isEnquirySent });
      },
    }),
    defineRoute({
      method: 'post',
      path: '/site/:slug',
      operationId: 'submitEnquiry',
      summary:
        'Submit the enquiry form; a refusal returns the page with its errors',
      auth: 'none',
      params: siteParamsSchema,
      bodyFormat: 'form',
      body: enquiryFormSchema,
      contentType: 'text/html',
      status: 303,
      handler: async ({ params, body, ipAddress }) => {
        const site = await findPublishedSite(dependencies, params.slug);
        if (!site) {
          return renderNotFoundPage(dependencies);
        }
        const errors = await submitEnquiry(dependencies, site, body, ipAddress);
        if (errors.length === 0) {
          return createRedirect(303, `${site.url}?enquiry=sent#enquiry`);
        }
        return {
          ...renderSitePage(dependencies, site, { form: body, errors }),
          status: errors.includes('rateLimit') ? 429 : 400,
        };
      },
    }),
    defineRoute({
      method: 'get',
      path: '/site/:slug/contact.vcf',
      operationId: 'getSiteContact',
      summary: "Download the agent's vCard",
      auth: 'none',
      params: siteParamsSchema,
      contentType: 'text/vcard',
      errors: { 404: 'The website is not published' },
      handler: async ({ params }) => {
        const site = await getPublishedSite(params.slug);
        return {
          content: createVCard(site),
          headers: {
            'Content-Disposition': `attachment; filename="${site.slug}.vcf"`,
          },
        };
      },
    }),
    defineRoute({
      method: 'get',
      path: '/site/:slug/share.jpg',
      operationId: 'getSiteShareImage',
      summary: 'Get the Open Graph image',
      auth: 'none',
      params: siteParamsSchema,
      contentType: 'image/jpeg',
      errors: { 404: 'The website is not published' },
      handler: async ({ params }) => ({
        content: await getShareImage(
          await getPublishedSite(params.slug),
          dependencies.mediaStorage,
        ),
        headers: { 'Cross-Origin-Resource-Policy': 'cross-origin' },
      }),
    }),
    defineRoute({
      method: 'get',
      path: '/site-preview',
      operationId: 'getSitePreview',
      summary:
        'Get the draft page through a link from POST /website/preview, or a 404 page',
      auth: 'none',
      query: z.object({ token: z.string().default('') }),
      contentType: 'text/html',
      handler: async ({ query }) => {
        const site = await findDraftSite(dependencies, query.token);
        return site
          ? renderSitePage(dependencies, site, { isPreview: true })
          : renderNotFoundPage(dependencies);
      },
    }),
    defineRoute({
      method: 'get',
      path: '/site-fonts/:fileName',
      operationId: 'getSiteFont',
      summary: 'Get a font of the public pages',
      auth: 'none',
      params: z.object({ fileName: z.string() }),
      contentType: 'font/woff2',
      errors: { 404: 'No font has this name' },
      handler: ({ params }) => {
        const filePath = FONT_PATHS.get(params.fileName);
        if (!filePath) {
          throw createNotFoundError('No font has this file name');
        }
        return {
          filePath,
          headers: { 'Cache-Control': 'public, max-age=2592000' },
        };
      },
    }),
  ];
}
