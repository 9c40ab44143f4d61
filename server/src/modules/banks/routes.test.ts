import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';

import { startTestServer } from '../../../test/support/testServer.js';
import { bankPageSchema } from './schemas.js';
import { seedBanks } from './seed.js';

const server = await startTestServer();

async function findBank(id: string) {
  const response = await server.request.get('/banks').expect(200);
  return bankPageSchema.parse(response.body).items.find(bank => bank.id === id);
}

beforeAll(() => seedBanks(server.seedContext));

test('serves a bank’s numbers with their date', async () => {
  expect(await findBank('sbi')).toMatchObject({
    missedCallNo: '09223766666',
    smsFormat: 'BAL',
    verifiedDate: '2026-12-14',
  });
});

test.each(['pnb', 'iob', 'uco', 'idbi', 'yes'])(
  'has no balance number for %s, where none is confirmed',
  async id => {
    expect(await findBank(id)).toMatchObject({
      missedCallNo: null,
      smsNumber: null,
    });
  },
);

test('omits a hidden bank, also after seeding again', async () => {
  await sql`update banks set is_hidden = true where id = 'federal'`.execute(
    server.database,
  );

  await seedBanks(server.seedContext);

  expect(await findBank('federal')).toBeUndefined();
});

test.each([
  ['a number with a USSD code', sql`missed_call_no = '*21*9876543210#'`],
  ['an SMS text without a number', sql`sms_format = 'BAL'`],
  [
    'an address without https',
    sql`net_banking_url = 'http://www.hdfc.bank.in'`,
  ],
])('the table refuses %s', async (_description, assignment) => {
  await expect(
    sql`update banks set ${assignment} where id = 'hdfc'`.execute(
      server.database,
    ),
  ).rejects.toThrow('violates check constraint');
});
