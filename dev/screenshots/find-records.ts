import { plusDays, writeElementString } from '@iol/domain';
import { present, type Demo } from '../demo/demo';

const idOfFirst = <Item extends { id: string }>(
  { items }: { items: Item[] },
  fits: (item: Item) => unknown = () => true,
): string => present(items.find(fits)).id;

type Id = 'client' | 'surgery' | 'unplanned' | 'operated' | 'implant' | 'note' | 'unit' | 'shipment' | 'recall';
type OtherId = 'pendingReturn' | 'invoice' | 'address' | 'closedCount' | 'openCount';
type Label = 'plannedLens' | 'wrongLens' | 'injector' | 'shippedLens';
export type Records = Record<Id | OtherId | Label, string>;

/** The ids and box labels that lead to each screen. It starts a count, as the demo has none open. */
export async function findRecords(demo: Demo): Promise<Records> {
  const { call } = await demo.as('manager', 'NORTE');
  const rep = await demo.as('rep', 'NORTE');
  const today = demo.today('NORTE');
  const warehouseId = demo.warehouseId('NORTE');
  const surgeries = await call('listSurgeries', { from: today, to: plusDays(today, 7) });
  const surgery = present(surgeries.items[0]);
  const implant = present((await call('searchRegister', {})).items.find(({ deliveryNote }) => deliveryNote));
  const shipment = idOfFirst(await call('listIncomingShipments', {}), ({ units }) => units > 2);
  const { lines } = await call('getIncomingShipment', { id: shipment });
  const shipped = present(lines.find(({ serial }) => serial));

  async function onShelf(model: string, dioptre?: string): Promise<string> {
    const units = await call('listUnitsOfPower', { warehouseId, productId: demo.product(model, dioptre).id });
    return idOfFirst(units, ({ status, expiry }) => status === 'in_stock' && expiry > today);
  }
  const labelOf = async (id: string): Promise<string> => writeElementString(await call('getUnit', { id }));
  const unit = await onShelf('Aura Mono', '12.50');

  return {
    client: demo.clientId('NORTE'),
    surgery: surgery.id,
    unplanned: idOfFirst(surgeries, ({ plan }) => plan.length === 0),
    operated: implant.surgery.id,
    implant: implant.id,
    note: present(implant.deliveryNote).id,
    unit,
    shipment,
    recall: idOfFirst(await call('listRecallNotices', {})),
    pendingReturn: idOfFirst(await call('listReturns', {})),
    invoice: idOfFirst(await call('listInvoices', {})),
    address: idOfFirst(await call('listAddresses', {}), ({ kind }) => kind === 'shipping'),
    closedCount: idOfFirst(await call('listCounts', {})),
    openCount: (await rep.call('startCount', { warehouseId, models: ['Aura Mono'] })).id,
    plannedLens: await labelOf(present(surgery.plan[0]?.heldUnit).id),
    wrongLens: await labelOf(unit),
    injector: await labelOf(await onShelf('AuraJet C')),
    shippedLens: writeElementString({ ...shipped, gtin: shipped.product.gtin }),
  };
}
