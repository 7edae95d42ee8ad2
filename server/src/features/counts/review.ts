import type { CountHeading } from '@iol/contract';
import {
  boxOnLabel,
  possibleSerials,
  readLabel,
  reviewCount,
  type CountDifference,
  type CountFacts,
  type CountUnit,
  type DifferenceOfUnits,
} from '@iol/domain';
import { sql } from 'kysely';
import { anyOf } from '../../db/fragments';
import type { Answer, Given } from '../../http/handler';
import { selectUnits } from '../../ledger';
import { accept, type ClientScope } from '../../scope';
import { selectCount, stillOpen } from './read-counts';
import { readScans } from './scans';

/** Every unit that could be in the clinic, that left it during the count, or that a scan could mean. */
export function readCountUnits(
  scope: ClientScope,
  count: CountHeading,
  scans: CountFacts['scans'],
): Promise<CountUnit[]> {
  const serials = scans.flatMap(({ label }) => possibleSerials(label));
  // A lot's comings and goings in another warehouse say nothing of how many are in this one.
  const moved = sql<boolean>`unit.updated_at > ${count.startedAt} and exists (
    select from stock_event event
    where event.stock_item_id = unit.id and event.at > ${count.startedAt}
      and event.type not in ('shipped', 'reserved', 'released', 'corrected')
      and (unit.serial is not null or ${count.warehouseId} in (event.from_warehouse_id, event.to_warehouse_id)))`;
  const matters = sql<boolean>`(unit.status not in ('implanted', 'explanted', 'wasted', 'returned')
    or unit.updated_at > ${count.startedAt} or unit.serial in (select unnest(${serials}::text[])))`;
  return selectUnits(scope)
    .select(moved.as('moved'))
    .where(matters)
    .orderBy(sql`product.model, product.dioptre, product.cylinder, unit.serial, unit.lot, unit.id`)
    .execute();
}

async function readProducts({ db }: ClientScope, scans: CountFacts['scans']): Promise<CountFacts['products']> {
  const gtins = new Set(scans.map(({ label }) => boxOnLabel(label).gtin));
  const products = await db
    .selectFrom('product')
    .select(['gtin', 'model', 'dioptre', 'cylinder'])
    .where('gtin', '=', anyOf([...gtins]))
    .execute();
  return new Map(products.map(({ gtin, ...optics }) => [gtin, optics]));
}

export async function readFacts(scope: ClientScope, count: CountHeading): Promise<CountFacts> {
  const [stored, { opening }] = await Promise.all([
    readScans(scope, count.id),
    selectCount(scope, count.id)
      .select(sql<[string, number][]>`opening`.as('opening'))
      .executeTakeFirstOrThrow(),
  ]);
  const scans = stored.map(({ box, code, qty }) => ({ box, qty, label: readLabel(code, scope.today) }));
  const [units, products] = await Promise.all([readCountUnits(scope, count, scans), readProducts(scope, scans)]);
  return { ...count, today: scope.today, opening: new Map(opening), scans, units, products };
}

export function withoutUnits(difference: DifferenceOfUnits): CountDifference {
  const { key, kind, qty, product, gtin, serial, lot, status, otherWarehouse } = difference;
  return { key, kind, qty, product, gtin, serial, lot, status, otherWarehouse };
}

export async function getCountReview(scope: ClientScope, { id }: Given<'getCountReview'>): Answer<'getCountReview'> {
  const count = stillOpen(await selectCount(scope, id).executeTakeFirst());
  if (!count.ok) return count;
  const review = reviewCount(await readFacts(scope, count.value));
  return accept({ ...review, differences: review.differences.map(withoutUnits) });
}
