import path from 'node:path';
import { Router, type RequestHandler, type Response } from 'express';
import type { z } from 'zod';

import { createOperationQueue } from '../utils/operationQueue.js';
import { serializeJsonBody } from './jsonText.js';
import { createValidationError } from './problem.js';
import { createBodyReader } from './requestBody.js';
import type { RawResponse, Route, Session } from './route.js';
import { sendFile } from './sendFile.js';

export type Authenticate = (
  authorizationHeader: string | undefined,
) => Promise<Session>;

const MAX_REPORTED_ISSUE_COUNT = 20;
/**
 * A handler holds several copies of its body while it waits for the database. Requests with a large
 * body therefore queue, which bounds memory and leaves connections for the other requests.
 */
const LARGE_BODY_BYTES = 64 * 1024;
const LARGE_BODY_CONCURRENCY = 4;

function parseInput(
  location: string,
  schema: z.ZodType | undefined,
  input: unknown,
): unknown {
  const result = schema?.safeParse(input);
  if (result?.error) {
    throw createValidationError(
      result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT).map(issue => ({
        path: [location, ...issue.path.map(String)].join('.'),
        message: issue.message,
      })),
    );
  }
  return result?.data;
}

export function getSuccessStatus(route: Route): number {
  return route.status ?? (route.response || route.contentType ? 200 : 204);
}

async function sendRawResponse(
  response: Response,
  raw: RawResponse,
): Promise<void> {
  response.status(raw.status ?? response.statusCode).set(raw.headers ?? {});
  if ('filePath' in raw) {
    await sendFile(
      response,
      path.dirname(raw.filePath),
      path.basename(raw.filePath),
    );
  } else {
    response.send(raw.content);
  }
}

function createRequestHandler(
  route: Route,
  authenticate: Authenticate,
): RequestHandler {
  const readBody = createBodyReader(route);
  const enqueueRequest = createOperationQueue(LARGE_BODY_CONCURRENCY);
  // Express adds an ETag to each GET response and answers a matching If-None-Match with 304.
  const cacheControl =
    route.method === 'get' && route.auth === 'none'
      ? 'public, no-cache'
      : 'no-store';

  return async (request, response) => {
    // Authentication comes first, so that an anonymous caller cannot make the server buffer an upload.
    const authorization = request.get('Authorization');
    const needsSession =
      route.auth === 'required' ||
      (route.auth === 'optional' && authorization !== undefined);
    const session = needsSession
      ? await authenticate(authorization)
      : undefined;
    const files = await readBody(request, response);
    const callHandler = (): unknown =>
      route.handler({
        params: parseInput('params', route.params, request.params),
        query: parseInput('query', route.query, request.query),
        body: parseInput('body', route.body, request.body),
        files,
        session,
        headers: request.headers,
        ipAddress: request.ip ?? 'unknown',
      });
    // The body is read before queueing, so that a slow upload delays no other request.
    const hasLargeBody =
      Number(request.get('Content-Length')) > LARGE_BODY_BYTES;
    const result = await (hasLargeBody
      ? enqueueRequest(callHandler)
      : callHandler());

    response.status(getSuccessStatus(route)).set('Cache-Control', cacheControl);
    if (route.response) {
      // Given a string, Express would parse and rewrite Content-Type and then copy it to a Buffer.
      response
        .setHeader('Content-Type', 'application/json; charset=utf-8')
        .send(serializeJsonBody(result as object));
    } else if (route.contentType) {
      await sendRawResponse(
        response.type(route.contentType),
        result as RawResponse,
      );
    } else {
      response.end();
    }
  };
}

export function createRouter(
  routes: Route[],
  authenticate: Authenticate,
): Router {
  const router = Router();
  for (const route of routes) {
    router[route.method](route.path, createRequestHandler(route, authenticate));
  }
  return router;
}
