create type unit_status as enum (
  'in_stock', 'reserved', 'in_transit', 'pending_return', 'missing', 'damaged', 'wasted', 'returned', 'implanted', 'explanted'
);
create type stock_event_type as enum (
  'shipped', 'shipment_cancelled', 'received', 'reserved', 'released', 'transferred', 'implanted', 'wasted', 'reported',
  'adjusted', 'voided', 'explanted', 'return_requested', 'returned', 'return_rejected', 'return_withdrawn', 'collected',
  'corrected'
);

create table warehouse (
  id uuid primary key default gen_random_uuid(),
  client_id uuid not null references client,
  name text collate alphabetical not null,
  unique (client_id, id),
  unique (client_id, name)
);
call tenant_table('warehouse', 'select', 'select, insert, update (name)');

create table stock_item (
  id uuid primary key default gen_random_uuid(),
  client_id uuid not null,
  warehouse_id uuid not null,
  product_id uuid not null references product,
  serial text collate "C",
  lot text collate "C",
  expiry date not null,
  status unit_status not null,
  saleable boolean not null default true, -- False once a returned unit may never be shipped again.
  held_for uuid,
  plan_line_id uuid,
  updated_at timestamptz not null,
  unique (serial, product_id), -- A serial is unique only within its GTIN.
  check (serial is not null or lot is not null),
  check ((status = 'reserved') = (plan_line_id is not null)),
  foreign key (client_id, warehouse_id) references warehouse (client_id, id),
  foreign key (held_for, plan_line_id) references plan_line (surgery_id, id) match full
);
create index on stock_item (client_id, product_id, lot);
-- The inventory tree is counted from this index alone, in its order.
create index on_the_shelf on stock_item (client_id, product_id, warehouse_id, expiry) include (status, lot, serial)
  where status in ('in_stock', 'reserved');
create index being_returned on stock_item (client_id) where status = 'pending_return';
create index missing_or_damaged on stock_item (client_id) where status in ('missing', 'damaged');
-- For the supplier's lists and searches across clients.
create index shelves_by_expiry on stock_item (expiry, coalesce(serial, lot), status, client_id)
  where status in ('in_stock', 'reserved');
create index others_by_expiry on stock_item (status, expiry, coalesce(serial, lot)) where status <> 'in_stock';
create index to_collect on stock_item (updated_at, id) where status in ('damaged', 'wasted', 'explanted');
create index by_serial on stock_item (upper(serial));
create index by_lot on stock_item (upper(lot));
create index by_product on stock_item (product_id, coalesce(upper(lot collate "default"), ''));
create unique index one_unit_a_plan_line on stock_item (plan_line_id) where plan_line_id is not null;
call tenant_table(
  'stock_item',
  'select, update (client_id, warehouse_id, status, saleable, held_for, plan_line_id, updated_at)',
  'select, insert, update'
);

-- A move between clients is two events, so that each side sees only its own warehouse.
create table stock_event (
  id bigint generated always as identity primary key,
  client_id uuid not null,
  stock_item_id uuid not null references stock_item,
  type stock_event_type not null,
  from_status unit_status,
  to_status unit_status not null,
  from_warehouse_id uuid,
  to_warehouse_id uuid,
  actor_id uuid not null, -- A user or an API token.
  actor_name text not null,
  at timestamptz not null,
  note text -- Reps and the supplier read this: never patient data.
);
create index on stock_event (stock_item_id);
create index on stock_event (at);
call tenant_table('stock_event', 'select, insert', 'select, insert');

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '% is append-only', tg_table_name;
end $$;
create trigger append_only before update or delete or truncate on stock_event execute function refuse_change();
