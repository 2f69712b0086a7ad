-- Up Migration

create table saved_reports (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organizations on delete cascade,
  name text not null,
  kind text not null,
  -- Null selects all locations.
  location_ids uuid[],
  metrics text[] not null,
  from_date date not null,
  to_date date not null,
  preset text,
  interval text not null,
  standard text not null
);
create index on saved_reports (org_id);

-- Lets any server process answer a progress poll for a download that another one streams.
create unlogged table export_progress (
  org_id uuid not null references organizations on delete cascade,
  export_id uuid not null,
  progress_pct integer not null,
  updated_at timestamptz not null default now(),
  primary key (org_id, export_id)
);

-- The tables below are derived from unit_days and can be rebuilt. `durations` holds seconds of
-- open time by standard, metric and band, in the order that core/src/health/durations.ts defines.

-- A row whose source_id is its location_id holds the mean over the location's sensors.
create table health_days (
  location_id uuid not null references locations on delete cascade,
  date date not null,
  source_id uuid not null,
  durations double precision[] not null,
  primary key (location_id, date, source_id)
);

-- The sums of health_days, so that an annual report reads 12 rows for each source.
create table health_months (
  location_id uuid not null references locations on delete cascade,
  month date not null,
  source_id uuid not null,
  first_date date not null,
  durations double precision[] not null,
  primary key (location_id, month, source_id)
);
