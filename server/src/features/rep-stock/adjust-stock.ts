import { possibleFindings, statusAfter, unitStatuses } from '@iol/domain';
import type { Answer, Given } from '../../http/handler';
import { moveUnits } from '../../ledger';
import { accept, type ClientScope } from '../../scope';
import { lockNamedUnits, refuseUnit } from './lock-named-units';

export async function adjustStock(
  scope: ClientScope,
  { lines, finding, comment }: Given<'adjustStock'>,
): Answer<'adjustStock'> {
  const adjustable = unitStatuses.filter((status) => possibleFindings({ status }).includes(finding));
  const units = await lockNamedUnits(scope, lines, adjustable);
  if (!units.ok) return units;

  const stuck = units.value.find((unit) => !adjustable.includes(unit.status));
  if (stuck) return refuseUnit('not_adjustable', stuck);

  await moveUnits(scope, units.value, { event: 'adjusted', to: statusAfter(finding), note: comment });
  return accept({ count: units.value.length });
}
