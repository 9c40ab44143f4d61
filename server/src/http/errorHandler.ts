import type { ErrorRequestHandler } from 'express';

import {
  isDatabaseUnavailableError,
  isInvalidCharacterError,
  isMissingAccountViolation,
} from '../database/errors.js';
import type { Logger } from '../logger.js';
import {
  HttpError,
  PROBLEM_CONTENT_TYPE,
  createAccountDeletedError,
} from './problem.js';

/** The 4xx status that Express or its body parser attached to `error`. */
function getClientErrorStatus(error: unknown): number | null {
  const status =
    error instanceof Error && 'status' in error ? error.status : null;
  return typeof status === 'number' && status >= 400 && status < 500
    ? status
    : null;
}

function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  const clientErrorStatus = getClientErrorStatus(error);
  if (clientErrorStatus === 413) {
    return new HttpError(
      413,
      'payload_too_large',
      'The request body exceeds the size limit of this route',
    );
  }
  if (clientErrorStatus !== null) {
    return new HttpError(
      clientErrorStatus,
      'malformed_request',
      'The request URL, headers or body cannot be processed',
    );
  }
  if (isInvalidCharacterError(error)) {
    return new HttpError(
      400,
      'malformed_request',
      'The request contains a character that cannot be stored',
    );
  }
  if (isMissingAccountViolation(error)) {
    return createAccountDeletedError();
  }
  if (isDatabaseUnavailableError(error)) {
    return new HttpError(
      503,
      'database_unavailable',
      'The database is unavailable',
      { retryAfterSeconds: 5 },
    );
  }
  return new HttpError(
    500,
    'internal_error',
    'The server failed to process the request',
  );
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express recognises an error handler by its four parameters.
  return (error: unknown, request, response, _next) => {
    const problem = toHttpError(error).toProblem();
    if (problem.status >= 500) {
      logger.error({ error, requestId: request.id }, 'Request failed');
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (problem.retryAfterSeconds !== undefined) {
      response.set('Retry-After', String(problem.retryAfterSeconds));
    }
    if (problem.status === 401) {
      response.set('WWW-Authenticate', 'Bearer');
    }
    response
      .status(problem.status)
      .set('Cache-Control', 'no-store')
      .type(PROBLEM_CONTENT_TYPE)
      .json(problem);
  };
}
