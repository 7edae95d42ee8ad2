import { useRead } from '../../api';
import { useStrings } from '../../i18n';
import { keepTogether } from '../../ui';
import { strings } from './strings';

export function useInvoiceSummary(): string | undefined {
  const t = useStrings(strings);
  const unpaid = useRead('countUnpaidInvoices', {}).data;
  if (!unpaid) return undefined;
  const statuses = (['open', 'overdue'] as const).filter((status) => unpaid[status] > 0);
  return statuses.map((status) => keepTogether(t[status](unpaid[status]))).join(' · ') || t.nothingUnpaid;
}
