import { describeCorrections } from '@iol/domain';
import { sql } from 'kysely';
import type { Answer, Given } from '../../http/handler';
import { correctUnits, lockUnits } from '../../ledger';
import { accept, refuse, type Scope } from '../../scope';
import { watchRecalls } from '../recalls';

async function idsOfLot({ db }: Scope, unitId: string): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select twin.id from stock_item unit join stock_item twin using (client_id, product_id, lot, expiry)
    where unit.id = ${unitId} and unit.serial is null and twin.serial is null
  `.execute(db);
  return rows.map(({ id }) => id);
}

export async function correctUnit(scope: Scope, input: Given<'correctUnit'>): Answer<'correctUnit'> {
  const locked = await lockUnits(scope, [input.id, ...(input.wholeLot ? await idsOfLot(scope, input.id) : [])]);
  const unit = locked.find(({ id }) => id === input.id);
  if (!unit) return refuse('not_found');

  const label = { lot: (input.lot ?? unit.lot) || null, expiry: input.expiry ?? unit.expiry };
  if (!label.lot && !unit.serial) return refuse('lot_required');
  const changes = describeCorrections(unit, label, scope.language);
  if (changes.length === 0) return refuse('nothing_corrected');

  // Someone else may have corrected one of the lot before its lock was ours.
  const alike = locked.filter(({ lot, expiry }) => lot === unit.lot && expiry === unit.expiry);
  const { clientId } = await scope.db
    .selectFrom('stockItem')
    .select('clientId')
    .where('id', '=', unit.id)
    .executeTakeFirstOrThrow();
  const mailNewlyRecalled = await watchRecalls(scope, clientId);
  await correctUnits(scope, alike, { ...label, note: [...changes, input.reason].join(' · ') });
  await mailNewlyRecalled();
  return accept({ count: alike.length });
}
