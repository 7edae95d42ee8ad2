import type { InvoiceHeading } from '@iol/contract';
import { formatDay, formatMoney, invoiceWords, type InvoiceStatus } from '@iol/domain';
import type { ReactNode } from 'react';
import { useLanguage, useStrings } from '../../i18n';
import { Badge, Card, SplitRow, Text, useAppNavigation, type Tone } from '../../ui';
import { strings } from './strings';

const tones: Record<InvoiceStatus, Tone> = { open: 'amber', overdue: 'red', paid: 'green' };

export function InvoiceBadge({ invoice: { status, isReplaced } }: { invoice: InvoiceHeading }): ReactNode {
  const words = useStrings(invoiceWords);
  return isReplaced ? <Badge label={words.replaced} /> : <Badge tone={tones[status]} label={words.status[status]} />;
}

export function InvoiceRow({ invoice }: { invoice: InvoiceHeading }): ReactNode {
  const t = useStrings(strings);
  const navigation = useAppNavigation();
  const { id, number, type, issuedAt, total, currency, isReplaced } = invoice;
  const amount = formatMoney(total, currency, useLanguage());
  return (
    <Card gap="xs" onPress={() => navigation.navigate('Invoice', { id })}>
      <SplitRow end={<Text variant={isReplaced ? 'caption' : 'strong'}>{amount}</Text>}>
        <Text variant="strong">{number}</Text>
      </SplitRow>
      <SplitRow end={<InvoiceBadge invoice={invoice} />}>
        <Text variant="caption">{formatDay(issuedAt) + (type === 'credit' ? ` · ${t.credit}` : '')}</Text>
      </SplitRow>
    </Card>
  );
}
