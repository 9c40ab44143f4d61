create extension if not exists pg_trgm;

create type language_code as enum ('en', 'hi', 'gu');

create table accounts (
  id uuid primary key default gen_random_uuid(),
  identifier text not null unique,
  created_at timestamptz not null default now()
);
comment on column accounts.identifier is 'E.164 phone number or lower-case e-mail address';

create table sessions (
  token_hash bytea primary key,
  account_id uuid not null references accounts (id) on delete cascade,
  created_at timestamptz not null default now(),
  last_used_at timestamptz not null default now()
);
create index sessions_account_id_index on sessions (account_id);

create table deleted_account_tokens (
  token_hash bytea primary key
);
comment on table deleted_account_tokens is 'Tokens that get 410, so that every phone of a deleted account erases its copy';

create table sign_in_codes (
  identifier_hash bytea primary key,
  code_hash bytea,
  expires_at timestamptz not null,
  failure_count integer not null default 0,
  locked_until timestamptz
);
comment on column sign_in_codes.code_hash is 'HMAC of the current code; null after a lock';

-- The columns and their order are those that rate-limiter-flexible expects.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
