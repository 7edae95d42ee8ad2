import type { ReturnReason } from '@iol/domain';
import type { DemoClient, DemoUser } from '../cast';
import { present, type Demo } from '../demo';

type Box = [dioptre: string, reason: ReturnReason];

export async function returnStory(demo: Demo): Promise<void> {
  async function sendBack(user: DemoUser, client: DemoClient, ...boxes: Box[]): Promise<{ id: string }> {
    const ids = await demo.stock(boxes.map(([dioptre]) => demo.newUnit(client, demo.product('Aura Mono', dioptre))));
    const lines = boxes.map(([, reason], index) => ({ stockItemId: present(ids[index]), reason }));
    return (await demo.as(user, client)).call('requestReturn', { lines });
  }

  await demo.daysAgo(24, async () => {
    const mistake = await sendBack('nurse', 'NORTE', ['23.00', 'not_needed']);
    await (await demo.as('manager', 'NORTE')).call('withdrawReturn', mistake);
  });
  await demo.daysAgo(12, async () => {
    const { id } = await sendBack('manager', 'NORTE', ['28.00', 'not_needed'], ['21.50', 'wrong_power']);
    const admin = await demo.as('admin');
    const { lines } = await admin.call('getClientReturn', { id });
    const lineIds = lines.filter(({ reason }) => reason === 'wrong_power').map((line) => line.id);
    const comment = 'Es una de las potencias que más implantan: consérvenla en el depósito.';
    await admin.call('decideReturn', { id, outcome: 'rejected', lineIds, comment });
    await admin.call('decideReturn', { id, outcome: 'accepted' });
  });
  await demo.daysAgo(5, () => sendBack('cirurgiao', 'TEJO', ['29.50', 'not_needed']));
  await demo.daysAgo(2, () => sendBack('manager', 'NORTE', ['12.50', 'wrong_power'], ['20.00', 'damaged_pack']));
}
