import { sql } from 'kysely';

import type { Database } from '../../database/connection.js';
import { executeRead } from '../../database/executeRead.js';
import { createSearchPatterns } from '../../database/search.js';
import type { Dependencies } from '../../dependencies.js';
import { JsonText, type JsonBody } from '../../http/jsonText.js';
import { getRowRange, type Page, type RowRange } from '../../http/paging.js';
import type { Dividend, Fund, NavPoint } from './schemas.js';

interface SeriesItems {
  fundNavs: NavPoint;
  fundDividends: Dividend;
}

export type SeriesTable = keyof SeriesItems;
export type SeriesPage<Table extends SeriesTable> = JsonBody<
  Page<SeriesItems[Table]>
>;

export interface FundAmount {
  code: number;
  date: string;
  amount: number;
}

export interface FundDetails {
  code: number;
  name: string;
  fundHouse: string | null;
  category: string | null;
  date: string;
}

/** About twenty years of trading days. */
const SERIES_PAGE_SIZE = 5000;
const AMOUNT_FIELD_NAMES = { fundNavs: 'nav', fundDividends: 'amount' };

/** Lists funds that have a NAV, by name. Every word of `search` must occur in the name. */
export function listFunds(
  database: Database,
  filter: { code?: number; search?: string },
  { limit, offset }: RowRange,
): Promise<Fund[]> {
  let query = database
    .selectFrom('funds')
    .innerJoinLateral(
      builder =>
        builder
          .selectFrom('fundNavs')
          .select(['amount', 'date'])
          .whereRef('fundCode', '=', 'funds.code')
          .orderBy('date', 'desc')
          .limit(1)
          .as('latest'),
      join => join.onTrue(),
    )
    .select([
      'code',
      'name',
      'fundHouse',
      'category',
      'latest.amount as latestNav',
      'latest.date as latestNavDate',
    ]);
  if (filter.code !== undefined) {
    query = query.where('code', '=', filter.code);
  }
  for (const pattern of createSearchPatterns(filter.search ?? '')) {
    query = query.where('name', 'ilike', pattern);
  }
  return query
    .orderBy('name')
    .orderBy('code')
    .limit(limit)
    .offset(offset)
    .execute();
}

/** Loads a page of `table`, oldest first. Returns undefined when the fund has no NAV. */
export async function findSeriesPage<Table extends SeriesTable>(
  dependencies: Dependencies,
  table: Table,
  code: number,
  pageNumber: number,
): Promise<SeriesPage<Table> | undefined> {
  const { offset } = getRowRange(pageNumber, SERIES_PAGE_SIZE);
  // A date and a number need no escaping, and concat takes 60 % of the time of to_json.
  const query = sql<{ itemsText: string | null; isFull: boolean }>`
    select string_agg(concat('{"date":"', date, '","${sql.raw(AMOUNT_FIELD_NAMES[table])}":', amount, '}'), ',') as "itemsText",
      count(*) = ${SERIES_PAGE_SIZE} as "isFull"
    from (
      select date, amount from ${sql.table(table)}
      where fund_code = ${code} order by date limit ${sql.lit(SERIES_PAGE_SIZE)} offset ${sql.lit(offset)}
    ) as page
    having exists (select from fund_navs where fund_code = ${code})
  `;
  const [page] = await executeRead(dependencies, query, {
    isPlanReusable: pageNumber === 1,
  });
  return (
    page && {
      items: new JsonText(`[${page.itemsText ?? ''}]`),
      nextPage: page.isFull ? pageNumber + 1 : null,
    }
  );
}

export async function listMissingFundCodes(
  database: Database,
  codes: number[],
): Promise<number[]> {
  const { rows } = await sql<{ code: number }>`
    select unnest(${codes}::integer[]) as code except select code from funds
  `.execute(database);
  return rows.map(row => row.code);
}

/** `funds` must not repeat a code. Older details never replace newer ones. */
export async function upsertFunds(
  database: Database,
  funds: FundDetails[],
): Promise<void> {
  await sql`
    insert into funds (code, name, fund_house, category, details_date)
    select * from unnest(
      ${funds.map(fund => fund.code)}::integer[],
      ${funds.map(fund => fund.name)}::text[],
      ${funds.map(fund => fund.fundHouse)}::text[],
      ${funds.map(fund => fund.category)}::text[],
      ${funds.map(fund => fund.date)}::date[]
    )
    on conflict (code) do update set
      name = excluded.name,
      fund_house = coalesce(excluded.fund_house, funds.fund_house),
      category = coalesce(excluded.category, funds.category),
      details_date = excluded.details_date
    where excluded.details_date > funds.details_date
  `.execute(database);
}

/** `rows` must not repeat a code and date. Returns the number of rows added or changed. */
export async function upsertAmounts(
  database: Database,
  table: SeriesTable,
  rows: FundAmount[],
): Promise<number> {
  const { numAffectedRows } = await sql`
    insert into ${sql.table(table)} as stored (fund_code, date, amount)
    select * from unnest(
      ${rows.map(row => row.code)}::integer[],
      ${rows.map(row => row.date)}::date[],
      ${rows.map(row => row.amount)}::double precision[]
    )
    on conflict (fund_code, date) do update set amount = excluded.amount
    where stored.amount <> excluded.amount
  `.execute(database);
  return Number(numAffectedRows);
}
