create table banks (
  id text primary key check (id ~ '^[a-z0-9-]{1,80}$'),
  name text not null check (name ~ '\S' and length(name) <= 120),
  aliases text[] not null default '{}' check (array_position(aliases, null) is null and coalesce(array_ndims(aliases), 1) = 1),
  missed_call_no text check (missed_call_no ~ '^[0-9]{5,12}$'),
  sms_format text check (sms_format ~ '\S' and length(sms_format) <= 160),
  sms_number text check (sms_number ~ '^[0-9]{5,12}$'),
  net_banking_url text not null check (net_banking_url ~ '^https://[a-z0-9-]+(\.[a-z0-9-]+)+(/\S*)?$'),
  verified_date date check (verified_date between '1900-01-01' and '2200-01-01'),
  as_of_date date not null default current_date check (as_of_date between '1900-01-01' and '2200-01-01'),
  is_hidden boolean not null default false,
  constraint sms_has_format_and_number check ((sms_format is null) = (sms_number is null))
);

comment on table banks is 'The Banking list. A change reaches the app without a restart';
comment on column banks.id is 'Lower-case letters, digits and hyphens. Favourites refer to it, so keep it stable';
comment on column banks.aliases is 'Extra search words: abbreviations, Hindi and Gujarati names, merged banks';
comment on column banks.missed_call_no is 'Balance enquiry number, digits only. Null when the bank publishes none or sources disagree';
comment on column banks.sms_format is 'The exact text of the balance enquiry, such as BAL';
comment on column banks.sms_number is 'The number that receives sms_format, digits only';
comment on column banks.net_banking_url is 'The https address of the net banking page or the home page, with a lower-case host';
comment on column banks.verified_date is 'When the numbers were read on the bank''s own site. Null makes the app say that they come from other published lists';
comment on column banks.as_of_date is 'When this row was compiled. The app shows it when verified_date is null';
comment on column banks.is_hidden is 'Withdraws the bank. Prefer it to deleting a starter row, which the next seed would restore';
