import { plusDays } from '@iol/domain';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import { startCount } from '../../support/counts';
import { orderLens, parcelOf } from '../../support/shipments';
import { becomes, firstRow, forEach, isIn, isOnShelf } from './model';

const isLost = isIn('missing', 'damaged');

const endShipment = (status, send) => ({
  needs: 'shipment',
  may: isIn('in_transit'),
  send,
  gives: () => ({ status, justTravelled: true }),
});

const arrivals = {
  'import as opening stock': {
    needs: 'serial',
    may: isIn(null),
    send({ clinic, gtin, serial, expiry }, { supplier }) {
      const file = `client,warehouse,gtin,serial,expiry\n${[clinic.code, clinic.warehouses[0], gtin, serial, expiry]}`;
      return supplier.send('importFile', { kind: 'stock' }, { file });
    },
    gives: becomes('in_stock'),
  },
  'deliver for a surgery': {
    needs: 'isNew',
    may: isIn(null),
    async send(lens, { supplier }) {
      lens.hold = await lens.clinic.schedule();
      const order = await orderLens(lens.clinic, { surgeryId: lens.hold.id, productId: lens.product.id });
      const parcel = parcelOf(lens.clinic, [lens], { orderId: order.id });
      return supplier.send('deliverShipment', await supplier.call('shipLabels', parcel));
    },
    gives: becomes('reserved'),
  },
  'ship to the other clinic': {
    needs: 'serial',
    may: (lens) => isIn(null, 'returned')(lens) && lens.saleable && !lens.recall,
    send: (lens, { supplier }) => supplier.send('shipLabels', parcelOf(lens.clinic.other, [lens])),
    gives: ({ clinic }, shipment) => ({ status: 'in_transit', clinic: clinic.other, shipment }),
  },
  'cancel the shipment': endShipment('returned', (lens, { supplier }) =>
    supplier.send('cancelShipment', lens.shipment),
  ),
  'receive the box': endShipment('in_stock', ({ clinic, id }) => clinic.nurse.send('receiveUnit', { id })),
  ...forEach('receive the shipment', ['in_stock', 'damaged', 'missing'], (status) =>
    endShipment(status, ({ clinic, shipment, gtin, serial }) => {
      const boxes = status === 'missing' ? [] : [{ gtin, serial, damaged: status === 'damaged' ? 1 : 0 }];
      return clinic.nurse.send('receiveShipment', { ...shipment, boxes, rest: 'missing' });
    }),
  ),
};

const kept = ({ reason }) => ({ status: reason === 'damaged_pack' ? 'damaged' : 'in_stock' });
const taken = ({ reason, saleable }) => ({ status: 'returned', saleable: saleable && reason !== 'damaged_pack' });
const endReturn = (gives, send) => ({ needs: 'request', may: isIn('pending_return'), send, gives });

const returns = {
  ...forEach('ask to return', ['not_needed', 'damaged_pack'], (reason) => ({
    may: isOnShelf,
    send: ({ clinic, id }) => clinic.nurse.send('requestReturn', { lines: [{ stockItemId: id, reason }] }),
    gives: (_, request) => ({ status: 'pending_return', reason, request }),
  })),
  'withdraw the return': endReturn(kept, ({ clinic, request }) => clinic.nurse.send('withdrawReturn', request)),
  ...forEach('decide the return', ['accepted', 'rejected'], (outcome) =>
    endReturn(outcome === 'accepted' ? taken : kept, ({ request }, { supplier }) =>
      supplier.send('decideReturn', { ...request, outcome }),
    ),
  ),
  'open or lift a recall': {
    may: () => true,
    send: ({ recall, gtin }, { supplier }) =>
      recall
        ? supplier.send('liftRecall', recall)
        : supplier.send('openRecall', { reference: crypto.randomUUID(), gtins: [gtin] }),
    gives: ({ recall }, opened) => ({ recall: recall ? null : opened }),
  },
  'return what is recalled': {
    needs: 'recall',
    may: isOnShelf,
    send: ({ clinic, recall }) => clinic.nurse.send('returnRecalledUnits', recall),
    gives: (_, request) => ({ status: 'pending_return', reason: 'recalled', request }),
  },
};

const oneCountAtATime = pLimit(1);

const visits = {
  ...forEach('adjust', ['found', 'missing', 'damaged'], (finding) => ({
    may: finding === 'found' ? isLost : isOnShelf,
    send: ({ clinic, id }) =>
      clinic.rep.send('adjustStock', { lines: [{ stockItemId: id }], finding, comment: 'Visita' }),
    gives: becomes(finding === 'found' ? 'in_stock' : finding),
  })),
  ...forEach('count', ['in_stock', 'missing'], (status) => ({
    may: status === 'missing' ? isOnShelf : isIn('missing'),
    send: (lens) =>
      oneCountAtATime(async () => {
        const count = await startCount(lens.clinic, status === 'missing' ? [] : [lens], [lens.product.model]);
        const { id, adjustments } = await count.closing();
        return lens.clinic.rep.send('closeCount', { id, adjustments: adjustments.filter(({ lines }) => lines[0]) });
      }),
    gives: becomes(status),
  })),
  transfer: {
    may: ({ status, recall }) => status === 'in_stock' && !recall,
    send: ({ clinic, id }) =>
      clinic.rep.send('transferStock', { lines: [{ stockItemId: id }], toWarehouseId: clinic.other.warehouseIds[0] }),
    gives: ({ clinic }) => ({ clinic: clinic.other }),
  },
  ...forEach('settle the loss', ['billed', 'written_off'], (settlement) => ({
    may: (lens) => lens.hasOpenLoss && !(lens.justTravelled && settlement === 'billed'),
    async send({ id }, world) {
      const loss = await firstRow(world, sql`select id from loss where stock_item_id = ${id} order by event_id desc`);
      return world.supplier.send('settleLosses', { lossIds: [loss.id], settlement });
    },
    gives: () => ({ hasOpenLoss: false }),
  })),
  collect: {
    may: isIn('damaged', 'wasted', 'explanted'),
    send: ({ id }, { supplier }) => supplier.send('collectUnits', { stockItemIds: [id] }),
    gives: ({ hasOpenLoss, justTravelled }) => ({ status: 'returned', saleable: false, hasOpenLoss, justTravelled }),
  },
  'correct the label': {
    may: () => true,
    send: ({ id, expiry }, { supplier }) =>
      supplier.send('correctUnit', { id, expiry: plusDays(expiry, 1), reason: 'Errata' }),
    gives: ({ expiry }) => ({ expiry: plusDays(expiry, 1) }),
  },
};

export const supplyCommands = { ...arrivals, ...returns, ...visits };
