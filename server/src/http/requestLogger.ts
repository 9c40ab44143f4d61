import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler, Response } from 'express';
import { pinoHttp } from 'pino-http';

import { serializeError, type Logger } from '../logger.js';

/** Drops the query string and the unguessable part of an account's media URL. */
function redactUrl(url: string): string {
  return url.replace(/\?.*/s, '').replace(/^(\/media\/accounts)\/.*/is, '$1');
}

/** Logs the method, path, status and duration of each request; never a header or a body. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    genReqId: () => randomUUID(),
    // The standard serializers would first copy every header and the socket's address.
    wrapSerializers: false,
    serializers: {
      req: ({ id, method, url }: Request) => ({
        id,
        method,
        path: redactUrl(url),
      }),
      res: ({ statusCode }: Response) => ({ statusCode }),
      // The error handler logs the real error; pino-http would add a synthetic one.
      err: () => undefined,
      error: serializeError,
    },
  });
}
