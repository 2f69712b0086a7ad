-- Up Migration

create table series (
  id integer generated always as identity primary key,
  unit_id uuid not null references units on delete cascade,
  metric text not null,
  unique (unit_id, metric)
);

-- Every message updates these rows. Room for ten versions of each keeps the updates on their page,
-- also while concurrent transactions delay the pruning of old versions.
create table latest_readings (
  series_id integer primary key references series on delete cascade,
  ts timestamptz not null,
  value double precision not null
) with (fillfactor = 10);

-- Raw readings, as received. A foreign key would cost a look-up for each row.
create table readings (
  ts timestamptz not null,
  value double precision not null,
  series_id integer not null,
  -- Rows lie in arrival order, so without value in the index a series costs a page read for each row.
  primary key (series_id, ts) include (value)
) partition by range (ts);

-- Creates the missing partitions for the UTC months that start on the given dates.
create function create_reading_partitions(months date[]) returns void language plpgsql as $$
declare
  month timestamp;
  partition_name text;
begin
  foreach month in array months loop
    partition_name := to_char(month, '"readings_"YYYY_MM');
    continue when to_regclass(partition_name) is not null;
    -- This lock and ATTACH block only other creators; CREATE TABLE ... PARTITION OF would block ingest.
    lock table only readings in share update exclusive mode;
    continue when to_regclass(partition_name) is not null;
    execute format('create table %I (like readings including all)', partition_name);
    execute format(
      'alter table readings attach partition %I for values from (%L) to (%L)',
      partition_name, month at time zone 'UTC', (month + interval '1 month') at time zone 'UTC');
  end loop;
end $$;

create table rejected_readings (
  controller_id uuid not null references controllers on delete cascade,
  reason text not null,
  channel integer,
  metric text,
  count bigint not null,
  last_at timestamptz not null
);
create unique index on rejected_readings
  (controller_id, reason, coalesce(channel, -1), coalesce(metric, ''));

-- The rollup's queue. Writers only append, so ingest never waits for the rollup.
create table dirty_ranges (
  id bigint generated always as identity,
  location_id uuid not null,
  metric_group text not null,
  stage text not null,
  -- Null means every series of the location in metric_group.
  series_ids integer[],
  -- Null means the whole history.
  start_ts timestamptz,
  end_ts timestamptz,
  -- When the readings arrived; null for other work.
  received_at timestamptz,
  primary key (location_id, metric_group, id)
) with (autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_threshold = 5000);

-- Everything below is derived from readings and can be rebuilt.

-- Register readings that are resets, or that are skipped (every other kind).
create table register_events (
  series_id integer not null references series on delete cascade,
  ts timestamptz not null,
  kind text not null check (kind in ('spike', 'dip', 'zero', 'reset')),
  value double precision not null,
  -- The last kept reading before this one.
  previous_ts timestamptz not null,
  previous_value double precision not null,
  primary key (series_id, ts)
);

-- Steps of more than 65 minutes between two kept readings.
create table reading_gaps (
  series_id integer not null references series on delete cascade,
  start_ts timestamptz not null,
  end_ts timestamptz not null,
  primary key (series_id, start_ts)
);

-- One row for each unit, metric and local day with data. A unit that reports only kW also has
-- kWh and kWhExport rows. Totals are in kWh for those two metrics, and in value × seconds otherwise.
create table unit_days (
  unit_id uuid not null references units on delete cascade,
  metric text not null,
  date date not null,
  start_ts timestamptz not null,
  total double precision not null,
  closed_total double precision not null,
  estimated_total double precision not null,
  covered_seconds double precision not null,
  min_value double precision not null,
  max_value double precision not null,
  quarter_hour_count smallint not null,
  -- Little-endian float64 arrays: values, covered seconds and, unless all 0, estimated kWh.
  quarter_hours bytea not null,
  primary key (unit_id, metric, date)
);

-- The sum of a location's counted meters, for each local day on which they have data.
create table location_days (
  location_id uuid not null references locations on delete cascade,
  date date not null,
  -- The counted meters in service on that day, with or without data.
  meter_count integer not null default 1,
  kwh double precision,
  estimated_kwh double precision,
  closed_kwh double precision,
  export_kwh double precision,
  peak_kw double precision,
  meter_covered_seconds double precision not null,
  covered_seconds double precision generated always as (meter_covered_seconds / meter_count) stored,
  primary key (location_id, date)
);
