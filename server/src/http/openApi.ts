import {
  OpenAPIRegistry,
  OpenApiGeneratorV31,
  type ResponseConfig,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { PROBLEM_CONTENT_TYPE, problemSchema } from './problem.js';
import { getRequestContentType } from './requestBody.js';
import type { Route } from './route.js';
import { getSuccessStatus } from './router.js';

const SECURITY_BY_AUTH: Record<Route['auth'], RouteConfig['security']> = {
  none: [],
  optional: [{}, { bearerToken: [] }],
  required: [{ bearerToken: [] }],
};

const binarySchema = z.string().meta({ format: 'binary' });

function getBodySchema({ body, upload }: Route): z.ZodType | undefined {
  if (!upload) {
    return body;
  }
  const filesSchema = z.object(
    Object.fromEntries(upload.fileFields.map(field => [field, binarySchema])),
  );
  return body ? filesSchema.and(body) : filesSchema;
}

function describeSuccess({ response, contentType }: Route): ResponseConfig {
  if (response) {
    return {
      description: 'Success',
      content: { 'application/json': { schema: response } },
    };
  }
  return {
    description: 'Success',
    content: contentType
      ? { [contentType]: { schema: binarySchema } }
      : undefined,
  };
}

function listErrors(route: Route): NonNullable<Route['errors']> {
  const errors: Route['errors'] = {};
  const hasBody = Boolean(route.body ?? route.upload);
  if (hasBody || route.params || route.query) {
    errors[400] = 'The request is invalid';
  }
  if (route.auth !== 'none') {
    errors[401] = 'The token is missing, unknown or expired';
    errors[410] = 'The account has been deleted';
  }
  if (hasBody) {
    errors[413] = 'The body is too large';
  }
  return { ...errors, ...route.errors };
}

function describeResponses(route: Route): RouteConfig['responses'] {
  const responses: RouteConfig['responses'] = {
    [getSuccessStatus(route)]: describeSuccess(route),
  };
  for (const [status, error] of Object.entries(listErrors(route))) {
    const { description, schema } =
      typeof error === 'string'
        ? { description: error, schema: problemSchema }
        : error;
    responses[status] = {
      description,
      content: { [PROBLEM_CONTENT_TYPE]: { schema } },
    };
  }
  return responses;
}

/** A schema with `.meta({ id })` becomes a named component. */
export function createOpenApiDocument(routes: Route[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearerToken', {
    type: 'http',
    scheme: 'bearer',
  });
  for (const route of routes) {
    const bodySchema = getBodySchema(route);
    registry.registerPath({
      method: route.method,
      path: route.path.replace(/:(\w+)/g, '{$1}'),
      operationId: route.operationId,
      summary: route.summary,
      security: SECURITY_BY_AUTH[route.auth],
      request: {
        params: route.params,
        query: route.query,
        body: bodySchema && {
          required: true,
          content: { [getRequestContentType(route)]: { schema: bodySchema } },
        },
      },
      responses: describeResponses(route),
    });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Pehchaan API', version: '1.0.0' },
  });
}
