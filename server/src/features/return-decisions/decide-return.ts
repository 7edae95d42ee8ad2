import { sql } from 'kysely';
import type { Answer, Given } from '../../http/handler';
import { accept, refuse, type Scope } from '../../scope';
import { closeReturnLines } from '../returns';
import { mailDecision } from './mail-decision';

/** A line of the API stands for every stored line, one a unit, with the same label and reason. */
function findLines(
  { db }: Scope,
  { id, lineIds }: Given<'decideReturn'>,
): Promise<{ id: string; stockItemId: string }[]> {
  const lines = db.selectFrom('returnLine as line').select(['id', 'stockItemId']).where('returnId', '=', id);
  const isNamed = sql<boolean>`exists (
    select from return_line named
    where named.id = any(${lineIds}) and named.product_id = line.product_id
      and (named.serial, named.lot, named.expiry, named.reason)
        is not distinct from (line.serial, line.lot, line.expiry, line.reason))`;
  return (lineIds ? lines.where(isNamed) : lines).execute();
}

export async function decideReturn(scope: Scope, input: Given<'decideReturn'>): Answer<'decideReturn'> {
  const { id, outcome, lineIds = [] } = input;
  const [request, lines] = await Promise.all([
    scope.db.selectFrom('returnRequest').select(['id', 'number', 'clientId']).where('id', '=', id).executeTakeFirst(),
    findLines(scope, input),
  ]);
  if (!request || !lineIds.every((named) => lines.some((line) => line.id === named))) return refuse('not_found');

  const decision = { outcome, supplierComment: input.comment || undefined };
  const units = await closeReturnLines(scope, lines, decision);
  if (!lineIds.every((named) => units.some(({ lineId }) => lineId === named))) return refuse('return_line_closed');
  if (units.length === 0) return refuse('return_closed');

  await mailDecision(scope, { ...request, ...decision, units });
  return accept({});
}
