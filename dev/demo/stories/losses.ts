import { present, type Demo } from '../demo';

export async function lossStory(demo: Demo): Promise<void> {
  const lenses = ['18.50', '24.00'].map((dioptre) => demo.newUnit('TEJO', demo.product('Aura Mono', dioptre)));
  const ids = await demo.daysAgo(150, () => demo.stock(lenses));
  await demo.daysAgo(30, async () => {
    const lines = ids.map((stockItemId) => ({ stockItemId }));
    const rep = await demo.as('rep', 'TEJO');
    await rep.call('adjustStock', { lines, finding: 'missing', comment: 'Não encontradas na contagem trimestral' });
  });

  const admin = await demo.as('admin');
  const { items } = await admin.call('listLosses', { clientId: demo.clientId('TEJO') });
  for (const [index, settlement] of (['billed', 'written_off'] as const).entries()) {
    const loss = present(items.find(({ stockItemId }) => stockItemId === ids[index]));
    await admin.call('settleLosses', { lossIds: [loss.id], settlement });
  }
}
