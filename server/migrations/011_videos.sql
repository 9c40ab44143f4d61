create type video_state as enum ('queued', 'rendering', 'ready', 'failed');

create table videos (
  id uuid primary key,
  account_id uuid not null references accounts (id) on delete cascade,
  template_id text not null,
  state video_state not null default 'queued',
  progress real not null default 0 check (progress between 0 and 1),
  created_at timestamptz not null default now()
);
create index videos_account_id_index on videos (account_id, created_at);
create index videos_created_at_index on videos (created_at);
comment on table videos is 'Branded video exports. Their files are in accounts/<account_id>/videos/<id>/ under MEDIA_DIRECTORY';
comment on column videos.template_id is 'Not a foreign key, so that an export never blocks the deletion of a template';
