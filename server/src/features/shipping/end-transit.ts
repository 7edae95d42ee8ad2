import type { Answer, Given } from '../../http/handler';
import { accept, refuse, type Scope } from '../../scope';
import { closeLines, lockLines, type LineFilter } from './close-lines';
import { mailShipments } from './mail-shipments';

async function endTransit(scope: Scope, filter: LineFilter, ending: 'received' | 'cancelled'): Answer<'deliverOrder'> {
  const lines = await lockLines(scope, filter);
  const open = lines.filter(({ outcome }) => outcome === 'in_transit');
  if (!open[0]) return refuse(lines.length > 0 ? 'not_in_transit' : 'not_found');

  await closeLines(scope, { [ending]: open });
  const { clientId, document } = open[0];
  if (ending === 'cancelled') await mailShipments(scope, ending, [{ clientId, name: document, units: open.length }]);
  return accept({});
}

export const deliverOrder = (scope: Scope, { id }: Given<'deliverOrder'>): Answer<'deliverOrder'> =>
  endTransit(scope, { orderId: id }, 'received');

export const deliverShipment = (scope: Scope, { id }: Given<'deliverShipment'>): Answer<'deliverShipment'> =>
  endTransit(scope, { shipmentId: id }, 'received');

export const cancelShipment = (scope: Scope, { id }: Given<'cancelShipment'>): Answer<'cancelShipment'> =>
  endTransit(scope, { shipmentId: id }, 'cancelled');
