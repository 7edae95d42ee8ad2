import { buildAdministrator, buildClinic } from '../../../../test/support/clinic';
import { confirmedImplant, restocksOf, usagesOf } from '../../../../test/support/implants';
import { serverForFile } from '../../../../test/support/server';
import { recallSerials } from '../../../../test/support/shelf';
import { newBox, orderLens, ship } from '../../../../test/support/shipments';

const server = serverForFile();
let clinic, supplier;
beforeEach(async () => ([clinic, supplier] = [await buildClinic(server), await buildAdministrator(server)]));

const orders = async () =>
  (await clinic.orders())
    .sort((one, other) => one.number - other.number)
    .map(({ origin, product, status }) => `${origin} ${product.kind} ${status}`);
const readinessOf = async ({ id }) => (await clinic.nurse.call('getSurgery', { id })).readiness;

test('a lens from the shelf cancels the unshipped order, so that only its restock comes', async () => {
  await confirmedImplant(clinic, { restock: true });

  expect(await orders()).toEqual(['manual lens cancelled', 'restock lens submitted']);
});

test('so does a reported lens', async () => {
  const { id } = await clinic.schedule({ plan: clinic.lensProduct });

  await clinic.nurse.call('reportImplant', { surgeryId: id, lens: { code: 'BORROSA' }, reason: 'Urgencia' });

  expect(await orders()).toEqual(['manual lens cancelled']);
});

test("an implant moved off the wrong surgery gives that patient's order back, and cancels the right one's", async () => {
  const { implant, surgery: wrong } = await confirmedImplant(clinic);
  const right = await clinic.schedule({ plan: clinic.lensProduct });

  await clinic.nurse.call('moveImplant', { ...implant, toSurgeryId: right.id });

  expect(await orders()).toEqual(['manual lens submitted', 'manual lens cancelled']);
  expect(await readinessOf(wrong)).toBe('on_its_way');
});

test('a void brings back no order that the clinic itself had cancelled', async () => {
  const { surgery, confirmation } = await clinic.prepareImplant();
  await clinic.nurse.call('cancelOrder', { id: (await clinic.orders())[0].id });
  await clinic.nurse.call('confirmImplant', confirmation);
  const [{ id }] = (await usagesOf(clinic, surgery)).implants;

  await clinic.nurse.call('voidImplant', { id, surgeryId: surgery.id, reason: 'Error', lens: 'sealed' });

  expect(await orders()).toEqual(['manual lens cancelled']);
});

async function shippedOrder(fields) {
  const prepared = await clinic.prepareImplant({ plan: undefined });
  const [order, box] = [await orderLens(clinic, { surgeryId: prepared.surgery.id, ...fields }), newBox(clinic)];
  await ship(supplier, clinic, [box], { orderId: order.id });
  return { ...prepared, order, box };
}
const withInjector = () => ({ injectorProductId: clinic.injectorProduct.id });

test('an order that has shipped is the restock, and only an injector that it lacks is ordered', async () => {
  const { order, confirmation } = await shippedOrder();

  const { deliveryNoteId } = await clinic.nurse.call('confirmImplant', { ...confirmation, restock: true });

  expect(await orders()).toEqual(['manual lens shipped', 'restock injector submitted']);
  expect((await clinic.nurse.call('getDeliveryNote', { id: deliveryNoteId })).restock).toMatchObject(order);
});

test.each([
  ['sealed', []],
  ['opened', ['restock lens submitted']],
])('after the void of a lens that is %s, that order serves its surgery again', async (lens, restocks) => {
  const { surgery, order, confirmation } = await shippedOrder(withInjector());
  await clinic.nurse.call('confirmImplant', { ...confirmation, restock: true });
  const [{ id }] = (await usagesOf(clinic, surgery)).implants;

  await clinic.nurse.call('voidImplant', { id, surgeryId: surgery.id, reason: 'Error', lens });
  await supplier.call('deliverOrder', order);

  // Its injector is still owed.
  expect(await orders()).toEqual(['manual lens shipped', ...restocks]);
  expect(await readinessOf(surgery)).toBe('ready');
});

test('a lens is not on its way when its order is open only for the injector', async () => {
  const { surgery, order } = await shippedOrder(withInjector());
  await supplier.call('deliverOrder', order);
  const [{ id: planLineId, heldUnit }] = (await clinic.nurse.call('getSurgery', { id: surgery.id })).plan;

  await clinic.nurse.call('wasteUnit', { surgeryId: surgery.id, stockItemId: heldUnit.id, reason: 'dropped' });
  expect(await readinessOf(surgery)).toBe('no_lens');

  await orderLens(clinic, { surgeryId: surgery.id, planLineId });
  expect(await readinessOf(surgery)).toBe('on_its_way');
});

test('a lens that is recalled on its way serves neither its surgery nor as a restock', async () => {
  const { surgery, box, confirmation } = await shippedOrder();

  await recallSerials(server, clinic.lensProduct, [box.serial]);
  expect(await readinessOf(surgery)).toBe('no_lens');

  await clinic.nurse.call('confirmImplant', { ...confirmation, restock: true });
  expect(await orders()).toEqual(['manual lens shipped', 'restock lens submitted']);
});

test("an injector's restock that outlived a void does not stand for the lens's", async () => {
  const { surgery, confirmation } = await shippedOrder();
  await clinic.nurse.call('confirmImplant', { ...confirmation, restock: true });
  const cartridge = { ...newBox(clinic), gtin: clinic.injectorProduct.gtin };
  await ship(supplier, clinic, [cartridge], { orderId: (await restocksOf(clinic))[0].id });
  const [{ id }] = (await usagesOf(clinic, surgery)).implants;
  await clinic.nurse.call('voidImplant', {
    id,
    surgeryId: surgery.id,
    reason: 'Error',
    lens: 'sealed',
    injector: 'sealed',
  });

  await clinic.nurse.call('confirmImplant', {
    ...confirmation,
    surgeryId: (await clinic.schedule()).id,
    restock: true,
  });

  expect(await orders()).toEqual(['manual lens shipped', 'restock injector shipped', 'restock lens submitted']);
});
