create table media_files (
  path text primary key,
  account_id uuid not null references accounts (id) on delete cascade,
  byte_count integer not null check (byte_count > 0),
  created_at timestamptz not null default now()
);
create index media_files_account_id_index on media_files (account_id, created_at);
comment on column media_files.path is 'Relative to MEDIA_DIRECTORY';

create table profiles (
  account_id uuid primary key references accounts (id) on delete cascade,
  id uuid not null,
  name text not null check (name <> ''),
  designation text not null,
  phone text not null,
  whatsapp text not null,
  email text,
  city text not null,
  photo_path text references media_files (path),
  logo_path text references media_files (path),
  languages text[] not null check (languages <@ array['en', 'hi', 'gu']),
  agent_code text,
  arn text,
  brand_color text check (brand_color ~ '^#[0-9A-Fa-f]{6}$'),
  updated_at timestamptz not null
);
create index profiles_photo_path_index on profiles (photo_path);
create index profiles_logo_path_index on profiles (logo_path);
