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
  product_ids uuid[] not null,
  lots text[], -- In upper case, as are the serials. Null means any.
  serials text[],
  expiry_from date,
  expiry_to date,
  opened_at timestamptz not null,
  lifted_at timestamptz
);
grant select on recall to iol_member;
grant select, insert, update on recall to iol_supplier;

-- A unit whose lot or serial is unknown cannot be cleared, so it counts as recalled.
create function recall_covers(r recall, product_id uuid, lot text, serial text, expiry date) returns boolean
language sql immutable
return product_id = any (r.product_ids)
  and (r.lots is null or lot is null or upper(lot) = any (r.lots))
  and (r.serials is null or serial is null or upper(serial) = any (r.serials))
  and (r.expiry_from is null or expiry is null or expiry >= r.expiry_from)
  and (r.expiry_to is null or expiry is null or expiry <= r.expiry_to);
