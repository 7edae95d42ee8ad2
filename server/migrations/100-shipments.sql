create type shipment_outcome as enum ('in_transit', 'received', 'damaged', 'missing', 'cancelled');
create type receiving_difference_kind as enum ('missing', 'damaged', 'unexpected');

-- Units without a serial cannot be recognised, so the document that brought them is remembered instead.
create table lot_entry (
  client_id uuid not null references client,
  document text not null,
  product_id uuid not null references product,
  lot text not null, -- In upper case.
  order_number bigint, -- One parcel may serve several orders from the same lot.
  quantities integer[] not null -- Of each row, since a document may split a lot between warehouses.
);
create unique index on lot_entry (client_id, document, product_id, lot, coalesce(order_number, 0));
call tenant_table('lot_entry', 'select', 'select, insert');

-- A shipment's status follows from its lines' outcomes, so it is not stored.
create table shipment (
  id uuid primary key default gen_random_uuid(),
  number integer generated always as identity unique,
  client_id uuid not null references client,
  document text not null,
  shipped_at timestamptz not null,
  unique (client_id, id),
  unique (client_id, document)
);
create index shipment_search on shipment using gin (plain_text(document) gin_trgm_ops);
call tenant_table('shipment', 'select', 'select, insert');

-- One row for each physical unit. The label is copied, because the unit may later move to another client.
create table shipment_line (
  client_id uuid not null,
  shipment_id uuid not null,
  stock_item_id uuid not null references stock_item,
  order_id uuid,
  product_id uuid not null references product,
  serial text,
  lot text,
  expiry date not null,
  outcome shipment_outcome not null default 'in_transit',
  primary key (shipment_id, stock_item_id),
  foreign key (client_id, shipment_id) references shipment (client_id, id),
  foreign key (client_id, order_id) references lens_order (client_id, id)
);
create index on shipment_line (order_id) where order_id is not null;
create index on_its_way on shipment_line (client_id, shipment_id) where outcome = 'in_transit';
call tenant_table('shipment_line', 'select, update (outcome)', 'select, insert, update (outcome, lot, expiry)');

-- An unexpected box may be no unit of ours, so only what its label says is kept, and never the raw scan.
create table receiving_difference (
  id uuid primary key default gen_random_uuid(),
  number integer generated always as identity unique,
  client_id uuid not null,
  shipment_id uuid not null,
  kind receiving_difference_kind not null,
  gtin text not null,
  serial text,
  lot text,
  qty integer not null check (qty > 0),
  reported_by_name text not null,
  reported_at timestamptz not null,
  reviewed_at timestamptz,
  foreign key (client_id, shipment_id) references shipment (client_id, id)
);
create index differences_to_review on receiving_difference (number) where reviewed_at is null;
call tenant_table('receiving_difference', 'select, insert', 'select, update (reviewed_at)');
