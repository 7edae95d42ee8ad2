import type { Demo } from '../demo';

export async function recallStory(demo: Demo): Promise<void> {
  // No list plans this power, and a recall by serial leaves the rest of its shelf alone.
  const lens = demo.product('Nova Ready', '16.50');
  const units = Array.from({ length: 3 }, () => ({ ...demo.newUnit('NORTE', lens), lot: 'NR2618' }));

  await demo.daysAgo(21, async () => {
    const [lensItemId] = await demo.stock(units);
    const surgeon = await demo.as('surgeon', 'NORTE');
    const booking = { startsAt: demo.at('NORTE', 0, '12:20'), room: 'Quirófano 2', patientRef: 'P-0377' };
    const { id } = await surgeon.call('createSurgery', { ...booking, eye: 'OS' });
    await surgeon.call('confirmImplant', { surgeryId: id, lensItemId, restock: false });
  });
  await demo.daysAgo(1, async () =>
    (await demo.as('admin')).call('openRecall', {
      reference: 'FSCA-014',
      gtins: [lens.gtin],
      serials: units.flatMap(({ serial }) => serial ?? []),
      instruction:
        'El sellado del blíster puede estar incompleto. No es necesario explantar: mantenga las revisiones habituales.',
    }),
  );
}
