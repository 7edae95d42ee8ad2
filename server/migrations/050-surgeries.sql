create type eye as enum ('OD', 'OS');
create type surgery_status as enum ('scheduled', 'done', 'cancelled');
create type plan_role as enum ('primary', 'backup');

create table surgery (
  id uuid primary key default gen_random_uuid(),
  client_id uuid not null references client,
  surgeon_id uuid references app_user,
  starts_at timestamptz not null,
  room text not null,
  eye eye not null,
  status surgery_status not null default 'scheduled',
  version integer not null default 1,
  plan_confirmed boolean not null default true,
  unique (client_id, id) -- Foreign keys ignore row security, so they carry the client.
);
create index on surgery (client_id, starts_at);
-- The supplier's right to update lets it lock a surgery while a delivery fills its plan.
call tenant_table('surgery', 'select, insert, update', 'select (id, client_id, starts_at, status), update (version)');

-- A surgery goes on naming a surgeon who has left, and whom row security now hides from the clinic.
create function surgeon_name_of(surgery_id uuid) returns text
language plpgsql stable security definer set search_path = pg_catalog, pg_temp as $$
begin
  return (
    select u.full_name from public.surgery s
    join public.membership m on m.client_id = s.client_id and m.user_id = public.acting_user()
    join public.app_user u on u.id = s.surgeon_id
    where s.id = surgery_id);
end $$;
revoke execute on function surgeon_name_of from public;
grant execute on function surgeon_name_of to iol_member;

create table surgery_patient (
  surgery_id uuid primary key,
  client_id uuid not null,
  patient_ref text not null check (char_length(patient_ref) <= 20),
  -- Case tells no two patients apart. A column, since row security would not use an index on the expression.
  patient_key text not null generated always as (upper(patient_ref)) stored,
  notes text not null,
  foreign key (client_id, surgery_id) references surgery (client_id, id)
);
create index on surgery_patient (client_id, patient_key) include (surgery_id);
call patient_table('surgery_patient', 'select, insert, update');

create table plan_line (
  id uuid primary key default gen_random_uuid(),
  client_id uuid not null,
  surgery_id uuid not null,
  product_id uuid not null references product,
  role plan_role not null,
  created_at timestamptz not null,
  unique (surgery_id, id),
  foreign key (client_id, surgery_id) references surgery (client_id, id)
);
create unique index one_primary_lens on plan_line (surgery_id) where role = 'primary';
call tenant_table('plan_line', 'select, insert, update, delete', 'select');
