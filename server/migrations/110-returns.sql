create type return_reason as enum ('not_needed', 'wrong_power', 'damaged_pack', 'expired', 'recalled', 'other');
create type return_outcome as enum ('pending', 'accepted', 'rejected', 'withdrawn');

-- A return's status follows from its lines' outcomes, so it is not stored.
create table return_request (
  id uuid primary key default gen_random_uuid(),
  number integer generated always as identity unique,
  client_id uuid not null references client,
  requested_by_name text not null,
  created_at timestamptz not null,
  unique (client_id, id)
);
create index on return_request (client_id, number);
call tenant_table('return_request', 'select, insert', 'select');

-- One row for each physical unit. The label is copied, because the unit may later move to another client.
create table return_line (
  id uuid primary key default gen_random_uuid(),
  client_id uuid not null,
  return_id uuid not null,
  stock_item_id uuid not null references stock_item,
  product_id uuid not null references product,
  serial text,
  lot text,
  expiry date not null,
  reason return_reason not null,
  outcome return_outcome not null default 'pending',
  decided_at timestamptz,
  supplier_comment text,
  unique (client_id, id),
  check ((outcome = 'pending') = (decided_at is null)),
  foreign key (client_id, return_id) references return_request (client_id, id)
);
create index on return_line (return_id);
create index on return_line (stock_item_id);
create index pending_returns on return_line (client_id, return_id) where outcome = 'pending';
create unique index one_open_return_a_unit on return_line (stock_item_id) where outcome = 'pending';
call tenant_table(
  'return_line',
  'select, insert, update (outcome, decided_at)',
  'select, update (outcome, decided_at, supplier_comment, lot, expiry)'
);

create table return_reason_text (
  return_line_id uuid primary key,
  client_id uuid not null,
  text text not null,
  foreign key (client_id, return_line_id) references return_line (client_id, id)
);
call patient_table('return_reason_text', 'select, insert');
-- A rep may return units too, and so writes here without being able to read.
create policy member_writes on return_reason_text for insert to iol_member
  with check (client_id = any (array(select client_id from own_membership)));
