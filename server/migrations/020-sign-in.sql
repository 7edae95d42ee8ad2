create table sign_in_code (
  id bigint generated always as identity primary key,
  email text not null,
  code_hash text not null,
  requested_from text not null,
  failed_tries integer not null default 0,
  created_at timestamptz not null,
  used_at timestamptz
);
create index on sign_in_code (email, created_at);
create index on sign_in_code (requested_from, created_at) where used_at is null;

create table session (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references app_user,
  in_browser boolean not null,
  generation integer not null default 0, -- Of the newest refresh token.
  refreshed_at timestamptz not null,
  expires_at timestamptz not null
);
create index on session (user_id);

alter table session enable row level security;
create policy own on session to iol_member using (user_id = acting_user());
create policy supplier on session to iol_supplier using (true);
grant select, delete on session to iol_member, iol_supplier;

create function session_end(s session) returns timestamptz language sql stable
return least(s.expires_at, case when s.in_browser then s.refreshed_at + interval '12 hours' end);

create table passkey (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references app_user,
  name text not null,
  credential_id text not null unique,
  public_key bytea not null,
  counter bigint not null, -- Of the device's signatures. Synced passkeys leave it at 0.
  created_at timestamptz not null,
  last_used_at timestamptz
);
create index on passkey (user_id);

alter table passkey enable row level security;
create policy own on passkey to iol_member using (user_id = acting_user());
grant select, insert, delete on passkey to iol_member;

-- A passkey challenge is stored only once it has been answered rightly.
create table spent_challenge (
  nonce uuid primary key,
  expires_at timestamptz not null
);
grant insert on spent_challenge to iol_member;

create table api_token (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  created_at timestamptz not null,
  revoked_at timestamptz
);
grant select, insert, update (revoked_at) on api_token to iol_supplier;
