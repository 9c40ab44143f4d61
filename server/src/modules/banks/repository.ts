import type { Database } from '../../database/connection.js';
import type { Bank } from './schemas.js';

/** The table's constraints cover every rule of `Bank`, so rows need no further validation. */
export function listBanks(database: Database): Promise<Bank[]> {
  return database
    .selectFrom('banks')
    .select([
      'id',
      'name',
      'aliases',
      'missedCallNo',
      'smsFormat',
      'smsNumber',
      'netBankingUrl',
      'verifiedDate',
      'asOfDate',
    ])
    .where('isHidden', '=', false)
    .orderBy(builder => builder.fn('lower', ['name']))
    .execute();
}
