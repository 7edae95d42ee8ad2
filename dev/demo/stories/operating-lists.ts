import type { Product } from '@iol/domain';
import { present, type Demo } from '../demo';

const theatres = [
  { client: 'NORTE', surgeon: 'surgeon', room: 'Quirófano 2', prefix: 'P' },
  { client: 'TEJO', surgeon: 'cirurgiao', room: 'Sala 1', prefix: 'D' },
] as const;
type Theatre = (typeof theatres)[number];

async function book(
  demo: Demo,
  { client, surgeon, room, prefix }: Theatre,
  daysAhead: number,
  time: string,
): Promise<string> {
  const { db } = demo.runtime.database;
  const booked = (await db.selectFrom('surgery').select('id').where('clientId', '=', demo.clientId(client)).execute())
    .length;
  const patientRef = `${prefix}-${String(400 + booked * 3).padStart(4, '0')}`;
  const surgery = {
    startsAt: demo.at(client, daysAhead, time),
    room,
    patientRef,
    eye: booked % 2 ? 'OS' : 'OD',
  } as const;
  return (await (await demo.as(surgeon, client)).call('createSurgery', surgery)).id;
}

/** Books a surgery and reserves its lens. The shelf gets one more first, so that it never runs out. */
async function bookWithLens(demo: Demo, theatre: Theatre, time: string, lens: Product): Promise<string> {
  const surgeryId = await book(demo, theatre, 0, time);
  await demo.stock([demo.newUnit(theatre.client, lens)]);
  await (await demo.as(theatre.surgeon, theatre.client)).call('takeFromShelf', { surgeryId, productId: lens.id });
  return surgeryId;
}

export async function pastImplants(demo: Demo): Promise<void> {
  for (const [index, days] of [70, 42, 35, 14, 7, 2].entries()) {
    await demo.daysAgo(days, async () => {
      for (const theatre of theatres) {
        const surgeon = await demo.as(theatre.surgeon, theatre.client);
        const surgeryId = await bookWithLens(
          demo,
          theatre,
          '09:00',
          demo.product('Nova Ready', (20 + index / 2).toFixed(2)),
        );
        const { plan } = await surgeon.call('getSurgery', { id: surgeryId });
        await surgeon.call('confirmImplant', {
          surgeryId,
          lensItemId: present(plan[0]?.heldUnit).id,
          restock: days < 10,
        });
      }
    });
  }
}

export async function todaysList(demo: Demo): Promise<void> {
  for (const theatre of theatres) {
    const surgeon = await demo.as(theatre.surgeon, theatre.client);
    const today = demo.today(theatre.client);
    const { items } = await surgeon.call('listSurgeries', { from: today, to: today });
    if (items.some(({ startsAt }) => startsAt === demo.at(theatre.client, 0, '09:40'))) continue;

    await bookWithLens(demo, theatre, '09:40', demo.product('Aura Mono', '21.50'));
    await bookWithLens(demo, theatre, '10:20', demo.product('Aura Tórica', '19.00', '2.25'));
    await bookWithLens(demo, theatre, '11:00', demo.product('Nova Ready', '24.00'));

    const surgeryId = await book(demo, theatre, 4, '12:00');
    await surgeon.call('requestLens', {
      surgeryId,
      productId: demo.product('Iris Trifocal', '29.50').id,
      injectorProductId: demo.product('Iris Inject').id,
    });
    const backup = demo.product('Iris Trifocal', '29.00');
    await surgeon.call('requestLens', { surgeryId, productId: backup.id, planRole: 'backup' });
    await book(demo, theatre, 7, '12:40');
    await surgeon.call('cancelSurgery', { id: await book(demo, theatre, 7, '13:20'), version: 1 });
  }
}
