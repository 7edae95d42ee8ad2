import { instantAt, plusDays } from '@iol/domain';
import { buildAdministrator, buildClinic } from '../../../../test/support/clinic';
import { takeMail } from '../../../../test/support/mail';
import { serverForFile } from '../../../../test/support/server';
import { recallSerials } from '../../../../test/support/shelf';
import { newBox, newCartridge, ship } from '../../../../test/support/shipments';

const server = serverForFile();
let supplier, clinic;
beforeEach(async () => ([supplier, clinic] = await Promise.all([buildAdministrator(server), buildClinic(server)])));

async function shipForSurgery(daysOfLife = 10) {
  const startsAt = instantAt(plusDays(clinic.today(), 10), '00:30', clinic.timeZone).toISOString();
  const { id } = await clinic.schedule({ plan: clinic.lensProduct, startsAt });
  const [order] = await clinic.orders();
  const box = newBox(clinic, clinic.lensProduct, { expiry: plusDays(clinic.today(), daysOfLife) });
  const shipment = await ship(supplier, clinic, [box], { orderId: order.id });
  return { box, id: shipment.id, unit: shipment.lines[0], surgery: () => clinic.nurse.call('getSurgery', { id }) };
}

test('short, damaged and unexpected units are recorded and reach the supplier', async () => {
  const [good, broken, short, stranger] = [1, 2, 3, 4].map(() => newBox(clinic));
  const { id } = await ship(supplier, clinic, [good, broken, short, newCartridge(clinic, 5)]);
  const boxes = [good, { ...broken, damaged: 1 }, stranger, newCartridge(clinic, 3)];
  await clinic.nurse.call('receiveShipment', { id, boxes, rest: 'missing' });

  const { lines } = await clinic.nurse.call('getIncomingShipment', { id });
  expect(await Promise.all(lines.map(async (line) => [line.serial, line.qty, await clinic.statusOf(line)]))).toEqual([
    [broken.serial, 1, 'damaged'],
    [short.serial, 1, 'missing'],
    [null, 2, 'missing'],
    [good.serial, 1, 'in_stock'],
    [null, 3, 'in_stock'],
  ]);
  const { items } = await supplier.call('listReceivingDifferences', { clientId: clinic.id });
  expect(items.map(({ kind, qty }) => `${qty} ${kind}`)).toEqual([
    '1 unexpected',
    '1 damaged',
    '2 missing',
    '1 missing',
  ]);
  expect((await takeMail(server, clinic.specialistEmail, /Diferencias/)).text).toContain(stranger.serial);
});

test('a lens implanted before it was received is neither missing nor back in stock', async () => {
  const { id, lines } = await ship(supplier, clinic);
  await server.db.updateTable('stockItem').set({ status: 'implanted' }).where('id', '=', lines[0].id).execute();
  await clinic.nurse.call('receiveShipment', { id, rest: 'missing' });

  expect(await clinic.statusOf(lines[0])).toBe('implanted');
  expect((await supplier.call('listReceivingDifferences', { clientId: clinic.id })).items).toEqual([]);
});

test('a shipment that grew since it was read is not received unseen', async () => {
  const { id, document, inTransit } = await ship(supplier, clinic);
  await ship(supplier, clinic, [newBox(clinic)], { document });
  expect(await clinic.nurse.refusal('receiveShipment', { id, inTransit, rest: 'received' })).toBe('shipment_changed');
});

test('of a receipt and a cancellation at the same moment, one wins', async () => {
  const { id, lines } = await ship(supplier, clinic);
  const [receipt, cancellation] = await Promise.all([
    clinic.nurse.refusal('receiveShipment', { id, rest: 'received' }),
    supplier.refusal('cancelShipment', { id }),
  ]);
  expect([receipt, cancellation].filter(Boolean)).toEqual(['not_in_transit']);
  expect(await clinic.statusOf(lines[0])).toBe(receipt ? 'returned' : 'in_stock');
});

test.each([
  ['the supplier', ({ id }) => supplier.call('deliverShipment', { id })],
  ['a rep', ({ id }) => clinic.rep.call('receiveShipment', { id, rest: 'received' })],
  ['a nurse in theatre', ({ unit }) => clinic.nurse.call('receiveUnit', { id: unit.id })],
])('an ordered lens is reserved for its surgery when %s books its arrival', async (_, arrive) => {
  const shipped = await shipForSurgery();
  await arrive(shipped);

  expect(await shipped.surgery()).toMatchObject({ readiness: 'ready', plan: [{ heldUnit: { id: shipped.unit.id } }] });
  expect(await clinic.orders()).toMatchObject([{ status: 'delivered' }]);
});

test.each([
  ['it expires the day before', 9, () => undefined],
  ['it was recalled on the way', 10, ({ box }) => recallSerials(server, clinic.lensProduct, [box.serial])],
  ['the surgery is cancelled', 10, async ({ surgery }) => clinic.nurse.call('cancelSurgery', await surgery())],
])('an ordered lens is not reserved when %s', async (_, daysOfLife, meanwhile) => {
  const shipped = await shipForSurgery(daysOfLife);
  await meanwhile(shipped);
  await supplier.call('deliverShipment', { id: shipped.id });
  expect(await clinic.statusOf(shipped.unit)).toBe('in_stock');
});

test('an ordered lens that arrives damaged is owed again', async () => {
  const { id, box } = await shipForSurgery();
  await clinic.nurse.call('receiveShipment', { id, boxes: [{ ...box, damaged: 1 }], rest: 'in_transit' });
  const { items } = await supplier.call('listSupplierOrders', { clientId: clinic.id, view: 'to_ship' });
  expect(items).toMatchObject([{ status: 'confirmed', owed: 1 }]);
});

test('a client with only the implants module receives one unit, and the others stay on their way', async () => {
  const theatre = await buildClinic(server, { modules: ['implants'] });
  const { lines } = await ship(supplier, theatre, [newBox(theatre), newBox(theatre)]);
  await theatre.nurse.call('receiveUnit', { id: lines[0].id });
  expect(await Promise.all(lines.map(theatre.statusOf))).toEqual(['in_stock', 'in_transit']);
});

test('when receiving, a partial code offers the boxes on their way and not those on the shelf', async () => {
  const onShelf = await clinic.stock();
  const { lines } = await ship(supplier, clinic);
  const offered = async (receiving) =>
    (await clinic.nurse.call('identifyScan', { code: `01${clinic.lensProduct.gtin}`, receiving })).candidates;

  expect(await offered(true)).toMatchObject([{ serial: lines[0].serial }]);
  expect(await offered()).toMatchObject([{ id: onShelf.id }]);
});
