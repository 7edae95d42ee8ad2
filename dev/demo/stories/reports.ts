import { writeElementString } from '@iol/domain';
import type { Demo } from '../demo';

/** The rep brought a lens from another clinic and booked no transfer, so it failed its scan. */
export async function reportStory(demo: Demo): Promise<void> {
  await demo.daysAgo(1, async () => {
    const surgeon = await demo.as('surgeon', 'NORTE');
    const lens = demo.product('Nova Ready', '25.00');
    const borrowed = demo.newUnit('TEJO', lens);
    await demo.stock([borrowed]);
    const { id } = await surgeon.call('createSurgery', {
      startsAt: demo.at('NORTE', 0, '10:20'),
      room: 'Quirófano 2',
      patientRef: 'P-0377',
      eye: 'OD',
    });
    await surgeon.call('reportImplant', {
      surgeryId: id,
      lens: { code: writeElementString({ ...borrowed, gtin: lens.gtin }) },
      reason: 'La trajo el delegado esta mañana y no consta en nuestro depósito.',
    });
  });
}
