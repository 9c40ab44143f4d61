import { fakeApiUrl } from './fixtures/addresses';
import {
  FakeProblem,
  type FakeRequest,
  type FakeRoute,
  type Method,
  type PathOf,
} from './fakeRoute';
import { createFakeRoutes } from './routes';

export interface ReceivedRequest extends Omit<FakeRequest, 'params'> {
  method: string;
  path: string;
}

export interface FakeResponse {
  status: number;
  headers: Record<string, string>;
  data: unknown;
}

function matchPath(
  template: string,
  path: string,
): FakeRequest['params'] | null {
  const pattern = template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)');
  const match = new RegExp(`^${pattern}$`).exec(path);
  return (
    match &&
    Object.fromEntries(
      Object.entries(match.groups ?? {}).map(([name, value]) => [
        name,
        decodeURIComponent(value),
      ]),
    )
  );
}

function createProblemResponse({
  status,
  code,
  extensions,
}: FakeProblem): FakeResponse {
  const { retryAfterSeconds } = extensions;
  return {
    status,
    headers: retryAfterSeconds
      ? { 'retry-after': String(retryAfterSeconds) }
      : {},
    data: {
      type: 'about:blank',
      title: code,
      detail: code,
      status,
      code,
      ...extensions,
    },
  };
}

/** Answers the API's routes from fixtures, in process. It repeats none of the real server's rules. */
export class FakeServer {
  readonly url = fakeApiUrl;
  readonly requests: ReceivedRequest[] = [];
  private routes = createFakeRoutes();

  /** Gives `route` precedence over the fixtures. Returns a function that removes it again. */
  overrideRoute(route: FakeRoute): () => void {
    this.routes = [route, ...this.routes];
    return () => {
      this.routes = this.routes.filter(candidate => candidate !== route);
    };
  }

  failRoute<M extends Method>(
    method: M,
    path: PathOf<M>,
    problem = new FakeProblem(500, 'internal_error'),
  ): () => void {
    return this.overrideRoute({
      method,
      path,
      handleRequest: () => Promise.reject(problem),
    });
  }

  async handleRequest(request: ReceivedRequest): Promise<FakeResponse> {
    this.requests.push(request);
    try {
      const data = await this.callRoute(request);
      return { status: data === undefined ? 204 : 200, headers: {}, data };
    } catch (error) {
      if (error instanceof FakeProblem) {
        return createProblemResponse(error);
      }
      throw error;
    }
  }

  private callRoute(request: ReceivedRequest): unknown {
    for (const route of this.routes) {
      const params =
        route.method === request.method && matchPath(route.path, request.path);
      if (params) {
        return route.handleRequest({ ...request, params });
      }
    }
    throw new FakeProblem(404, 'not_found');
  }
}
