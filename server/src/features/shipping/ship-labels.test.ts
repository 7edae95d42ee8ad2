import { plusDays, shippingWords, stockLineFaults } from '@iol/domain';
import { exampleGtin } from '../../../../dev/seed/records';
import { buildAdministrator, buildClinic, buildProduct } from '../../../../test/support/clinic';
import { takeMail } from '../../../../test/support/mail';
import { serverForFile } from '../../../../test/support/server';
import { newBox, newCartridge, orderLens, parcelOf, ship } from '../../../../test/support/shipments';

const server = serverForFile();
let supplier, clinic;
beforeEach(async () => ([supplier, clinic] = await Promise.all([buildAdministrator(server), buildClinic(server)])));

const orders = async (filter) =>
  (await supplier.call('listSupplierOrders', { clientId: clinic.id, view: 'all', ...filter })).items;
const faultsOf = async (boxes, fields) =>
  (await supplier.send('shipLabels', parcelOf(clinic, boxes, fields))).body.errors?.map(({ message }) => message);
const { labelFault } = shippingWords.es;

test('an order ships in parts, and is delivered only when all of it has arrived', async () => {
  const order = await orderLens(clinic, { qty: 2, injectorProductId: clinic.injectorProduct.id });
  const boxes = [newBox(clinic), newCartridge(clinic), newCartridge(clinic)];
  const first = await ship(supplier, clinic, boxes, { orderId: order.id });
  expect((await takeMail(server, clinic.manager.email, /en camino/)).text).toContain('3 unidades');
  await supplier.call('deliverShipment', { id: first.id });
  expect(await orders({ view: 'to_ship' })).toMatchObject([{ status: 'shipped', owed: 1, injectorsOwed: 0 }]);

  await ship(supplier, clinic, [newBox(clinic)], { orderId: order.id });
  await supplier.call('deliverOrder', order);
  expect(await orders()).toMatchObject([{ status: 'delivered', owed: 0, inTransit: 0 }]);
});

test('one parcel serves two orders from the same lot', async () => {
  const fields = { injectorProductId: clinic.injectorProduct.id };
  for (const { id } of [await orderLens(clinic, fields), await orderLens(clinic, fields)]) {
    await ship(supplier, clinic, [newBox(clinic), newCartridge(clinic)], { orderId: id, document: 'A-1' });
  }
  expect((await supplier.call('listShipments', { clientId: clinic.id })).items).toMatchObject([{ units: 4 }]);
});

test('a label that is doubtful, partial or unknown is refused', async () => {
  const { gtin } = clinic.lensProduct;
  const codes = [`01${gtin}1740053110L721SN9`, gtin, 'hola'].map((code) => ({ code }));
  expect(await faultsOf([...codes, newBox(clinic, { gtin: exampleGtin(99_999) })])).toEqual(
    ['ambiguous', 'incomplete', 'unreadable', 'unknown_product'].map((fault) => labelFault[fault]),
  );
});

test("a box that is not the order's, or that the client already has, stops the whole parcel", async () => {
  const { id: orderId } = await orderLens(clinic, { qty: 2 });
  const wrong = newBox(clinic, await buildProduct(server));

  expect(await faultsOf([newBox(clinic), wrong], { orderId })).toEqual([stockLineFaults.not_ordered.es]);
  expect(await faultsOf([newBox(clinic), await clinic.stock()], { orderId })).toEqual([labelFault.already_entered]);
  expect(await orders()).toMatchObject([{ status: 'submitted', owed: 2 }]);
});

test('of two packers who ship the same order at once, one is refused', async () => {
  const { id: orderId } = await orderLens(clinic);
  const faults = await Promise.all([1, 2].map(() => faultsOf([newBox(clinic)], { orderId })));
  expect(faults.filter(Boolean)).toEqual([[stockLineFaults.more_than_ordered.es]]);
});

test('a restock that waits for an address is listed, and cannot ship', async () => {
  const order = await orderLens(clinic);
  await server.db.updateTable('lensOrder').set({ address: null }).where('id', '=', order.id).execute();

  expect(await orders({ view: 'awaiting_address' })).toMatchObject([order]);
  expect(await faultsOf([newBox(clinic)], { orderId: order.id })).toEqual([stockLineFaults.order_without_address.es]);
});

test('an order is confirmed only for the date that the supplier saw', async () => {
  const order = await orderLens(clinic, { deliveryDate: plusDays(clinic.today(), 3) });
  expect(await supplier.refusal('confirmOrder', { ...order, deliveryDate: clinic.today() })).toBe('order_changed');
  await supplier.call('confirmOrder', order);
  expect(await orders({ search: clinic.lensProduct.model.toUpperCase() })).toMatchObject([{ status: 'confirmed' }]);
});

test('cancelling the rest leaves what has shipped on its way', async () => {
  const order = await orderLens(clinic, { qty: 3 });
  await ship(supplier, clinic, [newBox(clinic)], { orderId: order.id });
  await supplier.call('cancelUnshipped', order);

  expect(await faultsOf([newBox(clinic)], { orderId: order.id })).toEqual([stockLineFaults.order_closed.es]);
  await supplier.call('deliverOrder', order);
  expect(await orders()).toMatchObject([{ status: 'delivered', restCancelled: true }]);
});

test('a cancelled shipment gives its unit back and its order waits again, unless the surgery is off', async () => {
  const surgery = await clinic.schedule({ plan: clinic.lensProduct });
  const [{ id: orderId }] = await orders();
  const box = newBox(clinic);
  const first = await ship(supplier, clinic, [box], { orderId });
  await supplier.call('cancelShipment', { id: first.id });
  expect(await clinic.statusOf(first.lines[0])).toBe('returned');
  expect(await orders()).toMatchObject([{ status: 'confirmed', owed: 1 }]);

  const second = await ship(supplier, clinic, [box], { orderId });
  const { id, version } = await clinic.surgeon.call('getSurgery', { id: surgery.id });
  await clinic.surgeon.call('cancelSurgery', { id, version });
  await supplier.call('cancelShipment', { id: second.id });
  expect(await orders()).toMatchObject([{ status: 'cancelled' }]);
});

test('cancelling a surgery cancels the unshipped rest of its order', async () => {
  const { id } = await clinic.schedule();
  const order = await orderLens(clinic, { surgeryId: id, qty: 2 });
  await ship(supplier, clinic, [newBox(clinic)], { orderId: order.id });
  await supplier.call('deliverOrder', order);
  await clinic.surgeon.call('cancelSurgery', await clinic.surgeon.call('getSurgery', { id }));
  expect(await orders()).toMatchObject([{ status: 'delivered', owed: 0 }]);
});

test('the specialist hears of a new order, and nothing of its patient', async () => {
  const { patientRef } = await clinic.schedule({ plan: clinic.lensProduct });
  const mail = await takeMail(server, clinic.specialistEmail, /pedido n.º/);
  expect(mail.text).toContain(clinic.lensProduct.model);
  expect(JSON.stringify([mail, await orders()])).not.toContain(patientRef);
});
