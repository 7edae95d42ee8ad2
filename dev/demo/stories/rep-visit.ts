import { present, type Demo } from '../demo';

export async function repVisit(demo: Demo): Promise<void> {
  const rep = await demo.as('rep', 'NORTE');
  const lenses = ['17.00', '25.50', '26.00'].map((dioptre) =>
    demo.newUnit('NORTE', demo.product('Aura Mono', dioptre)),
  );
  const ids = await demo.daysAgo(120, () => demo.stock(lenses));
  const nextLens = (): { stockItemId: string }[] => [{ stockItemId: present(ids.shift()) }];

  await demo.daysAgo(9, async () => {
    await rep.call('adjustStock', {
      lines: nextLens(),
      finding: 'missing',
      comment: 'No está en el armario ni en el carro',
    });
    await rep.call('adjustStock', { lines: nextLens(), finding: 'damaged', comment: 'Caja aplastada y precinto roto' });
    await rep.call('transferStock', { lines: nextLens(), toWarehouseId: demo.warehouseId('TEJO') });
  });
}
