import { useRead } from '../../api';
import { useStrings } from '../../i18n';
import { strings } from './strings';

export function useReturnSummary(): string | undefined {
  const t = useStrings(strings);
  const { data } = useRead('countPendingReturns', {});
  return data && (data.pending > 0 ? t.pending(data.pending) : t.nonePending);
}
