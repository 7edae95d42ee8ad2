import { plusDays, writeUdi, type Labelled, type Product } from '@iol/domain';
import { demoClients, type DemoClient } from '../cast';
import { present, type Demo } from '../demo';

export async function shippingStory(demo: Demo): Promise<void> {
  const admin = await demo.as('admin');
  const manager = await demo.as('manager', 'NORTE');
  let lastDocument = 2040;

  const boxOf = (product: Product): Labelled => ({ ...demo.newUnit('NORTE', product), gtin: product.gtin });
  const powers = (model: string, from: number, count: number): Labelled[] =>
    Array.from({ length: count }, (_, step) => boxOf(demo.product(model, (from + step / 2).toFixed(2))));
  const ship = (client: DemoClient, boxes: Labelled[], orderId?: string): Promise<{ id: string }> =>
    admin.call('shipLabels', {
      clientId: demo.clientId(client),
      warehouse: present(demoClients[client].warehouses[0]),
      document: `EXP-${++lastDocument}`,
      labels: boxes.map((box) => ({ code: writeUdi(box) })),
      orderId,
    });

  await demo.daysAgo(3, async () => {
    const sent = powers('Aura Mono', 22, 4);
    const { id } = await ship('NORTE', sent);
    const boxes = sent.map(({ gtin, serial }, index) => ({ gtin, serial, damaged: index === 0 ? 1 : 0 }));
    await manager.call('receiveShipment', { id, boxes, rest: 'missing' });
  });

  await demo.daysAgo(1, async () => {
    const cartridge = { ...boxOf(demo.product('AuraJet C')), serial: null, lot: 'AJ7730' };
    await ship('NORTE', [...powers('Aura Mono', 19, 10), ...Array<Labelled>(5).fill(cartridge)]);
    await ship('TEJO', powers('Nova Ready', 21, 4));

    const lens = demo.product('Nova Ready', '23.00');
    const deliveryDate = plusDays(demo.today('NORTE'), 3);
    const order = await manager.call('requestLens', { productId: lens.id, qty: 3, deliveryDate });
    await ship('NORTE', [boxOf(lens), boxOf(lens)], order.id);
  });
}
