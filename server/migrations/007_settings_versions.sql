-- Up Migration

alter table locations add version integer not null default 1;
alter table bills add version integer not null default 1;
alter table energy_mixes add version integer not null default 1;

-- The records of one year and category are saved together, and share a version.
alter table social_records add version integer not null default 1;
