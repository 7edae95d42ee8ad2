import type { Demo } from '../demo';

export async function targetStory(demo: Demo): Promise<void> {
  const manager = await demo.as('manager', 'NORTE');
  const ranges = [
    { model: 'Aura Mono', from: '6', to: '30', units: 1 },
    { model: 'Aura Mono', from: '17', to: '26', units: 4 },
    { model: 'Aura Mono', from: '20', to: '23', units: 8 },
    { model: 'Aura Tórica', from: '19', to: '24', units: 1 },
    { model: 'Iris Trifocal', from: '14', to: '26', units: 1 },
    { model: 'Iris Trifocal', from: '20.5', to: '22.5', units: 5 },
  ];
  for (const range of ranges) await manager.call('setTargets', range);

  const lines = ['21.00', '21.50'].map((dioptre) => ({ productId: demo.product('Iris Trifocal', dioptre).id, qty: 1 }));
  await manager.call('orderMissing', { lines });
}
