create type implant_status as enum ('live', 'void', 'explanted');

create table implant (
  id uuid primary key default gen_random_uuid(),
  client_id uuid not null,
  surgery_id uuid not null,
  status implant_status not null default 'live',
  lens_item_id uuid references stock_item,
  injector_item_id uuid references stock_item,
  overrides text[] not null,
  -- Names are copied, because the record outlives the memberships.
  surgeon_name text,
  scanned_by uuid not null references app_user,
  scanned_by_name text not null,
  implanted_at timestamptz not null,
  unique (client_id, id),
  foreign key (client_id, surgery_id) references surgery (client_id, id)
);
create index on implant (surgery_id);
create index on implant (client_id, implanted_at);
create unique index one_implant_a_lens on implant (lens_item_id) where status <> 'void';
call tenant_table('implant', 'select, insert, update', 'select');

create type typed_reason_kind as enum ('override');

-- People type names into free text, so it is patient data.
create table typed_reason (
  id bigint generated always as identity primary key,
  client_id uuid not null,
  implant_id uuid not null,
  kind typed_reason_kind not null,
  text text not null,
  foreign key (client_id, implant_id) references implant (client_id, id)
);
create index on typed_reason (implant_id);
call patient_table('typed_reason', 'select, insert');
