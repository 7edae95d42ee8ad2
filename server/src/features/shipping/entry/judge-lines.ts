import {
  checkOrderLine,
  checkStockLine,
  judgeStockLine,
  MAX_UNITS_ENTERED,
  qtyOfLine,
  type KnownSerial,
  type StockEntryKind,
  type StockLine,
  type StockLineVerdict,
} from '@iol/domain';
import { inBatches } from '../../../db/in-batches';
import type { Scope } from '../../../scope';
import { lockOrdersToShip } from '../order-progress';
import { keyOf } from './key-of';
import { readFacts } from './read-facts';

export interface JudgedLine {
  line: StockLine;
  verdict: StockLineVerdict;
  /** One list, shared by the lines of a document's lot and order. */
  lotQuantities?: number[];
  knownUnit?: KnownSerial | null;
  orderId?: string;
}

async function judgeAlone(kind: StockEntryKind, lines: StockLine[]): Promise<JudgedLine[]> {
  const judged: JudgedLine[] = [];
  const seen = new Set<string>();
  const lots = new Map<string, number[]>();
  const isRepeat = (key: string): boolean => seen.size === seen.add(key).size;

  function judge(line: StockLine): JudgedLine {
    const fault = checkStockLine(kind, line);
    if (fault) return { line, verdict: fault };
    if (line.serial)
      return { line, verdict: isRepeat(keyOf(line.productId, line.serial)) ? 'repeated_serial' : 'created' };

    const lot = keyOf(line.clientId, line.document, line.productId, line.lot?.toUpperCase(), line.order);
    if (isRepeat(keyOf(lot, line.warehouse.toLowerCase()))) return { line, verdict: 'repeated_lot' };
    const lotQuantities = lots.get(lot) ?? [];
    lots.set(lot, lotQuantities);
    lotQuantities.push(qtyOfLine(line));
    return { line, verdict: 'created', lotQuantities };
  }

  for await (const batch of inBatches(lines)) judged.push(...batch.map(judge));
  return judged;
}

async function judgeByRecords(scope: Scope, kind: StockEntryKind, batch: JudgedLine[]): Promise<void> {
  const lines = batch.map(({ line }) => line);
  const known = await readFacts(scope, kind, lines);
  for (const [index, each] of batch.entries()) {
    const facts = known.get(index) ?? {};
    each.verdict = judgeStockLine(each.line, facts, {
      kind,
      today: scope.today,
      lotQuantities: each.lotQuantities ?? [],
    });
    each.knownUnit = facts.unit;
  }
}

async function judgeByOrders(scope: Scope, judged: JudgedLine[]): Promise<void> {
  const orders = await lockOrdersToShip(scope, [...new Set(judged.flatMap(({ line }) => line.order ?? []))]);
  const taken = new Map<string, number>();
  for (const each of judged) {
    const { line } = each;
    if (typeof line.order !== 'number') continue;
    const key = keyOf(line.order, line.productId);
    const units = (taken.get(key) ?? 0) + qtyOfLine(line);
    taken.set(key, units);
    const order = orders.get(line.order);
    each.verdict = checkOrderLine(line, order, units) ?? 'created';
    each.orderId = order?.id;
  }
}

export const toCreate = (judged: JudgedLine[]): JudgedLine[] => judged.filter(({ verdict }) => verdict === 'created');

/** A verdict for each line, in order. Each step looks only at the lines that are still to be created. */
export async function judgeLines(scope: Scope, kind: StockEntryKind, lines: StockLine[]): Promise<JudgedLine[]> {
  const judged = await judgeAlone(kind, lines);
  for await (const batch of inBatches(toCreate(judged))) await judgeByRecords(scope, kind, batch);
  if (kind === 'shipments') await judgeByOrders(scope, toCreate(judged));

  let units = 0;
  const overTheCap = toCreate(judged).find(({ line }) => (units += qtyOfLine(line)) > MAX_UNITS_ENTERED);
  if (overTheCap) overTheCap.verdict = 'too_many_units';
  return judged;
}
