create type implant_status as enum ('live', 'void', 'explanted');
create type report_status as enum ('waiting', 'settled', 'withdrawn');

create table implant (
  id uuid primary key default gen_random_uuid(),
  client_id uuid not null,
  surgery_id uuid not null,
  status implant_status not null default 'live',
  lens_item_id uuid references stock_item, -- Null on a report of a lens that is unknown, or implanted elsewhere.
  injector_item_id uuid references stock_item,
  -- A copy of the lens's label. A report with no unit holds as much as its code gave.
  product_id uuid references product,
  gtin text,
  serial text,
  lot text,
  expiry date,
  overrides text[] not null,
  -- Names are copied, because the record outlives the memberships.
  surgeon_name text,
  scanned_by uuid not null references app_user,
  scanned_by_name text not null,
  implanted_at timestamptz not null,
  -- When it was voided or explanted.
  ended_at timestamptz,
  ended_by_name text,
  explant_surgery_id uuid,
  replaces_id uuid, -- The explanted lens whose place this one took.
  -- Set when it failed its checks and was reported: the refusal, and which box got it.
  report_reason text,
  report_about product_kind,
  report_status report_status,
  settled_at timestamptz,
  settled_by_name text,
  unique (client_id, id),
  check ((status = 'live') = (ended_at is null)),
  check (num_nulls(report_reason, report_about, report_status) in (0, 3)),
  check (lens_item_id is not null or report_status is not null),
  foreign key (client_id, surgery_id) references surgery (client_id, id),
  foreign key (client_id, explant_surgery_id) references surgery (client_id, id),
  foreign key (client_id, replaces_id) references implant (client_id, id)
);
create index on implant (surgery_id);
create index on implant (explant_surgery_id) where explant_surgery_id is not null;
create index on implant (client_id, implanted_at);
create index on implant (product_id);
create index reports on implant (report_status, implanted_at, id) where report_status is not null;
-- Under row security the planner may take `status <> 'void'` to match nothing, and read such an index whole.
-- Naming the lens keeps this one to the queries that give a lens.
create unique index one_implant_a_lens on implant (lens_item_id) where status <> 'void' and lens_item_id is not null;
create index on implant (lens_item_id) where ended_at is not null;
call tenant_table(
  'implant',
  'select, insert, update',
  'select, update (lens_item_id, injector_item_id, product_id, gtin, serial, lot, expiry, report_status, settled_at, settled_by_name)'
);

-- A recall by lot must find the patient, also when the supplier fills in the lot after the surgery.
create function follow_corrected_label() returns trigger language plpgsql as $$
begin
  update public.implant
  set lot = case when new.lot is distinct from old.lot then new.lot else lot end,
    expiry = case when new.expiry <> old.expiry then new.expiry else expiry end
  where lens_item_id = new.id and status <> 'void';
  return null;
end $$;
create trigger follow_corrected_label after update of lot, expiry on stock_item for each row
  when ((old.lot, old.expiry) is distinct from (new.lot, new.expiry)) execute function follow_corrected_label();

-- Each time that an implant was moved off a surgery that it had been booked on by mistake.
create table implant_move (
  id bigint generated always as identity primary key,
  client_id uuid not null,
  implant_id uuid not null,
  from_surgery_id uuid not null,
  moved_at timestamptz not null,
  moved_by_name text not null,
  foreign key (client_id, implant_id) references implant (client_id, id),
  foreign key (client_id, from_surgery_id) references surgery (client_id, id)
);
create index on implant_move (implant_id);
call tenant_table('implant_move', 'select, insert', 'select');

create table reported_scan (
  implant_id uuid primary key,
  client_id uuid not null,
  lens_code text not null,
  injector_code text,
  foreign key (client_id, implant_id) references implant (client_id, id)
);
call patient_table('reported_scan', 'select, insert');

-- Every label that a reported code may stand for. Recalls match these, since the box may have no unit.
create table reported_label (
  box_id uuid not null, -- Shared by the readings of one code.
  reading integer not null,
  client_id uuid not null,
  implant_id uuid not null,
  scanned_as product_kind not null,
  is_guess boolean not null,
  gtin text not null, -- Not a product's id: the product may enter the catalogue later.
  serial text,
  lot text,
  expiry date,
  primary key (box_id, reading),
  foreign key (client_id, implant_id) references implant (client_id, id)
);
create index on reported_label (implant_id);
create index on reported_label (gtin, client_id);
call tenant_table('reported_label', 'select, insert', 'select');
-- A bare number may be a patient's, so nobody reads it unless a product turns out to have it.
create policy surely_a_label on reported_label as restrictive for select to iol_member, iol_supplier
  using (num_nonnulls(serial, lot, expiry) > 0 or exists (select from product where product.gtin = reported_label.gtin));

create type waste_reason as enum (
  'dropped', 'defective', 'damaged_in_loading', 'opened_by_mistake', 'plan_changed', 'other', 'implant_voided'
);

-- A lens or injector that was opened for a surgery and not implanted.
create table waste (
  id uuid primary key default gen_random_uuid(),
  client_id uuid not null,
  surgery_id uuid not null,
  stock_item_id uuid not null references stock_item,
  product_id uuid not null references product,
  serial text,
  lot text,
  expiry date not null,
  reason waste_reason not null,
  recorded_by_name text not null,
  wasted_at timestamptz not null,
  voided_at timestamptz,
  unique (client_id, id),
  foreign key (client_id, surgery_id) references surgery (client_id, id)
);
create index on waste (surgery_id);
create unique index one_waste_a_unit on waste (stock_item_id) where voided_at is null;
create index on waste (stock_item_id) where voided_at is not null;
call tenant_table('waste', 'select, insert, update (voided_at)', 'select, update (voided_at)');

create type typed_reason_kind as enum ('override', 'report', 'void', 'explant', 'waste');

-- People type names into free text, so it is patient data.
create table typed_reason (
  id bigint generated always as identity primary key,
  client_id uuid not null,
  implant_id uuid,
  waste_id uuid,
  kind typed_reason_kind not null,
  text text not null,
  check (num_nulls(implant_id, waste_id) = 1),
  foreign key (client_id, implant_id) references implant (client_id, id),
  foreign key (client_id, waste_id) references waste (client_id, id)
);
create index on typed_reason (implant_id);
create index on typed_reason (waste_id) where waste_id is not null;
call patient_table('typed_reason', 'select, insert');
