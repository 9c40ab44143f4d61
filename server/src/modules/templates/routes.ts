import { z } from 'zod';

import type { Dependencies } from '../../dependencies.js';
import { createNotFoundError } from '../../http/problem.js';
import { defineRoute, type Route } from '../../http/route.js';
import { contentIdSchema } from '../../schemas/common.js';
import { findTemplate, loadTemplatePage } from './repository.js';
import {
  templatePageSchema,
  templateQuerySchema,
  templateSchema,
} from './schemas.js';

export function createTemplatesRoutes(dependencies: Dependencies): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/templates',
      operationId: 'listTemplates',
      summary:
        'List published templates; the category `new` lists recent ones of every category',
      auth: 'none',
      query: templateQuerySchema,
      response: templatePageSchema,
      handler: ({ query: { page, ...filter } }) =>
        loadTemplatePage(dependencies, filter, page),
    }),
    defineRoute({
      method: 'get',
      path: '/templates/:id',
      operationId: 'getTemplate',
      summary: 'Get one published template',
      auth: 'none',
      params: z.object({ id: contentIdSchema }),
      response: templateSchema,
      errors: { 404: 'The template does not exist or is not published' },
      handler: async ({ params: { id } }) => {
        const template = await findTemplate(dependencies, id);
        if (!template) {
          throw createNotFoundError(`No published template has the id "${id}"`);
        }
        return template;
      },
    }),
  ];
}
