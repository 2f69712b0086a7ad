-- Up Migration

create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  -- Only the preferences that the user has changed.
  preferences jsonb not null default '{}',
  last_read_alert_id bigint not null default 0,
  created_at timestamptz not null default now()
);

create table sessions (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  token_hash bytea not null unique,
  expires_at timestamptz not null
);

-- Rows outlive their code by an hour, because they count toward the address's rate limit.
create table sign_in_codes (
  id bigint generated always as identity primary key,
  email text not null,
  code_hash bytea not null,
  attempt_count integer not null default 0,
  used boolean not null default false,
  created_at timestamptz not null default now()
);
create index on sign_in_codes (email, id);

create table authorization_codes (
  code_hash bytea primary key,
  user_id uuid not null references users on delete cascade,
  code_challenge text not null,
  expires_at timestamptz not null
);

create table organizations (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  created_at timestamptz not null default now()
);

-- A membership without a user_id is an invitation.
create table memberships (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organizations on delete cascade,
  user_id uuid constraint one_organization_per_user unique references users on delete cascade,
  email text not null,
  role text not null check (role in ('admin', 'operator', 'viewer')),
  created_at timestamptz not null default now(),
  constraint one_membership_per_address unique (org_id, email)
);
create index on memberships (email);

create table invitation_mails (
  org_id uuid not null references organizations on delete cascade,
  sent_at timestamptz not null default now()
);
create index on invitation_mails (org_id, sent_at);
