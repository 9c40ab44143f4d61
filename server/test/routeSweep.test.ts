import { describe, expect, it } from 'vitest';

import { getRequestContentType } from '../src/http/requestBody.js';
import type { Route } from '../src/http/route.js';
import { getSuccessStatus } from '../src/http/router.js';
import {
  ROUTES,
  buildSample,
  createSampleAgent,
  getSampleUrl,
  sendSample,
  type SampleRequest,
} from './support/sampleRequests.js';
import { startSampleServer } from './support/sampleServer.js';

const server = await startSampleServer();

const MALFORMED_TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '-1',
  '1.5',
  '99999999999999999999',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
  "'%_\\",
  '__proto__',
  'क'.repeat(900),
];
const MALFORMED_VALUES = [
  ...MALFORMED_TEXTS,
  '\uD83D',
  null,
  true,
  -1,
  1e300,
  [],
  [null],
  ['\0'],
  [{}],
  {},
];

function selectRoutes(
  isIncluded: (route: Route) => unknown,
): [string, Route][] {
  return ROUTES.filter(isIncluded).map(route => [
    `${route.method.toUpperCase()} ${route.path}`,
    route,
  ]);
}

async function prepareRequest(route: Route) {
  const agent = await createSampleAgent(server);
  return { agent, sample: await buildSample(server, route, agent) };
}

/** Returns copies of `sample` in which one parameter, field or file is malformed. */
function listMalformedSamples(
  route: Route,
  sample: SampleRequest,
): SampleRequest[] {
  const replaceEach = (
    location: keyof SampleRequest,
    names: string[],
    values: unknown[],
  ) =>
    names.flatMap(name =>
      values.map(value => ({
        ...sample,
        [location]: { ...sample[location], [name]: value },
      })),
    );
  const isJson = getRequestContentType(route) === 'application/json';
  return [
    ...replaceEach(
      'params',
      Object.keys(route.params?.shape ?? {}),
      MALFORMED_TEXTS,
    ),
    ...replaceEach(
      'query',
      Object.keys(route.query?.shape ?? {}),
      MALFORMED_TEXTS,
    ),
    ...replaceEach(
      'body',
      Object.keys(sample.body ?? {}),
      isJson ? MALFORMED_VALUES : MALFORMED_TEXTS,
    ),
    ...replaceEach('files', Object.keys(sample.files ?? {}), [
      Buffer.alloc(0),
      Buffer.from('not an image'),
    ]),
  ];
}

it.each(selectRoutes(() => true))(
  '%s accepts its sample request and answers as declared',
  async (_name, route) => {
    const { agent, sample } = await prepareRequest(route);

    const response = await sendSample(server, route, sample, agent.headers);

    expect(response.status).toBe(getSuccessStatus(route));
    expect(route.response?.safeParse(response.body).error).toBeUndefined();
  },
);

it.each(
  selectRoutes(
    route => route.params ?? route.query ?? route.body ?? route.upload,
  ),
)('%s never answers malformed input with a 5xx', async (_name, route) => {
  const { agent, sample } = await prepareRequest(route);
  const failures = [];

  for (const malformedSample of listMalformedSamples(route, sample)) {
    // Every input must reach the handler, not stop at a rate limit.
    await server.database.deleteFrom('rateLimits').execute();
    const { status } = await sendSample(
      server,
      route,
      malformedSample,
      agent.headers,
    );
    if (status >= 500) {
      failures.push(malformedSample);
    }
  }

  expect(failures).toEqual([]);
});

describe.each(selectRoutes(route => route.auth === 'required'))(
  '%s',
  (_name, route) => {
    it('answers a missing token with 401', async () => {
      const { sample } = await prepareRequest(route);

      await sendSample(server, route, sample).expect(401);
    });

    it("answers a deleted account's token with 410", async () => {
      const { agent, sample } = await prepareRequest(route);
      await server.request.delete('/account').set(agent.headers);

      await sendSample(server, route, sample, agent.headers).expect(410);
    });
  },
);

// A draft's slug names nothing that exists, so any account may save any slug.
it.each(
  selectRoutes(
    route =>
      route.auth === 'required' &&
      route.params &&
      route.operationId !== 'saveWebsiteDraft',
  ),
)("%s refuses another account's id", async (_name, route) => {
  const { sample } = await prepareRequest(route);
  const otherAgent = await createSampleAgent(server);

  const { status } = await sendSample(
    server,
    route,
    sample,
    otherAgent.headers,
  );

  expect([404, 409]).toContain(status);
});

describe.each(selectRoutes(route => route.body ?? route.upload))(
  '%s',
  (_name, route) => {
    const contentType = getRequestContentType(route);

    async function sendRawBody(type: string, body: string) {
      const { agent, sample } = await prepareRequest(route);
      return server.request[route.method](getSampleUrl(route, sample))
        .set(agent.headers)
        .set('Content-Type', type)
        .send(body);
    }

    it.each(['', '{"a":', 'null', '[]'])(
      'answers the body %j with 400',
      async body => {
        expect((await sendRawBody(contentType, body)).status).toBe(400);
      },
    );

    it('answers another content type with 415', async () => {
      expect((await sendRawBody('text/plain', 'text')).status).toBe(415);
    });

    it('answers an oversized body with 413', async () => {
      const { agent, sample } = await prepareRequest(route);
      const { upload } = route;
      const oversizedSample = upload
        ? {
            ...sample,
            files: Object.fromEntries(
              upload.fileFields.map(field => [
                field,
                Buffer.alloc(upload.maxFileBytes + 1),
              ]),
            ),
          }
        : {
            ...sample,
            body: { padding: 'a'.repeat(route.maxBodyBytes ?? 100_000) },
          };

      await sendSample(server, route, oversizedSample, agent.headers).expect(
        413,
      );
    });
  },
);

it.each(selectRoutes(route => route.method === 'get' && route.auth === 'none'))(
  '%s answers a matching ETag with 304',
  async (_name, route) => {
    const { sample } = await prepareRequest(route);
    const { etag = '' } = (await sendSample(server, route, sample)).headers;

    await sendSample(server, route, sample, { 'If-None-Match': etag }).expect(
      304,
    );
  },
);

it.each([
  ['/unknown', 404],
  ['/templates/%E0%A4', 400],
])('answers %s with %i problem details', async (path, status) => {
  await server.request
    .get(path)
    .expect(status)
    .expect('Content-Type', /application\/problem\+json/);
});
