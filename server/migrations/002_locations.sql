-- Up Migration

create table locations (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organizations on delete cascade,
  name text not null,
  address text not null,
  lat double precision not null,
  lng double precision not null,
  building_key text generated always as
    (round(lat::numeric, 5)::text || ',' || round(lng::numeric, 5)::text) stored,
  time_zone text not null,
  floor_area_m2 double precision,
  outdoor_co2_ppm double precision not null,
  hours jsonb not null,
  closed_days jsonb not null default '[]',
  created_at timestamptz not null default now(),
  -- A deleted location keeps its readings for 30 days.
  deleted_at timestamptz
);
create index on locations (org_id);

create table controllers (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organizations on delete cascade,
  -- Null once its location is deleted: its key then works only until it runs an empty configuration.
  location_id uuid references locations on delete set null,
  name text not null,
  serial text not null,
  key_hash bytea unique,
  firmware text,
  last_seen timestamptz,
  config_version integer not null default 1,
  running_config_version integer not null default 0,
  rejected_config_version integer,
  config_error text,
  -- The config_version at which the key was issued. A long poll that began earlier has an old key.
  key_config_version integer not null default 1,
  health jsonb,
  health_reported_at timestamptz,
  discovered_units jsonb not null default '[]',
  discovery_reported_at timestamptz,
  offline_alerted_at timestamptz,
  created_at timestamptz not null default now(),
  retired_at timestamptz
);
create index on controllers (location_id);
create unique index one_controller_per_serial on controllers (org_id, serial)
  where retired_at is null and location_id is not null;

-- Devices, sensors and inputs. A deleted unit is retired: it keeps its channel and its history.
create table units (
  id uuid primary key default gen_random_uuid(),
  location_id uuid not null references locations on delete cascade,
  controller_id uuid not null references controllers,
  channel integer not null,
  kind text not null check (kind in ('device', 'sensor', 'input')),
  type text check (type in ('light', 'dimmableLight', 'motor', 'relay', 'meter')),
  name text not null,
  connection jsonb,
  counts_in_total boolean,
  max_kw double precision,
  firmware text,
  reported_unreachable boolean not null default false,
  status_reported_at timestamptz,
  control jsonb,
  control_reported_at timestamptz,
  write_failed_at timestamptz,
  write_reported_at timestamptz,
  version integer not null default 1,
  created_at timestamptz not null default now(),
  retired_at timestamptz,
  constraint one_unit_per_channel unique (controller_id, channel)
);
create index on units (location_id);

-- A controller serves its own location and each location that has a unit on it.
create view served_locations as
  select id as controller_id, location_id from controllers
  where retired_at is null and location_id is not null
  union
  select controller_id, location_id from units where retired_at is null;
