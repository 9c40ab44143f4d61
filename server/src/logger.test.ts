import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { startTestServer } from '../test/support/testServer.js';
import { serializeError } from './logger.js';

const { database, signIn } = await startTestServer();

it.each([
  ['a data exception', sql`select ${'priya@example.com'}::uuid`],
  [
    'a constraint violation',
    sql`insert into accounts (identifier) values (${'priya@example.com'})`,
  ],
])(
  'omits the values that PostgreSQL quotes in %s',
  async (_description, statement) => {
    await signIn('priya@example.com');

    const serializedError = await statement
      .execute(database)
      .catch(serializeError);

    expect(serializedError).toHaveProperty('code');
    expect(JSON.stringify(serializedError)).not.toContain('priya');
  },
);
