import { isOnShelf, matchReceipt } from '@iol/domain';
import type { Answer, Given } from '../../http/handler';
import { selectUnits } from '../../ledger';
import { accept, refuse, type ClientScope } from '../../scope';
import { closeLines, isTravelling, lockLines, type LockedLine } from '../shipping';
import { reportDifferences } from './report-differences';

const onTheirWay = (lines: LockedLine[]): LockedLine[] => lines.filter(({ outcome }) => outcome === 'in_transit');

export async function receiveShipment(scope: ClientScope, input: Given<'receiveShipment'>): Answer<'receiveShipment'> {
  const lines = await lockLines(scope, { shipmentId: input.id });
  if (!lines[0]) return refuse('not_found');
  const inTransit = onTheirWay(lines).length;
  if (inTransit === 0) return refuse('not_in_transit');
  if (inTransit !== (input.inTransit ?? inTransit)) return refuse('shipment_changed');

  const { received, damaged, rest, unexpected } = matchReceipt(lines, input.boxes);
  const missing = input.rest === 'missing' ? rest : [];
  await closeLines(scope, {
    received: input.rest === 'received' ? [...received, ...rest] : received,
    damaged,
    missing,
  });
  await reportDifferences(scope, lines[0], { missing: missing.filter(isTravelling), damaged, unexpected });
  return accept({});
}

export async function receiveUnit(scope: ClientScope, { id }: Given<'receiveUnit'>): Answer<'receiveUnit'> {
  await closeLines(scope, { received: onTheirWay(await lockLines(scope, { stockItemId: id })) });

  // It does not matter who received it, so long as it is on the shelf now.
  const unit = await selectUnits(scope).where('unit.id', '=', id).executeTakeFirst();
  if (!unit) return refuse('not_found');
  return isOnShelf(unit) ? accept({}) : refuse('not_in_transit');
}
