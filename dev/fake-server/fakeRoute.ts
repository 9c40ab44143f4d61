import type { paths } from '../../src/api/schema';

export type Method = 'get' | 'post' | 'put' | 'delete';

/** The API paths that have an operation for `M`. */
export type PathOf<M extends Method> = {
  [Path in keyof paths]: paths[Path][M] extends object ? Path : never;
}[keyof paths];

type Content<Message> = Message extends {
  content: { 'application/json': infer Json };
}
  ? Json
  : Message extends { content: object }
    ? Blob
    : void;

type ResponseOf<Operation> = Operation extends { responses: infer Responses }
  ? Content<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

type RequestOf<Operation> = Operation extends {
  parameters: { path?: infer Params; query?: infer Query };
  requestBody?: infer Body;
}
  ? {
      params: NonNullable<Params>;
      query: NonNullable<Query>;
      body: Body extends { content: { 'application/json': infer Json } }
        ? Json
        : unknown;
    }
  : never;

export interface FakeRequest {
  params: Record<string, string>;
  query: Record<string, unknown>;
  body: unknown;
}

export interface FakeRoute {
  method: Method;
  /** An OpenAPI path template, such as `/templates/{id}`. */
  path: string;
  handleRequest(request: FakeRequest): unknown;
}

/** Thrown by a handler to answer with problem details. */
export class FakeProblem extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly extensions: Record<string, unknown> = {},
  ) {
    super(code);
  }
}

/** The request and the response are typed from the server's OpenAPI file. Return a Blob for a file. */
export function defineFakeRoute<M extends Method, Path extends PathOf<M>>(
  method: M,
  path: Path,
  handleRequest: (
    request: RequestOf<paths[Path][M]>,
  ) => ResponseOf<paths[Path][M]> | Promise<ResponseOf<paths[Path][M]>>,
): FakeRoute {
  return {
    method,
    path,
    handleRequest: handleRequest as unknown as FakeRoute['handleRequest'],
  };
}

/** Returns `value`, or answers 404 when there is none. */
export function requireFound<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) {
    throw new FakeProblem(404, 'not_found');
  }
  return value;
}
