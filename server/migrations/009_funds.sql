create table funds (
  code integer primary key check (code > 0),
  name text not null check (name <> '' and length(name) <= 300),
  fund_house text,
  category text,
  details_date date not null default current_date
);
create index funds_name_index on funds (name, code);
create index funds_name_search_index on funds using gin (name gin_trgm_ops);
comment on table funds is 'Mutual fund schemes. The app lists a scheme once it has a row in fund_navs';
comment on column funds.code is 'AMFI scheme code';
comment on column funds.name is 'Includes the plan and the option';
comment on column funds.details_date is 'An import replaces name, fund_house and category only from a row with a later date';

create table fund_navs (
  fund_code integer not null references funds (code) on update cascade on delete cascade,
  date date not null,
  amount double precision not null check (amount > 0 and amount < 1e9),
  -- Daily imports scatter the rows of a fund over the table, so its history is read from the index alone.
  primary key (fund_code, date) include (amount)
);
comment on column fund_navs.amount is 'Net asset value in rupees per unit, as published';

create table fund_dividends (
  fund_code integer not null references funds (code) on update cascade on delete cascade,
  date date not null,
  amount double precision not null check (amount > 0 and amount < 1e9),
  primary key (fund_code, date)
);
comment on column fund_dividends.date is 'Record date';
comment on column fund_dividends.amount is 'Rupees per unit';
