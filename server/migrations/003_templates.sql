create table occasions (
  id text primary key check (id ~ '^[a-z0-9-]{1,80}$'),
  name_en text not null check (name_en <> ''),
  name_hi text not null check (name_hi <> ''),
  name_gu text not null check (name_gu <> '')
);
comment on table occasions is 'Festivals and observances. Their dates are in occasion_dates';
comment on column occasions.id is 'Lower-case letters, digits and hyphens, such as diwali';

create table occasion_dates (
  occasion_id text not null references occasions (id) on update cascade on delete cascade,
  date date not null,
  primary key (occasion_id, date)
);
create index occasion_dates_date_index on occasion_dates (date, occasion_id);
comment on table occasion_dates is 'One row for each year in which an occasion occurs';

create type template_category as enum ('dp', 'cover', 'marketing', 'greeting', 'recruitment', 'new', 'coronavirus', 'plan');
create type template_media_type as enum ('image', 'video');
create type regulatory_category as enum ('insurance', 'plan', 'fund');
create type safe_zone_tone as enum ('light', 'dark', 'mixed');

create function is_zone_inside(zone jsonb, width integer, height integer) returns boolean
language sql immutable
return coalesce(
  jsonb_path_match(
    zone,
    'strict $.x >= 0 && $.y >= 0 && $.w > 0 && $.h > 0 && $.x + $.w <= $width && $.y + $.h <= $height',
    jsonb_build_object('width', width, 'height', height),
    silent => true
  ),
  false
);

-- array_to_string is only stable in general, but it is immutable for text[].
create function build_search_text(title text, tags text[]) returns text
language sql immutable
return lower(normalize(title || ' ' || array_to_string(tags, ' '), nfc));

create function encode_url_path(path text) returns text
language sql immutable strict
return (
  select string_agg(
    case when symbol ~ '[A-Za-z0-9_./~-]' then symbol
    else upper(regexp_replace(encode(convert_to(symbol, 'UTF8'), 'hex'), '..', '%\&', 'g')) end,
    '' order by position
  )
  from string_to_table(path, null) with ordinality as symbols (symbol, position)
);

-- path is relative to MEDIA_DIRECTORY, or an absolute URL. The first case spares most paths the encoding.
-- An SQL function would be inlined, which adds more planning time than it saves.
create function build_media_url(base_url text, path text) returns text
language plpgsql immutable strict
as $$
begin
  return case
    when path !~ '[^A-Za-z0-9_./-]' then base_url || path
    when path ~ '^https?://' then path
    else base_url || encode_url_path(path)
  end;
end;
$$;

create table templates (
  id text primary key check (id ~ '^[A-Za-z0-9_.-]{1,120}$'),
  design_id text not null,
  title text not null check (title <> ''),
  category template_category not null,
  language language_code not null,
  media_type template_media_type not null default 'image',
  media_path text not null check (media_path <> ''),
  thumb_path text not null check (thumb_path <> ''),
  width integer not null check (width between 1 and 4096),
  height integer not null check (height between 1 and 4096),
  safe_zone jsonb not null,
  safe_zone_tone safe_zone_tone not null default 'mixed',
  photo_zone jsonb,
  duration_seconds double precision check (duration_seconds > 0 and duration_seconds <= 600),
  tags text[] not null default '{}' check (array_position(tags, null) is null),
  occasion_id text references occasions (id) on update cascade,
  regulatory_category regulatory_category,
  plan_uin text,
  sort_order integer not null default 0,
  is_hidden boolean not null default false,
  published_at timestamptz not null default now() check (isfinite(published_at)),
  search_text text not null generated always as (build_search_text(title, tags)) stored,
  constraint safe_zone_is_inside_image check (is_zone_inside(safe_zone, width, height)),
  constraint photo_zone_is_inside_image check (photo_zone is null or is_zone_inside(photo_zone, width, height)),
  constraint video_has_duration check ((media_type = 'video') = (duration_seconds is not null))
);
create index templates_order_index on templates (sort_order, published_at desc, id) include (is_hidden, occasion_id);
create index templates_language_index on templates (language, sort_order, published_at desc, id);
create index templates_category_index on templates (category, sort_order, published_at desc, id);
create index templates_media_type_index on templates (media_type, sort_order, published_at desc, id);
create index templates_published_at_index on templates (published_at desc, sort_order, id);
create index templates_occasion_id_index on templates (occasion_id, language, category);
create index templates_design_id_index on templates (design_id);
create index templates_tags_index on templates using gin (tags);
create index templates_search_text_index on templates using gin (search_text gin_trgm_ops);

comment on table templates is 'Posters and videos. A row reaches the app at published_at, without a restart';
comment on column templates.id is 'By convention <design_id>-<language>';
comment on column templates.design_id is 'Shared by the language versions of one design';
comment on column templates.media_path is 'Path relative to MEDIA_DIRECTORY, or an absolute https URL';
comment on column templates.thumb_path is 'Still image about 400 px wide; same form as media_path';
comment on column templates.safe_zone is '{"x","y","w","h"} in pixels: where the app draws the heading, message and brand';
comment on column templates.safe_zone_tone is 'Artwork under the safe zone: dark gets white text, light gets dark text, mixed gets a panel';
comment on column templates.photo_zone is 'Profile images only: {"x","y","w","h"} of the circle for the photo';
comment on column templates.duration_seconds is 'Required for a video, null for an image';
comment on column templates.tags is 'Lower-case search words in all three scripts. The app uses birthday, anniversary, renewal, thank-you, welcome, good-morning and status';
comment on column templates.regulatory_category is 'Selects the regulatory lines that the app adds';
comment on column templates.plan_uin is 'IRDAI unique identification number of the plan shown';
comment on column templates.sort_order is 'Lower values come first, after the templates of the next 14 days'' occasions; equal values are ordered newest first';
comment on column templates.is_hidden is 'Withdraws the template. Prefer it to deleting a starter row, which the next seed would restore';
comment on column templates.published_at is 'A future time schedules the template';
