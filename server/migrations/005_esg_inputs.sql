-- Up Migration

create table bills (
  id uuid primary key default gen_random_uuid(),
  location_id uuid not null references locations on delete cascade,
  from_date date not null,
  to_date date not null,
  kwh double precision not null check (kwh >= 0),
  reference text,
  check (from_date <= to_date),
  unique (location_id, from_date)
);

create table energy_mixes (
  location_id uuid not null references locations on delete cascade,
  valid_from date not null,
  sources jsonb not null,
  primary key (location_id, valid_from)
);

create table social_records (
  location_id uuid not null references locations on delete cascade,
  year integer not null,
  category text not null,
  indicator text not null,
  -- A JSON number or string.
  value jsonb not null,
  primary key (location_id, year, indicator)
);
