create type order_status as enum ('submitted', 'confirmed', 'shipped', 'delivered', 'cancelled');
create type order_origin as enum ('manual', 'restock');

create table lens_order (
  id uuid primary key default gen_random_uuid(),
  number integer generated always as identity unique,
  client_id uuid not null references client,
  surgery_id uuid,
  plan_line_id uuid references plan_line on delete set null,
  implant_id uuid, -- The implant that a restock replaces.
  waste_id uuid, -- Or the wasted unit.
  product_id uuid not null references product,
  injector_product_id uuid references product,
  qty integer not null check (qty > 0),
  delivery_date date not null,
  address jsonb, -- A copy, so that past orders keep theirs. Null while a restock waits for one.
  status order_status not null default 'submitted',
  rest_cancelled boolean not null default false, -- The supplier will ship no more of it.
  cancelled_by_implant boolean not null default false, -- It is placed again if that implant was a mistake.
  origin order_origin not null,
  created_at timestamptz not null,
  unique (client_id, id),
  foreign key (client_id, surgery_id) references surgery (client_id, id),
  foreign key (client_id, implant_id) references implant (client_id, id),
  foreign key (client_id, waste_id) references waste (client_id, id)
);
create index on lens_order (client_id, delivery_date, number);
create index open_orders on lens_order (delivery_date, number) where status in ('submitted', 'confirmed', 'shipped');
create index on lens_order (surgery_id) where surgery_id is not null;
create index on lens_order (plan_line_id) where plan_line_id is not null;
create index on lens_order (implant_id) where implant_id is not null;
create index on lens_order (waste_id) where waste_id is not null;
call tenant_table('lens_order', 'select, insert, update', 'select, update');
