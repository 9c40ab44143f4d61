import type { IncomingHttpHeaders } from 'node:http';
import type { z } from 'zod';

import type { JsonBody } from './jsonText.js';

export interface Session {
  accountId: string;
  tokenHash: Buffer;
}

/** A response other than JSON: inline content, or a file sent with range support. */
export type RawResponse = {
  status?: number;
  headers?: Record<string, string>;
} & ({ content: string | Buffer } | { filePath: string });

export interface UploadOptions<FileField extends string = string> {
  /** Each field carries exactly one file. Text fields are validated by `body`. */
  fileFields: readonly FileField[];
  maxFileBytes: number;
}

/** With `optional`, a request may omit the token, but a token that it sends must be valid. */
type Auth = 'none' | 'optional' | 'required';
interface SessionByAuth {
  none: undefined;
  optional: Session | undefined;
  required: Session;
}
type OptionalSchema = z.ZodType | undefined;
type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

export interface RouteRequest {
  params: unknown;
  query: unknown;
  body: unknown;
  files: Record<string, Buffer>;
  session: Session | undefined;
  headers: IncomingHttpHeaders;
  ipAddress: string;
}

interface RouteOptions {
  method: 'get' | 'post' | 'put' | 'delete';
  /** Express syntax, such as `/templates/:id`. */
  path: string;
  operationId: string;
  summary: string;
  /** The default is `json`; `form` is `application/x-www-form-urlencoded`. */
  bodyFormat?: 'json' | 'form';
  /** The default is 32 KiB. */
  maxBodyBytes?: number;
  /** The default is 200, or 204 for a route with neither `response` nor `contentType`. */
  status?: number;
  /** Documents the statuses that the handler throws, with the schema of any extended problem. */
  errors?: Record<number, string | { description: string; schema: z.ZodType }>;
}

export interface Route extends RouteOptions {
  auth: Auth;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  upload?: UploadOptions;
  response?: z.ZodType;
  contentType?: string;
  handler: (request: RouteRequest) => unknown;
}

type HandlerResult<Response, ContentType> = Response extends z.ZodType
  ? JsonBody<z.output<Response>>
  : ContentType extends string
    ? RawResponse
    : void;

/** Declares a route once for validation, handler types and the OpenAPI document. */
export function defineRoute<
  RouteAuth extends Auth,
  Params extends z.ZodObject | undefined = undefined,
  Query extends z.ZodObject | undefined = undefined,
  Body extends OptionalSchema = undefined,
  Response extends OptionalSchema = undefined,
  ContentType extends string | undefined = undefined,
  FileField extends string = never,
>(
  definition: RouteOptions & {
    auth: RouteAuth;
    params?: Params;
    query?: Query;
    body?: Body;
    upload?: UploadOptions<FileField>;
    /** The schema of a JSON response. */
    response?: Response;
    /** The media type of a `RawResponse`. */
    contentType?: ContentType;
    handler: (request: {
      params: Parsed<Params>;
      query: Parsed<Query>;
      body: Parsed<Body>;
      files: Record<FileField, Buffer>;
      session: SessionByAuth[RouteAuth];
      headers: IncomingHttpHeaders;
      ipAddress: string;
    }) => NoInfer<
      | HandlerResult<Response, ContentType>
      | Promise<HandlerResult<Response, ContentType>>
    >;
  },
): Route {
  // The router validates each request with these same schemas before it calls the handler.
  return definition as unknown as Route;
}
