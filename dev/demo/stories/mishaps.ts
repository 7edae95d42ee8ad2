import { present, type Demo } from '../demo';

/** Yesterday a lens was dropped, and the one that took its place was first booked on the next patient. */
export async function mishapStory(demo: Demo): Promise<void> {
  await demo.daysAgo(1, async () => {
    const surgeon = await demo.as('surgeon', 'NORTE');
    const lens = demo.product('Nova Ready', '23.00');
    const [dropped, implanted] = await demo.stock([demo.newUnit('NORTE', lens), demo.newUnit('NORTE', lens)]);
    const book = async (time: string, patientRef: string): Promise<string> => {
      const startsAt = demo.at('NORTE', 0, time);
      return (await surgeon.call('createSurgery', { startsAt, room: 'Quirófano 2', patientRef, eye: 'OS' })).id;
    };
    const [right, wrong] = [await book('09:00', 'P-0371'), await book('09:40', 'P-0374')];

    await surgeon.call('wasteUnit', {
      surgeryId: right,
      stockItemId: present(dropped),
      reason: 'dropped',
      restock: true,
    });
    await surgeon.call('confirmImplant', { surgeryId: wrong, lensItemId: present(implanted), restock: false });
    const { implants } = await surgeon.call('listUsages', { id: wrong });
    await surgeon.call('moveImplant', { id: present(implants[0]).id, surgeryId: wrong, toSurgeryId: right });
    const { version } = await surgeon.call('getSurgery', { id: wrong });
    await surgeon.call('closeSurgery', { id: wrong, version });
  });
}
