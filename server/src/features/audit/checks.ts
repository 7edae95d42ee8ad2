import { sql, type RawBuilder } from 'kysely';

type Query = RawBuilder<unknown>;

const units = (ids: Query): Query => sql`
  select unit.id::text, concat_ws(' ', client.code, product.gtin, coalesce(unit.serial, unit.lot))
  from stock_item unit join product on product.id = unit.product_id join client on client.id = unit.client_id
  where unit.id = any(array(${ids}))`;

/** The units that are not in both lists exactly once. Each list gives a unit, its client and its status. */
const unmatched = (statuses: Query, papers: Query): Query =>
  units(sql`
    select id from (
      select id, client_id, status, 1 as side from stock_item where status in (${statuses})
      union all select *, -1 from (${papers}) as paper
    ) as entry
    group by id, client_id, status having sum(side) <> 0`);

const eventsOfUnit = sql`stock_event window unit as (partition by stock_item_id order by id)`;

/** Each query gives the id and the name of every record with that fault, reading each table as a whole. */
export const checks = {
  unit_differs_from_events: units(sql`
    select unit.id from stock_item unit
      left join (select *, lead(id) over unit is null as is_last from ${eventsOfUnit}) as event
        on event.stock_item_id = unit.id and is_last
    where (unit.client_id, unit.warehouse_id, unit.status) is distinct from (event.client_id, to_warehouse_id, to_status)`),

  // A unit that comes from another client, by transfer or shipped again, does not name the warehouse that it left.
  events_do_not_chain: units(sql`
    select stock_item_id from (
      select *, lag(to_status) over unit as was, lag(to_warehouse_id) over unit as was_in from ${eventsOfUnit}
    ) as event
    where from_status is distinct from was
      or from_warehouse_id is distinct from was_in and (was, from_warehouse_id) is distinct from ('returned', null)`),

  // An explanted lens may since have been collected. Its injector stays used.
  unit_differs_from_implant: unmatched(
    sql`'implanted', 'explanted'`,
    sql`
      select lens_item_id, client_id, 'implanted'::unit_status from implant
      where status = 'live' and lens_item_id is not null
      union all select injector_item_id, client_id, 'implanted' from implant
      where status <> 'void' and injector_item_id is not null
      union all select unit.id, implant.client_id, 'explanted' from implant join stock_item unit on unit.id = lens_item_id
      where implant.status = 'explanted' and unit.status <> 'returned'`,
  ),

  unit_differs_from_return: unmatched(
    sql`'pending_return'`,
    sql`select stock_item_id, client_id, 'pending_return'::unit_status from return_line where outcome = 'pending'`,
  ),

  unit_differs_from_shipment: unmatched(
    sql`'in_transit'`,
    sql`select stock_item_id, client_id, 'in_transit'::unit_status from shipment_line where outcome = 'in_transit'`,
  ),

  unit_held_for_closed_surgery: units(sql`
    select unit.id from stock_item unit join surgery on surgery.id = unit.held_for
    where unit.status = 'reserved' and (surgery.status <> 'scheduled' or surgery.client_id <> unit.client_id)`),

  // A report has no note while it waits, and may be settled without one.
  implant_differs_from_note: sql`
    select implant.id::text, concat_ws(' ', client.code, gtin, coalesce(serial, lot))
    from implant join client on client.id = implant.client_id
      left join delivery_note note on note.implant_id = implant.id and voided_at is null
    where case when implant.status = 'void' or report_status = 'waiting' then note.id is not null
      else note.id is null and report_status is distinct from 'settled' end`,

  unit_differs_from_note: units(sql`
    select stock_item_id from (
      select stock_item_id, delivery_note_id, 1 as side from delivery_note_line where live
      union all select unnest(array[lens_item_id, injector_item_id]), note.id, -1
      from delivery_note note join implant on implant.id = note.implant_id where voided_at is null
      union all select stock_item_id, delivery_note_id, -1 from loss where status = 'billed'
    ) as entry
    group by stock_item_id, delivery_note_id having sum(side) <> 0`),

  // The counter stands in for the next note, so that a lost last note is a gap too.
  note_numbers_break: sql`
    select year::text, format('%s: %s, %s', year, previous, sequence) from (
      select *, lag(sequence, 1, 0) over in_year as previous, lead(sequence) over in_year is null as is_last
      from (
        select year, sequence, false as is_counter from delivery_note
        union all select year, last_sequence + 1, true from delivery_note_counter
      ) as number
      window in_year as (partition by year order by is_counter, sequence)
    ) as number
    where sequence <> previous + 1 or is_last <> is_counter`,
};

export type Fault = keyof typeof checks;
