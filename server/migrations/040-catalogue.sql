create type product_kind as enum ('lens', 'injector');

create table product (
  id uuid primary key default gen_random_uuid(),
  gtin text not null unique check (gtin ~ '^\d{14}$'),
  kind product_kind not null,
  model text not null,
  dioptre numeric(4, 2),
  cylinder numeric(4, 2),
  preloaded boolean not null default false,
  injector_ids uuid[] not null default '{}', -- Products are never deleted, so these cannot dangle.
  retired_at timestamptz,
  check ((kind = 'lens') = (dioptre is not null))
);
create index on product (model, coalesce(dioptre, 0), coalesce(cylinder, 0), id);
grant select on product to iol_member;
grant select, insert, update on product to iol_supplier;

-- Powers go out as text, because JSON numbers would drop their decimals.
create function product_json(p product) returns json language sql stable
return case when p.id is not null then json_build_object(
  'id', p.id, 'gtin', p.gtin, 'kind', p.kind, 'model', p.model, 'dioptre', p.dioptre::text,
  'cylinder', p.cylinder::text, 'preloaded', p.preloaded, 'injectorIds', p.injector_ids) end;

create table recall (
  id uuid primary key default gen_random_uuid(),
  reference text not null,
  instruction text,
  product_ids uuid[] not null,
  lots text[], -- Null means any, as it does for the serials and the dates.
  serials text[],
  expiry_from date,
  expiry_to date,
  opened_at timestamptz not null,
  amended_at timestamptz,
  lifted_at timestamptz
);
grant select on recall to iol_member;
grant select, insert, update on recall to iol_supplier;

-- The index of a recall's lists. Without it, a list of thousands would be read whole for every unit.
create table recall_term (
  field text collate "C",
  value text collate "C",
  recall_id uuid,
  primary key (value, field, recall_id)
);
grant select on recall_term to iol_member, iol_supplier;

create function in_any_case(code text) returns text language sql immutable return upper(code collate "default");

create function index_recall() returns trigger language plpgsql security definer set search_path from current as $$
begin
  delete from recall_term where recall_id = old.id;
  insert into recall_term
    select 'product', unnest(new.product_ids)::text, new.id
    union select 'lot', in_any_case(unnest(new.lots)), new.id
    union select 'serial', in_any_case(unnest(new.serials)), new.id;
  analyze recall_term; -- A plan kept from when the table was small would not use its key.
  return null;
end $$;
create trigger index_lists after insert or update of product_ids, lots, serials on recall
  for each row execute function index_recall();

-- A unit whose lot, serial or expiry is unknown cannot be cleared, so it counts as recalled.
create function recalls_covering(product_id uuid, lot text, serial text, expiry date)
returns table (id uuid, is_open boolean, is_by_lot boolean) language sql stable
begin atomic
  select r.id, r.lifted_at is null, r.lots is not null
  from recall_term product join recall r on r.id = product.recall_id
  where product.field = 'product' and product.value = product_id::text
    and (r.expiry_from is null or expiry is null or expiry >= r.expiry_from)
    and (r.expiry_to is null or expiry is null or expiry <= r.expiry_to)
    and (r.lots is null or lot is null or exists (
      select from recall_term where field = 'lot' and value = in_any_case(lot) and recall_id = r.id))
    and (r.serials is null or serial is null or exists (
      select from recall_term where field = 'serial' and value = in_any_case(serial) and recall_id = r.id));
end;
