import { randomInt } from 'node:crypto';
import type { QueryResultRow } from 'pg';
import { ApiAccount, readSignInCode } from '../../../dev/api/apiAccount';
import { runSql } from '../../../dev/processes/postgres';

type BrandKitChanges = Parameters<ApiAccount['saveBrandKit']>[0];

/** Ten digits that no other test uses, because code requests are limited per number. */
export function createPhoneNumber(): string {
  return `98${randomInt(10_000_000, 100_000_000)}`;
}

/** The real API server. All tests of a run share it, each with its own accounts. */
export class TestServer {
  constructor(
    readonly apiUrl: string,
    private readonly databaseUrl: string,
  ) {}

  /** A new account with the sample brand kit, changed by `brandKit`, or with none when that is null. */
  async createAccount({
    brandKit,
  }: { brandKit?: BrandKitChanges | null } = {}): Promise<ApiAccount> {
    const account = await this.signIn(createPhoneNumber());
    if (brandKit !== null) {
      await account.saveBrandKit(brandKit);
    }
    return account;
  }

  signIn(identifier: string): Promise<ApiAccount> {
    return ApiAccount.signIn(this.apiUrl, identifier);
  }

  readSignInCode(identifier: string): Promise<string> {
    return readSignInCode(this.apiUrl, identifier);
  }

  runSql<Row extends QueryResultRow>(
    sql: string,
    parameters?: unknown[],
  ): Promise<Row[]> {
    return runSql<Row>(this.databaseUrl, sql, parameters);
  }
}
