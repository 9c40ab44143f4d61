import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { ApiAccount } from './api/apiAccount';
import { demoIdentifier } from './api/testLogin';
import { readDatabaseUrl, runSql } from './processes/postgres';
import { normalizePhoneNumber } from '../src/utils/phoneNumber';

interface DemoModule {
  seedDemoData(account: ApiAccount): Promise<void>;
}

const demoDirectory = path.join(__dirname, 'demo');

// Asks the database, because signing in at every start would use up the number's code requests.
async function hasDemoProfile(): Promise<boolean> {
  const rows = await runSql(
    readDatabaseUrl(),
    'select 1 from accounts join profiles on profiles.account_id = accounts.id where accounts.identifier = $1',
    [normalizePhoneNumber(demoIdentifier)],
  );
  return rows.length > 0;
}

/** Fills the demo account from dev/demo/ through the API, unless it already has a brand kit. */
export async function seedDemoAccount(apiUrl: string): Promise<void> {
  if (await hasDemoProfile()) {
    return;
  }
  const account = await ApiAccount.signIn(apiUrl, demoIdentifier);
  await account.saveBrandKit();
  for (const fileName of (await readdir(demoDirectory)).sort()) {
    console.log(`Adding demo data: ${path.parse(fileName).name}`);
    const { seedDemoData }: DemoModule = require(
      path.join(demoDirectory, fileName),
    );
    await seedDemoData(account);
  }
}
