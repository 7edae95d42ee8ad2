import {
  stockLineFaults,
  type StockEntryKind,
  type StockLine,
  type StockLineColumn,
  type StockLineFault,
} from '@iol/domain';
import type { Change } from '../../../db/batch';
import { lockStockEntry } from '../../../ledger';
import type { Scope } from '../../../scope';
import { judgeLines, toCreate } from './judge-lines';
import { writeLines, type OnProgress } from './write-lines';

interface StockLineRefusal {
  /** The line's place in the list given, from 0. */
  index: number;
  column: StockLineColumn;
  reason: StockLineFault;
  /** In the scope's language. */
  message: string;
}

/** One change for each line, in their order. */
export type StockEntryResult = { ok: true; changes: Change[] } | { ok: false; refusals: StockLineRefusal[] };

/**
 * The only way in for units, with the supplier's scope and the ids of real clients and products. If any line is
 * refused, nothing is written. Lines that were entered before change nothing.
 */
export async function enterStock(
  scope: Scope,
  kind: StockEntryKind,
  lines: StockLine[],
  onProgress?: OnProgress,
): Promise<StockEntryResult> {
  await lockStockEntry(scope);

  const judged = await judgeLines(scope, kind, lines);
  const refusals = judged.flatMap(({ verdict: reason }, index) => {
    if (reason === 'created' || reason === 'unchanged') return [];
    return { index, reason, column: stockLineFaults[reason].column, message: stockLineFaults[reason][scope.language] };
  });
  if (refusals.length > 0) return { ok: false, refusals };

  const created = toCreate(judged);
  if (created.length > 0) await writeLines(scope, kind, created, onProgress);
  return { ok: true, changes: judged.map(({ verdict }) => (verdict === 'created' ? verdict : 'unchanged')) };
}
