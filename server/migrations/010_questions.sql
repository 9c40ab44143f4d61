create type exam_code as enum ('life', 'general', 'health', 'mf', 'banking');

create function is_question_text(value text) returns boolean
language sql immutable
return coalesce(value ~ '\S', false);

create function are_question_options(options text[]) returns boolean
language sql immutable
return coalesce(array_dims(options) = '[1:4]', false)
  and (select count(distinct btrim(option)) = 4 from unnest(options) as option where is_question_text(option));

-- An attempt stores a copy of its 50 questions, and sync accepts 200 KB of them.
create function fits_attempt_snapshot(text text, options text[], explanation text) returns boolean
language sql stable
return octet_length(jsonb_build_array(text, options, explanation)::text) <= 3400;

create table exam_chapters (
  exam exam_code not null,
  id text not null check (id ~ '^[a-z0-9-]{1,60}$'),
  title_en text not null check (is_question_text(title_en) and length(title_en) <= 80),
  title_hi text check (title_hi ~ '\S' and length(title_hi) <= 80),
  title_gu text check (title_gu ~ '\S' and length(title_gu) <= 80),
  sort_order integer not null default 1000,
  primary key (exam, id)
);

comment on table exam_chapters is 'The chapters of each exam. The app lists those that have a visible question';
comment on column exam_chapters.id is 'Lower-case letters, digits and hyphens';
comment on column exam_chapters.title_hi is 'Null falls back to title_en';
comment on column exam_chapters.title_gu is 'Null falls back to title_en';
comment on column exam_chapters.sort_order is 'Lower first';

create table questions (
  id text primary key check (id ~ '^[a-z0-9-]{1,80}$'),
  exam exam_code not null,
  chapter text not null,
  text text not null constraint text_is_not_blank check (is_question_text(text)),
  options text[] not null constraint has_four_distinct_options check (are_question_options(options)),
  answer integer not null constraint answer_is_0_to_3 check (answer between 0 and 3),
  explanation text not null constraint explanation_is_not_blank check (is_question_text(explanation)),
  is_hidden boolean not null default false,
  foreign key (exam, chapter) references exam_chapters (exam, id) on update cascade,
  constraint is_at_most_3400_bytes check (fits_attempt_snapshot(text, options, explanation))
);
create index questions_exam_index on questions (exam, chapter);

comment on table questions is 'Exam questions in English. A change reaches the app without a restart; past attempts keep their own copy';
comment on column questions.id is 'Lower-case letters, digits and hyphens. "My mistakes" refers to it, so keep it stable';
comment on column questions.chapter is 'An id from exam_chapters';
comment on column questions.options is 'Exactly four different texts, shown in this order';
comment on column questions.answer is 'The zero-based index of the correct option: 0 is the first, 3 the last';
comment on column questions.is_hidden is 'Withdraws the question in every language, or keeps it as a draft';

create table question_translations (
  question_id text not null references questions (id) on update cascade on delete cascade,
  language language_code not null check (language <> 'en'),
  text text not null constraint text_is_not_blank check (is_question_text(text)),
  options text[] not null constraint has_four_distinct_options check (are_question_options(options)),
  explanation text not null constraint explanation_is_not_blank check (is_question_text(explanation)),
  is_outdated boolean not null default false,
  primary key (question_id, language),
  constraint is_at_most_3400_bytes check (fits_attempt_snapshot(text, options, explanation))
);

comment on table question_translations is 'Hindi and Gujarati wording. A question without a current translation is served in English';
comment on column question_translations.options is 'In the order of questions.options, because questions.answer applies to both';
comment on column question_translations.is_outdated is 'Set by a trigger when the English text, options or answer change. Clear it once the translation agrees again';

create function mark_translations_outdated() returns trigger
language plpgsql
as $$
begin
  update question_translations set is_outdated = true where question_id = new.id;
  return null;
end;
$$;

create trigger question_wording_trigger
after update on questions
for each row
when ((old.text, old.options, old.answer) is distinct from (new.text, new.options, new.answer))
execute function mark_translations_outdated();

create table seeded_questions (question_id text primary key);
comment on table seeded_questions is 'Maintained by the seeder; do not edit. Keeps a deleted starter question from being seeded again';
