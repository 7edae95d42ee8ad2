create type member_role as enum ('surgeon', 'nurse', 'manager', 'rep');
create type language as enum ('es', 'pt');
create type country as enum ('ES', 'PT');
create type sector as enum ('public', 'private');

create table client (
  id uuid primary key default gen_random_uuid(),
  code text not null unique,
  name text collate alphabetical not null,
  tax_id text not null, -- Not unique: public hospitals share one.
  sector sector not null,
  country country not null,
  time_zone text not null,
  modules text[] not null,
  specialist_phone text not null,
  specialist_email text not null,
  auto_restock boolean not null default false
);

create table app_user (
  id uuid primary key default gen_random_uuid(),
  email text not null unique check (email = lower(email)),
  full_name text collate alphabetical not null,
  licence_no text not null default '',
  specialty text not null default '',
  locale language, -- Empty until the first sign-in.
  expiry_mail boolean not null default true,
  is_administrator boolean not null default false,
  disabled_at timestamptz
);
create index on app_user (full_name, id);
create index user_search on app_user using gin (plain_text(full_name || ' ' || email) gin_trgm_ops);

create table membership (
  user_id uuid not null references app_user,
  client_id uuid not null references client,
  role member_role not null,
  primary key (user_id, client_id)
);
create index on membership (client_id);

-- A finished local setting reads as '', not null.
create function acting_user() returns uuid language sql stable
return nullif(current_setting('iol.actor', true), '')::uuid;

-- It reads as its owner, so that membership's own policy can use it without recursing.
create view own_membership with (security_barrier) as select client_id, role from membership where user_id = acting_user();
grant select on own_membership to iol_member;

-- As an array, the memberships are read once a query and can lead into an index.
create procedure tenant_table(name regclass, member_may text, supplier_may text) language plpgsql as $$
begin
  execute format('alter table %s enable row level security', name);
  execute format('create policy member on %s to iol_member
    using (client_id = any (array(select client_id from own_membership)))', name);
  execute format('create policy supplier on %s to iol_supplier using (true)', name);
  execute format('grant %s on %s to iol_member', member_may, name);
  execute format('grant %s on %s to iol_supplier', supplier_may, name);
end $$;

-- For patient data: a clinic's own staff only, never a rep or the supplier.
create procedure patient_table(name regclass, staff_may text) language plpgsql as $$
begin
  execute format('alter table %s enable row level security', name);
  execute format('create policy staff on %s to iol_member
    using (client_id = any (array(select client_id from own_membership where role <> ''rep'')))', name);
  execute format('grant %s on %s to iol_member', staff_may, name);
end $$;

call tenant_table('membership', 'select', 'select, insert, update, delete');

alter table client enable row level security;
create policy member on client to iol_member using (id = any (array(select client_id from own_membership)));
create policy supplier on client to iol_supplier using (true);
grant select, update (auto_restock) on client to iol_member;
grant select, insert, update on client to iol_supplier;

alter table app_user enable row level security;
create policy self on app_user to iol_member using (id = acting_user());
create policy colleague on app_user for select to iol_member
  using (exists (select from membership where user_id = app_user.id));
create policy supplier on app_user to iol_supplier using (true);
grant select, update (full_name, licence_no, specialty, locale, expiry_mail) on app_user to iol_member;
grant select, insert, update on app_user to iol_supplier;

create type address_kind as enum ('shipping', 'billing');

create table address (
  id uuid primary key default gen_random_uuid(),
  client_id uuid not null references client,
  kind address_kind not null,
  line1 text not null,
  city text not null,
  postal_code text not null,
  country country not null,
  is_default boolean not null default false
);
create index on address (client_id);
create unique index one_default_address on address (client_id, kind) where is_default;
call tenant_table('address', 'select, insert, update, delete', 'select, insert, update, delete');
