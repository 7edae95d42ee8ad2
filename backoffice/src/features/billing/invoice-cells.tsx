import type { InvoiceHeading } from '@iol/contract';
import { invoiceWords } from '@iol/domain';
import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { ActionButton, RecordLink } from '../../ui';
import { strings } from './strings';

const colours = { open: 'yellow', overdue: 'red', paid: 'green' };

export function InvoiceBadge({ status, isReplaced }: InvoiceHeading): ReactNode {
  const words = useStrings(invoiceWords);
  return (
    <Badge color={isReplaced ? 'gray' : colours[status]}>{isReplaced ? words.replaced : words.status[status]}</Badge>
  );
}

export function InvoiceLink({ id, number }: { id: string | null; number: string }): ReactNode {
  return id ? <RecordLink to={`/invoices/${id}`}>{number}</RecordLink> : number;
}

export function PaymentButton({ id, status, isReplaced }: InvoiceHeading): ReactNode {
  const t = useStrings(strings);
  if (isReplaced) return null;
  return status === 'paid' ? (
    <ActionButton label={t.markUnpaid} route="markInvoiceUnpaid" input={{ id }} />
  ) : (
    <ActionButton label={t.markPaid} route="markInvoicePaid" input={{ id }} />
  );
}
