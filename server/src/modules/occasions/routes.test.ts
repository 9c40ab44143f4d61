import { expect, it } from 'vitest';

import { startTestServer } from '../../../test/support/testServer.js';

const { request, database } = await startTestServer();

it('lists each coming occurrence in date order, with the date unshifted', async () => {
  await database
    .insertInto('occasions')
    .values({ id: 'holi', nameEn: 'Holi', nameHi: 'होली', nameGu: 'હોળી' })
    .execute();
  const dates = ['2099-03-07', '2020-03-10', '2098-03-18'];
  await database
    .insertInto('occasionDates')
    .values(dates.map(date => ({ occasionId: 'holi', date })))
    .execute();

  const { body } = await request.get('/occasions');

  const names = { en: 'Holi', hi: 'होली', gu: 'હોળી' };
  expect(body).toEqual({
    items: [
      { id: 'holi-2098-03-18', occasionId: 'holi', date: '2098-03-18', names },
      { id: 'holi-2099-03-07', occasionId: 'holi', date: '2099-03-07', names },
    ],
    nextPage: null,
  });
});
