create table websites (
  account_id uuid primary key references accounts (id) on delete cascade,
  id uuid not null default gen_random_uuid(),
  draft_slug text not null,
  draft_content jsonb not null,
  published_slug text,
  published_content jsonb,
  published_at timestamptz,
  visit_count integer not null default 0,
  enquiry_count integer not null default 0,
  constraint published_columns_agree check ((published_content is null) = (published_at is null))
);
comment on column websites.draft_slug is 'Reserves nothing; see website_slugs';
comment on column websites.published_slug is 'The slug of the latest publication. Unpublishing keeps it';
comment on column websites.published_content is 'Copy of draft_content at publication; null while the site is not public';

create table website_slugs (
  slug text primary key check (slug ~ '^[a-z0-9-]{3,30}$'),
  account_id uuid not null references accounts (id) on delete cascade,
  published_at timestamptz not null default now()
);
create index website_slugs_account_id_index on website_slugs (account_id, published_at);
comment on table website_slugs is 'Slugs that have been published. They are printed on cards, so an earlier one redirects to the current one';
