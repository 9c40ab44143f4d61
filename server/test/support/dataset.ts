import { sql } from 'kysely';

import type { Database } from '../../src/database/connection.js';
import { seedBanks } from '../../src/modules/banks/seed.js';
import { seedOccasions } from '../../src/modules/occasions/seed.js';
import { seedQuestions } from '../../src/modules/questions/seed.js';
import { seedRates } from '../../src/modules/rates/seed.js';
import type { SeedContext } from '../../src/seed/types.js';
import { publishVideoTemplate } from './videos.js';

export interface DatasetSize {
  templateCount: number;
  articleCount: number;
  fundCount: number;
  accountCount: number;
}

export const SMALL_DATASET: DatasetSize = {
  templateCount: 30,
  articleCount: 30,
  fundCount: 3,
  accountCount: 3,
};

export const VIDEO_TEMPLATE = { id: 'video-en', width: 320, height: 320 };

/** Three languages for each design. One design in ten has an occasion, and one in a hundred a rare word. */
async function insertTemplates(
  database: Database,
  count: number,
): Promise<void> {
  await sql`
    insert into templates (id, design_id, title, category, language, media_path, thumb_path, width, height, safe_zone, tags, occasion_id, sort_order, published_at)
    select 'template-' || number, 'design-' || design, 'Poster ' || design,
      (enum_range(null::template_category))[1 + design % 8], (enum_range(null::language_code))[1 + number % 3],
      'templates/' || number || '.jpg', 'templates/' || number || '.webp', 1080, 1080, '{"x":36,"y":720,"w":1008,"h":324}',
      array['insurance', 'बीमा', 'વીમો', 'topic-' || design % 40] || case when design % 100 = 0 then array['દિવાળી'] end,
      case when design % 10 = 1 then occasion_ids[1 + design / 10 % cardinality(occasion_ids)] end,
      design % 500, now() - make_interval(hours => design)
    from generate_series(1, ${count}::integer) as number,
      lateral (select number / 3 as design) as designs,
      (select array_agg(id order by id) as occasion_ids from occasions) as all_occasions
  `.execute(database);
}

/** In batches, because every row of one transaction adds a version to the single content_clock row. */
async function insertArticles(
  database: Database,
  count: number,
): Promise<void> {
  const batchSize = 250;
  for (let first = 1; first <= count; first += batchSize) {
    await sql`
      insert into content (id, kind, language, title, summary, body, details)
      select 'article-' || number, 'article', (enum_range(null::language_code))[1 + number % 3], 'Article ' || number,
        'A summary of the change.', repeat('A sentence about insurance. ', 30), '{"eventDate":null}'
      from generate_series(${first}::integer, ${Math.min(count, first + batchSize - 1)}::integer) as number
    `.execute(database);
  }
}

/** The first fund has ten years of daily NAVs, and every other one its latest. */
async function insertFunds(database: Database, count: number): Promise<void> {
  await sql`
    with new_funds as (
      insert into funds (code, name)
      select 100000 + number, 'House' || number % 45 || ' Equity Fund Series ' || number from generate_series(1, ${count}::integer) as number
      returning code
    )
    insert into fund_navs (fund_code, date, amount)
    select code, current_date - age, 100 - age / 50.0
    from new_funds, generate_series(0, case when code = 100001 then 2500 else 0 end) as age
  `.execute(database);
}

/** Each has a session, a profile and a published website. */
async function insertAccounts(
  database: Database,
  count: number,
): Promise<void> {
  await sql`
    with new_accounts as (
      insert into accounts (identifier) select 'agent-' || number || '@pehchaan.test' from generate_series(1, ${count}::integer) as number
      returning id, split_part(identifier, '@', 1) as slug, '{"bio":"","planIds":[],"language":"en","design":"classic"}'::jsonb as content
    ), new_sessions as (
      insert into sessions (token_hash, account_id) select sha256(uuid_send(id)), id from new_accounts
    ), new_profiles as (
      insert into profiles (account_id, id, name, designation, phone, whatsapp, city, languages, updated_at)
      select id, id, slug, '', '+919876543210', '', '', '{}', now() from new_accounts
    ), new_slugs as (
      insert into website_slugs (slug, account_id) select slug, id from new_accounts
    )
    insert into websites (account_id, draft_slug, draft_content, published_slug, published_content, published_at)
    select id, slug, content, slug, content, now() from new_accounts
  `.execute(database);
}

/** Fills a migrated database with the starter tables and generated rows. Only the video template has a media file. */
export async function insertDataset(
  context: SeedContext,
  size: DatasetSize,
): Promise<void> {
  const { database } = context;
  for (const seed of [seedOccasions, seedRates, seedBanks, seedQuestions]) {
    await seed(context);
  }
  await insertTemplates(database, size.templateCount);
  await publishVideoTemplate(context, VIDEO_TEMPLATE);
  await insertArticles(database, size.articleCount);
  await insertFunds(database, size.fundCount);
  await insertAccounts(database, size.accountCount);
}
