create type invoice_type as enum ('invoice', 'credit');
create type invoice_status as enum ('open', 'overdue', 'paid');

-- Every figure is the issuer's, and null where the issuer gave none.
create table invoice (
  id uuid primary key default gen_random_uuid(),
  client_id uuid not null references client,
  issuer_number text not null, -- As printed.
  number text not null, -- The same, with the year added if the issuer had used it before: 17 (2027).
  type invoice_type not null,
  issued_at date not null,
  due_at date,
  status invoice_status not null, -- As last stated. An open invoice also reads as overdue after its due date.
  currency text not null,
  net_total numeric(12, 2),
  total numeric(12, 2) not null,
  payable numeric(12, 2),
  -- Numbers rather than ids, because the other invoice may arrive later, or never.
  replaces text check (replaces <> number),
  corrects text,
  cited_number text, -- The one that it replaces or else corrects, as printed.
  pdf_key text,
  content_hash text not null, -- Of what was last published, so that sending it again undoes no later change.
  arrival bigint generated always as identity,
  unique (client_id, id),
  unique (client_id, number),
  check (case type when 'credit' then total <= 0 else total >= 0 end)
);
create index on invoice (client_id, issuer_number);
create index on invoice (client_id, issued_at, issuer_number);
create index on invoice (issued_at, issuer_number, id);
create index on invoice (client_id, replaces) where replaces is not null;
create index on invoice (client_id, corrects) where corrects is not null;
create index on invoice (client_id, cited_number) where cited_number is not null;
create index unpaid_invoices on invoice (issued_at, issuer_number, id) where status <> 'paid';
create index invoice_search on invoice using gin (plain_text(issuer_number) gin_trgm_ops);
call tenant_table('invoice', 'select', 'select, insert, update, delete');

create table invoice_tax (
  client_id uuid not null,
  invoice_id uuid not null,
  position integer not null,
  name text not null,
  rate numeric not null,
  base numeric not null,
  amount numeric not null,
  primary key (invoice_id, position),
  foreign key (client_id, invoice_id) references invoice (client_id, id) on delete cascade
);
call tenant_table('invoice_tax', 'select', 'select, insert, delete');

create table invoice_line (
  client_id uuid not null,
  invoice_id uuid not null,
  position integer not null,
  description text not null,
  qty numeric not null,
  unit_price numeric not null,
  tax_rate numeric not null,
  amount numeric,
  primary key (invoice_id, position),
  foreign key (client_id, invoice_id) references invoice (client_id, id) on delete cascade
);
call tenant_table('invoice_line', 'select', 'select, insert, delete');

-- The notes that a line names, also on credit notes and on invoices since credited or replaced.
create table invoice_line_note (
  client_id uuid not null,
  invoice_id uuid not null,
  position integer not null,
  delivery_note_id uuid not null,
  by_hand boolean not null, -- Linked after the invoice was published.
  primary key (invoice_id, position, delivery_note_id),
  foreign key (invoice_id, position) references invoice_line on delete cascade,
  foreign key (client_id, delivery_note_id) references delivery_note (client_id, id)
);
create index on invoice_line_note (delivery_note_id);
call tenant_table('invoice_line_note', 'select', 'select, insert, delete');

-- The live invoice line of each note line. A credit or a replacing invoice removes the row; voiding the note does not.
create table billed_unit (
  note_line_id uuid constraint one_live_invoice_line_a_note_line primary key,
  stock_item_id uuid not null constraint one_live_invoice_line_a_unit unique references stock_item,
  client_id uuid not null,
  invoice_id uuid not null,
  position integer not null,
  foreign key (invoice_id, position) references invoice_line on delete cascade,
  foreign key (client_id, note_line_id) references delivery_note_line (client_id, id)
);
create index on billed_unit (invoice_id, position);
call tenant_table('billed_unit', 'select', 'select, insert, delete');
