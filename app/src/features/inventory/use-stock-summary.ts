import { useRead } from '../../api';
import { useStrings } from '../../i18n';
import { strings } from './strings';

const needingAttention = ['recalled', 'expired', 'expiring'] as const;

/** How much can be used, and the gravest thing that waits on the shelf. */
export function useStockSummary(): string | undefined {
  const t = useStrings(strings);
  const { data } = useRead('getInventory', {});
  if (!data) return undefined;
  const mark = needingAttention.find((each) => data[each]);
  if (mark) return `${t.units(data.count)}\n${t.marked[mark](data[mark] ?? 0)}`;
  return data.count ? t.units(data.count) : t.empty;
}
