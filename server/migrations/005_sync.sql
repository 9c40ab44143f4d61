create table sync_epoch (
  is_singleton boolean primary key default true check (is_singleton),
  epoch uuid not null default gen_random_uuid()
);
comment on table sync_epoch is 'Change epoch after restoring a backup: phones then push their records again and pull from 0';
insert into sync_epoch default values;

create table sync_revisions (
  account_id uuid primary key references accounts (id) on delete cascade,
  revision integer not null default 0
);
comment on table sync_revisions is 'A write locks its account''s row, so revisions commit in ascending order';

create table sync_records (
  account_id uuid not null,
  entity text collate "C" not null,
  id uuid not null,
  revision integer not null,
  client_id uuid,
  data json not null,
  mutation_ids text[] not null,
  primary key (account_id, entity, id)
);
-- The predicate is always true. It keeps lookups by id off this index: for an account that is newer
-- than the statistics, the planner would otherwise use it to scan the whole account once per id.
create unique index sync_records_revision_index on sync_records (account_id, revision) where revision > 0;
create index sync_records_client_id_index on sync_records (account_id, client_id) where client_id is not null;
comment on column sync_records.data is 'The validated record, or a tombstone with only id, updatedAt and deleted';
comment on column sync_records.client_id is 'Copy of data.clientId. Not a foreign key: a record may arrive before its client';
comment on column sync_records.mutation_ids is 'The mutations applied to this record, so that a replayed batch changes nothing';

-- This replaces a cascading foreign key, which would be checked once for each pushed row. A write
-- holds the lock of its account's sync_revisions row, so no record can outlive that row.
create function delete_sync_records() returns trigger language plpgsql as $$
begin
  delete from sync_records where account_id = old.account_id;
  return null;
end
$$;
create trigger sync_revisions_delete_records after delete on sync_revisions
  for each row execute function delete_sync_records();
