create type content_kind as enum ('plan', 'concept', 'circular', 'form', 'article', 'review', 'guide', 'message', 'wallpaper');

-- The fields of content.details for each kind, with the value that the API gives to an omitted one.
create function get_default_details(kind content_kind) returns jsonb
language sql immutable
return case kind
  when 'plan' then '{"planType": "other", "insurer": null, "planNumber": null, "uin": null, "facts": []}'
  when 'form' then '{"insurer": null, "formNumber": null}'
  when 'article' then '{"eventDate": null}'
  when 'review' then '{"strengths": [], "limitations": []}'
  when 'guide' then '{"steps": [], "websiteUrl": null}'
  when 'message' then '{"category": "service"}'
  when 'wallpaper' then '{"category": null, "titles": null, "thumbUrl": null, "files": null}'
  else '{}'::jsonb
end;

create function has_only_fields_of_kind(details jsonb, kind content_kind) returns boolean
language sql immutable
return jsonb_typeof(details) = 'object' and get_default_details(kind) ?& array(select jsonb_object_keys(details));

create function is_json_text(value jsonb) returns boolean
language sql immutable
return coalesce(jsonb_typeof(value) = 'string' and value #>> '{}' ~ '\S', false);

create function is_optional_json_text(value jsonb) returns boolean
language sql immutable
return value is null or value = 'null' or is_json_text(value);

-- Whether value is an object with a text in each of field_names.
create function has_text_fields(value jsonb, variadic field_names text[]) returns boolean
language sql immutable
return (select bool_and(is_json_text(value -> field_name)) from unnest(field_names) as field_name);

-- The two list functions are strict: an omitted list gives null, which satisfies a constraint.
create function is_text_list(list jsonb) returns boolean
language sql immutable strict
return jsonb_typeof(list) = 'array'
  and not exists (select from jsonb_array_elements(list) as element where not is_json_text(element));

create function is_object_list(list jsonb, variadic field_names text[]) returns boolean
language sql immutable strict
return jsonb_typeof(list) = 'array'
  and not exists (select from jsonb_array_elements(list) as element where not has_text_fields(element, variadic field_names));

create function is_wallpaper_file(file jsonb) returns boolean
language sql immutable
return has_text_fields(file, 'url') and (
  select bool_and(coalesce((file -> field_name)::text ~ '^[1-9][0-9]{0,8}$', false))
  from unnest(array['width', 'height', 'byteCount']) as field_name
);

create function resolve_wallpaper_urls(base_url text, details jsonb) returns jsonb
language sql stable
return details || jsonb_build_object(
  'thumbUrl', build_media_url(base_url, details ->> 'thumbUrl'),
  'files', (
    select jsonb_object_agg(size, file || jsonb_build_object('url', build_media_url(base_url, file ->> 'url')))
    from jsonb_each(details -> 'files') as files (size, file)
    where size in ('hd', 'qhd', 'uhd')
  )
);

create table content (
  id text primary key check (id ~ '^[a-z0-9-]{1,120}$'),
  kind content_kind not null,
  language language_code not null default 'en',
  translation_of text references content (id) on update cascade check (translation_of <> id),
  title text not null check (title ~ '\S' and length(title) <= 200),
  summary text check (length(summary) <= 400),
  body text check (length(body) <= 20000),
  file_path text check (file_path ~ '^(https://\S+|[^/:][^:]*)$'),
  tags text[] not null default '{}' check (array_position(tags, null) is null and coalesce(array_ndims(tags), 1) = 1),
  details jsonb not null default '{}',
  source_name text check (length(source_name) <= 200),
  as_of_date date check (as_of_date between '1900-01-01' and '2200-01-01'),
  is_hidden boolean not null default false,
  published_at timestamptz not null default now() check (published_at between '1900-01-01' and '2200-01-01'),
  constraint message_has_body check (kind <> 'message' or coalesce(body, '') ~ '\S'),
  constraint message_placeholders_are_name_or_agent check (kind <> 'message' or body !~ '\{(?!name\}|agent\})[A-Za-z0-9_]+\}'),
  constraint message_category_is_known check (kind <> 'message' or details -> 'category' in (
    '"birthday"', '"anniversary"', '"renewal"', '"thank-you"', '"welcome"', '"festival"', '"good-morning"',
    '"protection"', '"savings"', '"service"', '"recruitment"'
  )),
  constraint details_has_only_fields_of_kind check (has_only_fields_of_kind(details, kind)),
  constraint plan_type_is_known check (details -> 'planType' in (
    '"term"', '"endowment"', '"money-back"', '"whole-life"', '"child"', '"pension"', '"ulip"', '"health"', '"other"'
  )),
  constraint insurer_is_text check (is_optional_json_text(details -> 'insurer')),
  constraint plan_number_is_text check (is_optional_json_text(details -> 'planNumber')),
  constraint uin_is_text check (is_optional_json_text(details -> 'uin')),
  constraint form_number_is_text check (is_optional_json_text(details -> 'formNumber')),
  constraint facts_have_label_and_value check (is_object_list(details -> 'facts', 'label', 'value')),
  constraint steps_have_title_and_text check (is_object_list(details -> 'steps', 'title', 'text')),
  constraint strengths_is_text_list check (is_text_list(details -> 'strengths')),
  constraint limitations_is_text_list check (is_text_list(details -> 'limitations')),
  constraint website_url_is_https check (details ->> 'websiteUrl' ~ '^https://[a-z0-9-]+(\.[a-z0-9-]+)+(/\S*)?$'),
  constraint event_date_is_yyyy_mm_dd check (
    details ->> 'eventDate' ~ '^[0-9]{4}-[0-9]{2}-[0-9]{2}$' and (details ->> 'eventDate')::date >= '1900-01-01'
  ),
  constraint wallpaper_has_every_field check (kind <> 'wallpaper' or (
    has_text_fields(details, 'category', 'thumbUrl') and has_text_fields(details -> 'titles', 'en', 'hi', 'gu')
    and is_wallpaper_file(details #> '{files,hd}') and is_wallpaper_file(details #> '{files,qhd}')
    and is_wallpaper_file(details #> '{files,uhd}')
  ))
);
create unique index content_translation_index on content (coalesce(translation_of, id), language);
create index content_translation_of_index on content (translation_of);

comment on table content is 'Reference pages, messages and wallpapers. A change reaches the app when its transaction commits';
comment on column content.id is 'Lower-case letters, digits and hyphens. Bookmarks and websites refer to it, so keep it stable';
comment on column content.translation_of is 'For a translation, the id of the original row; otherwise null';
comment on column content.summary is 'One sentence for lists. A plan''s summary also appears on agents'' websites';
comment on column content.body is 'One paragraph per line. "## " starts a heading and "- " a bullet. In a message, {name} is the recipient and {agent} the agent';
comment on column content.file_path is 'A PDF: path relative to MEDIA_DIRECTORY, or an absolute https URL. Give a revised file a new name';
comment on column content.tags is 'Extra search words';
comment on column content.details is 'Fields that depend on kind; see docs/content-editor.md';
comment on column content.source_name is 'The source of the facts, shown to the reader';
comment on column content.as_of_date is 'When the facts were last known to be true. The app shows published_at when this is null';
comment on column content.is_hidden is 'Withdraws the row, or keeps it as a draft';
comment on column content.published_at is 'Lists show the newest first. A future time does not delay publication';

create table content_changes (
  content_id text not null,
  kind content_kind not null,
  language language_code not null,
  changed_at timestamptz(3) not null unique,
  primary key (content_id, kind, language)
);
create index content_changes_kind_index on content_changes (kind, changed_at);
comment on table content_changes is 'Maintained by a trigger; do not edit. The last change of every row that was ever visible, including deleted ones';

create table content_clock (
  is_singleton boolean primary key default true check (is_singleton),
  last_changed_at timestamptz(3) not null
);
insert into content_clock (last_changed_at) values (now());
comment on table content_clock is 'Maintained by a trigger; do not edit. Its row lock makes changed_at increase in commit order';

create function record_content_change(changed_row content) returns void
language sql
begin atomic
  with tick as (
    update content_clock
    set last_changed_at = greatest(clock_timestamp(), last_changed_at + interval '1 millisecond')
    returning last_changed_at
  )
  insert into content_changes (content_id, kind, language, changed_at)
  select (changed_row).id, (changed_row).kind, (changed_row).language, last_changed_at from tick
  on conflict (content_id, kind, language) do update set changed_at = excluded.changed_at;
end;

create function handle_content_change() returns trigger
language plpgsql
as $$
begin
  if tg_op <> 'INSERT' and not old.is_hidden then
    perform record_content_change(old);
  end if;
  if tg_op <> 'DELETE' and not new.is_hidden then
    perform record_content_change(new);
  end if;
  return null;
end;
$$;

-- The lock on content_clock is held from the trigger until the commit, so a reader that has seen one
-- changed_at has seen all earlier ones. Deferring the trigger keeps an open transaction from blocking others.
create constraint trigger content_change_trigger
after insert or update or delete on content
deferrable initially deferred
for each row execute function handle_content_change();
