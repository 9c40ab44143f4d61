import { STARTER_BANKS } from '../../../content/banks.js';
import type { Seeder } from '../../seed/types.js';

export const seedBanks: Seeder = async ({ database }) => {
  await database
    .insertInto('banks')
    .values(STARTER_BANKS)
    .onConflict(conflict => conflict.doNothing())
    .execute();
};
