import { isAdjustable, keyOfBox, writeElementString } from '@iol/domain';
import type { Demo } from '../demo';

/** A closed count that missed one lens. */
export async function countStory(demo: Demo): Promise<void> {
  const rep = await demo.as('rep', 'NORTE');
  const lost = demo.newUnit('NORTE', demo.product('Aura Mono', '24.00'));
  await demo.daysAgo(90, () => demo.stock([lost]));

  const { id } = await rep.call('startCount', { warehouseId: lost.warehouseId, models: ['Aura Mono'] });
  const { products, startedAt } = await rep.call('getCountSheet', { id });
  const scans = products
    .flatMap(({ gtin, boxes }) => boxes.map((box) => ({ ...box, gtin })))
    .filter(({ serial }) => serial !== lost.serial)
    .map((box) => ({ box: keyOfBox(box), code: writeElementString(box), qty: box.qty, changedAt: startedAt }));
  await rep.call('saveCountScans', { id, scans });

  const { differences } = await rep.call('getCountReview', { id });
  const adjustment = { comment: 'No aparece en el armario ni en quirófano', lines: differences.filter(isAdjustable) };
  await rep.call('closeCount', { id, adjustments: [adjustment] });
}
