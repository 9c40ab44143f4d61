import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import {
  createPhoneNumber,
  getWrongCode,
  startTestMessages,
} from '../../../test/support/messages.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { createLogger } from '../../logger.js';
import { IDENTIFIER_REQUEST_LIMIT, IP_REQUEST_LIMIT } from './service.js';

const logLines: string[] = [];
const messages = await startTestMessages();
const server = await startTestServer(
  { ...messages.environment, TRUSTED_PROXY_COUNT: '1' },
  createLogger('debug', { write: line => logLines.push(line) }),
);

const requestCode = (identifier: string) =>
  server.request.post('/auth/request').send({ identifier });
const verifyCode = (identifier: string, code: string) =>
  server.request.post('/auth/verify').send({ identifier, code });

async function receiveCode(identifier: string) {
  await requestCode(identifier).expect(204);
  return messages.getLatestCode(identifier);
}

async function sendWrongCodes(identifier: string, code: string, count: number) {
  for (let index = 0; index < count; index++) {
    await verifyCode(identifier, getWrongCode(code));
  }
}

describe('signing in', () => {
  it.each([
    ['SMS', '98765 43210', '+919876543210'],
    ['e-mail', ' Priya@Example.com ', 'priya@example.com'],
  ])(
    'exchanges a code sent by %s for a token',
    async (_channel, typedText, recipient) => {
      await requestCode(typedText).expect(204);
      const { body } = await verifyCode(
        typedText,
        messages.getLatestCode(recipient),
      ).expect(200);

      await server.request
        .post('/auth/logout')
        .auth(body.token, { type: 'bearer' })
        .expect(204);
    },
  );

  it('returns the same account for every spelling of a number', async () => {
    const first = await verifyCode(
      '9160912345',
      await receiveCode('+919160912345'),
    );
    const second = await verifyCode(
      '919160912345',
      await receiveCode('+919160912345'),
    );

    expect(second.body.userId).toBe(first.body.userId);
    expect(second.body.token).not.toBe(first.body.token);
  });

  it.each(['+919000012345', 'asha@example.com'])(
    'writes to %s in the requested language',
    async identifier => {
      await server.request
        .post('/auth/request')
        .send({ identifier, language: 'gu' });

      expect(messages.listMessages()[0]?.text).toMatch(/^\d{6} તમારો/);
    },
  );

  it.each([
    '12345',
    '2612345678',
    '+14155552671',
    'priya@',
    'a@b.in, c@d.in',
    '',
  ])('refuses the identifier "%s"', async identifier => {
    const { body } = await requestCode(identifier).expect(400);

    expect(body.errors[0].path).toBe('body.identifier');
  });

  it('answers alike for a known and an unknown identifier', async () => {
    const { identifier } = await server.signIn(createPhoneNumber());

    const knownResponse = await verifyCode(identifier, '123456');
    const unknownResponse = await verifyCode(createPhoneNumber(), '123456');

    expect(knownResponse.body).toEqual(unknownResponse.body);
  });

  it('keeps codes, tokens and identifiers out of the log', async () => {
    const identifier = createPhoneNumber();
    const code = await receiveCode(identifier);
    const { body } = await verifyCode(identifier, code);
    await server.request
      .get(`/profile?phone=${identifier}`)
      .auth(body.token, { type: 'bearer' });

    const log = logLines.join('');
    expect(log).toContain('/auth/verify');
    expect(log).not.toMatch(
      new RegExp(`\\b${code}\\b|${body.token}|${identifier.slice(3)}`),
    );
  });
});

