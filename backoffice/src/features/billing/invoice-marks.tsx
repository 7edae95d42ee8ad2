import type { InvoiceHeading } from '@iol/contract';
import { invoiceWords } from '@iol/domain';
import { Anchor, Badge } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useStrings } from '../../i18n';
import { ActionButton } from '../../ui';
import { strings } from './strings';

const colours = { open: 'yellow', overdue: 'red', paid: 'green' };

export function InvoiceBadge({ status, isReplaced }: InvoiceHeading): ReactNode {
  const words = useStrings(invoiceWords);
  return (
    <Badge color={isReplaced ? 'gray' : colours[status]}>{isReplaced ? words.replaced : words.status[status]}</Badge>
  );
}

export function InvoiceLink({ id, number }: { id: string | null; number: string }): ReactNode {
  return id ? (
    <Anchor component={Link} to={`/invoices/${id}`} inherit fw={600}>
      {number}
    </Anchor>
  ) : (
    number
  );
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
