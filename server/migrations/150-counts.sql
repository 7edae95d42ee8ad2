create type count_status as enum ('open', 'closed', 'abandoned');

create table stock_count (
  id uuid primary key default gen_random_uuid(),
  client_id uuid not null,
  warehouse_id uuid not null,
  models text[] not null, -- Empty for the whole warehouse.
  status count_status not null default 'open',
  opening jsonb not null, -- Each box's quantity at the start: a unit given to another client leaves no other trace.
  started_at timestamptz not null,
  started_by_name text not null,
  closed_at timestamptz,
  closed_by_name text,
  report jsonb, -- A copy, since its units move on.
  unique (client_id, id),
  check ((status = 'closed') = (closed_at is not null)),
  foreign key (client_id, warehouse_id) references warehouse (client_id, id)
);
create unique index one_open_count_a_warehouse on stock_count (warehouse_id) where status = 'open';
create index on stock_count (client_id, started_at, id);
create index on stock_count (started_at, id);
call tenant_table('stock_count', 'select, insert, update (status, closed_at, closed_by_name, report)', 'select');

create table count_scan (
  count_id uuid not null,
  client_id uuid not null,
  box text collate "C" not null,
  code text not null,
  qty int not null check (qty >= 0), -- Zero once undone, so that a batch that arrives late cannot bring it back.
  changed_at timestamptz not null,
  primary key (count_id, box),
  foreign key (client_id, count_id) references stock_count (client_id, id)
);
call tenant_table('count_scan', 'select, insert, update (code, qty, changed_at)', 'select');
revoke select on count_scan from iol_supplier; -- A stray code could be a patient's label.
