import { STATUS_CODES } from 'node:http';
import { z } from 'zod';

export const PROBLEM_CONTENT_TYPE = 'application/problem+json';

export const problemSchema = z
  .object({
    type: z.string(),
    title: z.string(),
    status: z.int(),
    detail: z.string(),
    code: z
      .string()
      .meta({ description: 'Stable snake_case identifier of the error' }),
    errors: z
      .array(z.object({ path: z.string(), message: z.string() }))
      .optional(),
    retryAfterSeconds: z.int().optional(),
  })
  .meta({ id: 'Problem', description: 'RFC 9457 problem details' });

type Problem = z.infer<typeof problemSchema>;

/** An error that reaches the caller as problem details. `extensions` become extra members. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
    readonly extensions: Record<string, unknown> = {},
  ) {
    super(detail);
    this.name = 'HttpError';
  }

  toProblem(): Problem {
    return {
      type: 'about:blank',
      title: STATUS_CODES[this.status] ?? 'Error',
      status: this.status,
      detail: this.message,
      code: this.code,
      ...this.extensions,
    };
  }
}

export function createNotFoundError(detail: string): HttpError {
  return new HttpError(404, 'not_found', detail);
}

export function createValidationError(
  errors: NonNullable<Problem['errors']>,
): HttpError {
  const detail = errors
    .map(({ path, message }) => `${path}: ${message}`)
    .join('; ');
  return new HttpError(400, 'validation_failed', detail, { errors });
}

export function createAccountDeletedError(): HttpError {
  return new HttpError(
    410,
    'account_deleted',
    'The account of this token has been deleted',
  );
}
