import { dependencies } from '../../../package.json';
import licenses from './licenses.json';

it('lists every dependency; run `npm run generate:licenses` after adding one', () => {
  expect(licenses.map(entry => entry.name)).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});
