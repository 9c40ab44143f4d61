import { beforeEach, describe, expect, it } from 'vitest';

import { startTestServer } from '../../../test/support/testServer.js';
import { seedOccasions } from './seed.js';

const { database, seedContext } = await startTestServer();

async function readDates(occasionId: string) {
  const rows = await database
    .selectFrom('occasionDates')
    .select('date')
    .where('occasionId', '=', occasionId)
    .orderBy('date')
    .execute();
  return rows.map(row => row.date);
}

beforeEach(async () => {
  await database.deleteFrom('occasions').execute();
  await seedOccasions(seedContext);
});

describe('seedOccasions', () => {
  it('stores one date for each year, also when it is repeated', async () => {
    await seedOccasions(seedContext);

    expect(await readDates('diwali')).toEqual(['2027-10-29', '2028-10-17']);
  });

  it('keeps a date that an editor corrected', async () => {
    await database
      .updateTable('occasionDates')
      .set({ date: '2027-03-11' })
      .where('date', '=', '2027-03-10')
      .execute();

    await seedOccasions(seedContext);

    expect(await readDates('eid-al-fitr')).toEqual([
      '2027-03-11',
      '2028-02-27',
    ]);
  });
});
