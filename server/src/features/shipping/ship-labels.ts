import { keyOfBox, readShippingLabel, shippingWords, type StockLine } from '@iol/domain';
import { anyOf } from '../../db/fragments';
import type { Answer, Given } from '../../http/handler';
import { accept, found, refuse, type Outcome, type Refusal, type Scope } from '../../scope';
import { enterStock } from './entry/enter-stock';

interface ReadLine extends Pick<StockLine, 'productId' | 'serial' | 'lot' | 'expiry'> {
  qty: number;
  /** The place of its first label. */
  position: number;
}

const refuseLabels = (faults: { position?: number; message: string }[]): Refusal =>
  refuse(
    'labels_refused',
    faults.map(({ position = 0, message }) => ({ field: `labels.${position}`, message })),
  );

async function readLines(scope: Scope, labels: Given<'shipLabels'>['labels']): Promise<Outcome<ReadLine[]>> {
  const read = labels.map(({ code, qty }) => ({ label: readShippingLabel(code, scope.today), qty }));
  const gtins = read.flatMap(({ label }) => (typeof label === 'string' ? [] : label.gtin));
  const products = await scope.db
    .selectFrom('product')
    .select(['id', 'gtin'])
    .where('gtin', '=', anyOf(gtins))
    .execute();

  const lines = new Map<string | number, ReadLine>();
  const faults = [];
  for (const [position, { label, qty }] of read.entries()) {
    const isRead = typeof label !== 'string';
    const productId = isRead && products.find(({ gtin }) => gtin === label.gtin)?.id;
    if (isRead && productId) {
      // Boxes of one lot bear the same label, so each scan of it adds to one line.
      const key = label.serial ? position : `${keyOfBox(label)} ${label.expiry}`;
      const line = lines.get(key) ?? { ...label, productId, position, qty: 0 };
      lines.set(key, { ...line, qty: line.qty + qty });
    } else
      faults.push({ position, message: shippingWords[scope.language].labelFault[isRead ? 'unknown_product' : label] });
  }
  return faults.length > 0 ? refuseLabels(faults) : accept([...lines.values()]);
}

export async function shipLabels(scope: Scope, input: Given<'shipLabels'>): Answer<'shipLabels'> {
  const { clientId, warehouse, document, orderId } = input;
  const destination = await scope.db
    .selectFrom('client')
    .leftJoin('lensOrder', (order) =>
      order.onRef('clientId', '=', 'client.id').on('lensOrder.id', '=', orderId ?? null),
    )
    .select('number as order')
    .where('client.id', '=', clientId)
    .executeTakeFirst();
  if (!destination || (orderId && !destination.order)) return refuse('not_found');

  const read = await readLines(scope, input.labels);
  if (!read.ok) return read;
  const lines = read.value.map((line) => ({ ...line, ...destination, clientId, warehouse, document }));

  const entry = await enterStock(scope, 'shipments', lines);
  if (!entry.ok) return refuseLabels(entry.refusals.map(({ index, message }) => ({ ...lines[index], message })));
  // A file may repeat old news, but a box in the packer's hand must never be left out in silence.
  const known = lines.filter((_, index) => entry.changes[index] === 'unchanged');
  const message = shippingWords[scope.language].labelFault.already_entered;
  if (known.length > 0) return refuseLabels(known.map(({ position }) => ({ position, message })));

  const shipments = scope.db.selectFrom('shipment').select('id');
  return found(await shipments.where((row) => row.and({ clientId, document })).executeTakeFirst());
}