describe('a code', () => {
  it('works once', async () => {
    const identifier = createPhoneNumber();
    const code = await receiveCode(identifier);
    await verifyCode(identifier, code).expect(200);

    await verifyCode(identifier, code).expect(400);
  });

  it('creates one session when it arrives several times at once', async () => {
    const identifier = createPhoneNumber();
    const code = await receiveCode(identifier);

    const responses = await Promise.all(
      Array.from({ length: 8 }, () => verifyCode(identifier, code)),
    );

    expect(responses.filter(response => response.status === 200)).toHaveLength(
      1,
    );
  });

  it('expires after ten minutes', async () => {
    const identifier = createPhoneNumber();
    const code = await receiveCode(identifier);
    await sql`update sign_in_codes set expires_at = expires_at - interval '10 minutes'`.execute(
      server.database,
    );

    const { body } = await verifyCode(identifier, code).expect(400);

    expect(body.code).toBe('code_expired');
  });

  it('is replaced by a resend', async () => {
    const identifier = createPhoneNumber();
    const firstCode = await receiveCode(identifier);
    const secondCode = await receiveCode(identifier);

    await verifyCode(
      identifier,
      firstCode === secondCode ? getWrongCode(firstCode) : firstCode,
    ).expect(400);
    await verifyCode(identifier, secondCode).expect(200);
  });

  it('does not work for another identifier', async () => {
    const code = await receiveCode(createPhoneNumber());

    await verifyCode(createPhoneNumber(), code).expect(400);
  });

  it('reports the remaining attempts when it is wrong', async () => {
    const identifier = createPhoneNumber();

    const { body } = await verifyCode(
      identifier,
      getWrongCode(await receiveCode(identifier)),
    ).expect(400);

    expect(body).toMatchObject({
      code: 'invalid_code',
      remainingAttemptCount: 4,
    });
  });
});

describe('the lock', () => {
  it('follows five wrong codes across a resend and across spellings', async () => {
    const identifier = createPhoneNumber();
    await sendWrongCodes(identifier.slice(3), await receiveCode(identifier), 4);
    const code = await receiveCode(identifier);

    const response = await verifyCode(identifier, getWrongCode(code)).expect(
      429,
    );

    expect(response.body.code).toBe('identifier_locked');
    expect(response.headers['retry-after']).toBe('900');
  });

  it('refuses the correct code and a new request', async () => {
    const identifier = createPhoneNumber();
    const code = await receiveCode(identifier);
    await sendWrongCodes(identifier, code, 5);

    await verifyCode(identifier, code).expect(429);
    await requestCode(identifier).expect(429);
  });

  it('lets simultaneous guesses compare no more than five codes', async () => {
    const identifier = createPhoneNumber();
    const wrongCode = getWrongCode(await receiveCode(identifier));

    const responses = await Promise.all(
      Array.from({ length: 20 }, () => verifyCode(identifier, wrongCode)),
    );

    expect(responses.filter(response => response.status === 400)).toHaveLength(
      4,
    );
  });

  it('ends after 15 minutes, with the old code invalid', async () => {
    const identifier = createPhoneNumber();
    const code = await receiveCode(identifier);
    await sendWrongCodes(identifier, code, 5);
    await sql`update sign_in_codes set locked_until = locked_until - interval '15 minutes'`.execute(
      server.database,
    );

    await verifyCode(identifier, code).expect(400);
    await verifyCode(identifier, await receiveCode(identifier)).expect(200);
  });
});

describe('code requests', () => {
  it('are limited for each identifier', async () => {
    const identifier = createPhoneNumber();
    for (let count = 0; count < IDENTIFIER_REQUEST_LIMIT.maxCount; count++) {
      await requestCode(identifier).expect(204);
    }

    const response = await requestCode(identifier.slice(3)).expect(429);

    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('are limited for each IP address', async () => {
    const { rateLimiter } = server.dependencies;
    await Promise.all(
      Array.from({ length: IP_REQUEST_LIMIT.maxCount }, () =>
        rateLimiter.consume(IP_REQUEST_LIMIT, '192.0.2.1'),
      ),
    );

    await requestCode(createPhoneNumber())
      .set('X-Forwarded-For', '192.0.2.1')
      .expect(429);
    await requestCode(createPhoneNumber())
      .set('X-Forwarded-For', '192.0.2.2')
      .expect(204);
  });
});
