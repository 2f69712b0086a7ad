-- Up Migration

-- The id arrays below have no foreign keys: features/automation keeps them valid, under the
-- organization's configuration lock.

create table groups (
  id uuid primary key default gen_random_uuid(),
  location_id uuid not null references locations on delete cascade,
  name text not null,
  device_ids uuid[] not null,
  version integer not null default 1
);
create index on groups (location_id);

create table schedules (
  id uuid primary key default gen_random_uuid(),
  location_id uuid not null references locations on delete cascade,
  name text not null,
  target_ids uuid[] not null,
  slots jsonb not null,
  enabled boolean not null,
  sweep_min integer,
  runs_on_closed_days boolean not null,
  version integer not null default 1,
  -- By controller id, the first config_version that holds the record's latest change.
  config_versions jsonb not null default '{}'
);
create index on schedules (location_id);

create table rules (
  id uuid primary key default gen_random_uuid(),
  location_id uuid not null references locations on delete cascade,
  name text not null,
  event jsonb not null,
  action jsonb not null,
  active_hours text not null check (active_hours in ('always', 'open', 'closed')),
  enabled boolean not null,
  -- The lowest position has the highest priority.
  position integer not null,
  last_fired_at timestamptz,
  running_until timestamptz,
  run_reported_at timestamptz,
  version integer not null default 1,
  config_versions jsonb not null default '{}'
);
create index on rules (location_id);

-- A pending command past expires_at has timed out; the first read stores that.
create table commands (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint generated always as identity,
  batch_id uuid,
  location_id uuid not null,
  controller_id uuid not null,
  device_id uuid not null references units on delete cascade,
  channel integer not null,
  action text not null check (action in ('on', 'off', 'setLevel', 'release')),
  level integer,
  hold jsonb,
  status text not null default 'pending'
    check (status in ('pending', 'confirmed', 'failed', 'timedOut')),
  issued_by uuid not null,
  issued_at timestamptz not null default now(),
  expires_at timestamptz not null,
  delivered_at timestamptz,
  resolved_at timestamptz
);
create index on commands (controller_id, expires_at) where delivered_at is null;
create index on commands (batch_id) where batch_id is not null;
create index on commands (device_id);

-- Restarts and full syncs. expires_at is the deadline for delivery, and then for completion.
create table controller_operations (
  id uuid primary key default gen_random_uuid(),
  controller_id uuid not null references controllers on delete cascade,
  kind text not null check (kind in ('restart', 'sync')),
  requested_at timestamptz not null default clock_timestamp(),
  expires_at timestamptz not null,
  delivered_at timestamptz,
  completed_at timestamptz
);
create index on controller_operations (controller_id, expires_at);

create table activity_entries (
  device_id uuid not null references units on delete cascade,
  -- The id of the controller's event.
  id uuid not null,
  ts timestamptz not null,
  sequence_number bigint generated always as identity,
  state text not null check (state in ('on', 'off')),
  level integer,
  cause jsonb not null,
  until timestamptz,
  primary key (device_id, id)
);
create index on activity_entries (device_id, ts, sequence_number);

create table alerts (
  id bigint generated always as identity primary key,
  org_id uuid not null references organizations on delete cascade,
  location_id uuid not null references locations on delete cascade,
  -- The id of the controller's event, if one caused the alert.
  event_id uuid,
  kind text not null check (kind in ('ruleFired', 'writeFailed', 'controllerOffline')),
  ts timestamptz not null,
  subject_id uuid not null,
  subject_name text not null,
  reading jsonb,
  created_at timestamptz not null default now(),
  unique (subject_id, event_id)
);
create index on alerts (org_id, id);
