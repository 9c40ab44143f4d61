import type { Insertable, Selectable, Updateable } from 'kysely';

import type { Database } from '../../database/connection.js';
import type { SignInCodes } from '../../database/schema.js';

export type SignInCode = Selectable<SignInCodes>;

/** Creates the identifier's row if it is missing, and locks it until `transaction` ends. */
export function upsertAndLockSignInCode(
  transaction: Database,
  row: Insertable<SignInCodes>,
): Promise<SignInCode> {
  return transaction
    .insertInto('signInCodes')
    .values(row)
    .onConflict(conflict =>
      conflict
        .column('identifierHash')
        .doUpdateSet({ identifierHash: row.identifierHash }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function lockSignInCode(
  transaction: Database,
  identifierHash: Buffer,
): Promise<SignInCode | undefined> {
  return transaction
    .selectFrom('signInCodes')
    .selectAll()
    .where('identifierHash', '=', identifierHash)
    .forUpdate()
    .executeTakeFirst();
}

export async function updateSignInCode(
  database: Database,
  identifierHash: Buffer,
  changes: Updateable<SignInCodes>,
): Promise<void> {
  await database
    .updateTable('signInCodes')
    .set(changes)
    .where('identifierHash', '=', identifierHash)
    .execute();
}

export async function deleteSignInCode(
  database: Database,
  identifierHash: Buffer,
): Promise<void> {
  await database
    .deleteFrom('signInCodes')
    .where('identifierHash', '=', identifierHash)
    .execute();
}

export async function deleteSignInCodesExpiredBefore(
  database: Database,
  time: Date,
): Promise<void> {
  await database
    .deleteFrom('signInCodes')
    .where('expiresAt', '<', time)
    .execute();
}

/** Returns the id of the identifier's account, which is created at the first sign-in. */
export async function upsertAccount(
  database: Database,
  identifier: string,
): Promise<string> {
  const { id } = await database
    .insertInto('accounts')
    .values({ identifier })
    .onConflict(conflict =>
      conflict.column('identifier').doUpdateSet({ identifier }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
