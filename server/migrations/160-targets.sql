-- A target is for a power and not for a product, so that it outlives a change of packaging and GTIN.
create table stock_target (
  client_id uuid not null references client,
  model text not null,
  dioptre numeric(4, 2) not null,
  cylinder numeric(4, 2) not null, -- Zero for a lens that is not toric.
  units integer not null check (units > 0),
  primary key (client_id, model, dioptre, cylinder)
);
call tenant_table('stock_target', 'select, insert, delete', 'select');
