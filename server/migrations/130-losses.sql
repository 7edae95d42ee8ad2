create type loss_kind as enum ('missing', 'damaged', 'wasted');
create type loss_status as enum ('waiting', 'billed', 'written_off', 'recovered');

-- One row each time a unit is lost. Only the ledger opens and recovers them, through the trigger below.
create table loss (
  id uuid primary key default gen_random_uuid(),
  event_id bigint not null unique references stock_event,
  client_id uuid not null references client,
  stock_item_id uuid not null references stock_item,
  kind loss_kind not null,
  status loss_status not null default 'waiting',
  delivery_note_id uuid unique, -- A note for each unit, so that one that comes back voids only its own.
  closed_at timestamptz,
  closed_by_name text,
  check ((status = 'waiting') = (closed_at is null)),
  check (status <> 'billed' or delivery_note_id is not null),
  foreign key (client_id, delivery_note_id) references delivery_note (client_id, id)
);
create index on loss (status, event_id);
create index on loss (client_id, event_id);
create unique index one_standing_loss_a_unit on loss (stock_item_id) where status <> 'recovered';
call tenant_table('loss', 'select', 'select, update (status, delivery_note_id, closed_at, closed_by_name)');

-- Every move of a unit appends an event under the unit's lock, so no way back can leave its loss billed.
-- Collecting a broken or opened unit does not undo its loss.
create function follow_losses() returns trigger
language plpgsql security definer set search_path = pg_catalog, pg_temp as $$
begin
  with recovered as (
    update public.loss set status = 'recovered', closed_at = new.at, closed_by_name = new.actor_name
    where stock_item_id = new.stock_item_id and status <> 'recovered'
    returning delivery_note_id
  ), voided as (
    update public.delivery_note set voided_at = new.at
    where id = (select delivery_note_id from recovered) and voided_at is null
  )
  update public.delivery_note_line set live = false where delivery_note_id = (select delivery_note_id from recovered);

  if new.to_status in ('missing', 'damaged', 'wasted') then
    insert into public.loss (event_id, client_id, stock_item_id, kind)
    values (new.id, new.client_id, new.stock_item_id, new.to_status::text::public.loss_kind);
  end if;
  return null;
end $$;
revoke execute on function follow_losses from public;
create trigger follow_losses after insert on stock_event for each row
  when (new.from_status is distinct from new.to_status and new.type <> 'collected' and (
    new.to_status in ('missing', 'damaged', 'wasted') or new.from_status in ('missing', 'damaged', 'wasted', 'returned')
  ))
  execute function follow_losses();
