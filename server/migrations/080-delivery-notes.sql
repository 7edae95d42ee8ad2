-- A row rather than a sequence, because a sequence leaves a gap when a transaction fails.
create table delivery_note_counter (
  year integer primary key,
  last_sequence integer not null
);
grant select, insert, update on delivery_note_counter to iol_member, iol_supplier;

create table delivery_note (
  id uuid primary key default gen_random_uuid(),
  client_id uuid not null references client,
  year integer not null,
  sequence integer not null,
  number text collate "C" not null unique generated always as (
    'DN-' || year::text || '-' || lpad(sequence::text, greatest(5, length(sequence::text)), '0')
  ) stored,
  implant_id uuid unique, -- Null on a note that bills a wasted or missing unit.
  parties jsonb not null,
  purchase_order text, -- The hospital's own number, which it wants quoted on the invoice.
  created_at timestamptz not null,
  voided_at timestamptz,
  is_billed boolean not null default false, -- Whether it has rows in billed_unit, kept here to be indexed.
  unique (client_id, id),
  foreign key (client_id, implant_id) references implant (client_id, id)
);
create index on delivery_note (client_id, created_at);
create index on delivery_note (year, sequence);
create index note_search on delivery_note using gin (plain_text(purchase_order) gin_trgm_ops)
  where purchase_order is not null;
create index uninvoiced_notes on delivery_note (year, sequence) where not is_billed and voided_at is null;
create index void_notes on delivery_note (is_billed, year, sequence) where voided_at is not null;
call tenant_table(
  'delivery_note',
  'select, insert, update (voided_at, purchase_order)',
  'select, insert, update (voided_at, is_billed)'
);

create table delivery_note_line (
  id uuid primary key default gen_random_uuid(),
  client_id uuid not null,
  delivery_note_id uuid not null,
  stock_item_id uuid not null references stock_item,
  product_id uuid not null references product,
  serial text,
  lot text,
  expiry date not null,
  live boolean not null default true, -- False once the note is void.
  unique (client_id, id),
  foreign key (client_id, delivery_note_id) references delivery_note (client_id, id)
);
create index on delivery_note_line (delivery_note_id);
create index on delivery_note_line (stock_item_id);
create unique index one_live_note_a_unit on delivery_note_line (stock_item_id) where live;
call tenant_table('delivery_note_line', 'select, insert, update (live)', 'select, insert, update (live)');
