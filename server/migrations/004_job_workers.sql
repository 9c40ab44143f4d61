create table job_workers (
  id text primary key,
  heartbeat_at timestamptz not null
);
comment on table job_workers is 'Live graphile-worker pools. A job locked by any other pool is unlocked and runs again';
