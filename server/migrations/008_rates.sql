create type tax_regime as enum ('new', 'old');

create table tax_rules (
  fy text not null check (
    fy ~ '^20[0-9]{2}-[0-9]{2}$' and (substr(fy, 3, 2)::integer + 1) % 100 = right(fy, 2)::integer
  ),
  regime tax_regime not null,
  is_published boolean not null default false,
  cess_pct double precision not null check (cess_pct between 0 and 100),
  standard_deduction integer not null check (standard_deduction >= 0),
  rebate_limit integer not null check (rebate_limit >= 0),
  max_rebate integer not null check (max_rebate >= 0),
  has_rebate_relief boolean not null,
  investments_limit integer check (investments_limit >= 0),
  health_premium_limit integer check (health_premium_limit >= 0),
  senior_health_premium_limit integer check (senior_health_premium_limit >= 0),
  pension_contribution_limit integer check (pension_contribution_limit >= 0),
  home_loan_interest_limit integer check (home_loan_interest_limit >= 0),
  primary key (fy, regime),
  constraint tax_rules_all_limits_or_none check (
    num_nulls(
      investments_limit,
      health_premium_limit,
      senior_health_premium_limit,
      pension_contribution_limit,
      home_loan_interest_limit
    ) in (0, 5)
  )
);
comment on table tax_rules is 'Income tax of resident individuals. The app offers a year once both of its regimes are published';
comment on column tax_rules.fy is 'Financial year, such as 2026-27';
comment on column tax_rules.is_published is 'Set it after the rows in tax_slabs and tax_surcharges are complete';
comment on column tax_rules.rebate_limit is 'The highest taxable income that gets the rebate, in rupees';
comment on column tax_rules.has_rebate_relief is 'Whether tax just above rebate_limit is capped at the income above it';
comment on column tax_rules.investments_limit is 'Section 80C. All five limits are null in a regime without deductions';
comment on column tax_rules.health_premium_limit is 'Section 80D, under 60';
comment on column tax_rules.senior_health_premium_limit is 'Section 80D, 60 and over';
comment on column tax_rules.pension_contribution_limit is 'Section 80CCD(1B)';
comment on column tax_rules.home_loan_interest_limit is 'Section 24(b), self-occupied home';

create table tax_slabs (
  fy text not null,
  regime tax_regime not null,
  min_age_years integer not null default 0 check (min_age_years between 0 and 120),
  above_income integer not null check (above_income >= 0),
  rate_pct double precision not null check (rate_pct between 0 and 100),
  primary key (fy, regime, min_age_years, above_income),
  foreign key (fy, regime) references tax_rules on update cascade on delete cascade
);
comment on table tax_slabs is 'A slab runs from above_income to the next row. Income below the first row is not taxed';
comment on column tax_slabs.min_age_years is '0 for the general slabs; 60 or 80 for the complete slabs of that age band';

create table tax_surcharges (
  fy text not null,
  regime tax_regime not null,
  above_income integer not null check (above_income > 0),
  rate_pct double precision not null check (rate_pct between 0 and 100),
  primary key (fy, regime, above_income),
  foreign key (fy, regime) references tax_rules on update cascade on delete cascade
);
comment on table tax_surcharges is 'Surcharge on the tax when taxable income exceeds above_income. The app applies marginal relief';

create type savings_scheme as enum ('ppf', 'sukanya', 'mis');

create table scheme_rates (
  scheme savings_scheme primary key,
  rate_pct double precision not null check (rate_pct between 0.1 and 30),
  as_of_date date not null,
  valid_until_date date not null check (valid_until_date >= as_of_date),
  min_deposit integer not null check (min_deposit > 0),
  max_deposit integer not null check (max_deposit >= min_deposit),
  max_joint_deposit integer check (max_joint_deposit >= max_deposit),
  deposit_multiple integer not null check (deposit_multiple > 0)
);
comment on table scheme_rates is 'Small-savings rates, which the government notifies every quarter';
comment on column scheme_rates.as_of_date is 'The first day of the notified period';
comment on column scheme_rates.valid_until_date is 'The last day of the notified period';
comment on column scheme_rates.min_deposit is 'Rupees per year for ppf and sukanya; per account for mis';
comment on column scheme_rates.max_joint_deposit is 'Null for a scheme without joint accounts';
