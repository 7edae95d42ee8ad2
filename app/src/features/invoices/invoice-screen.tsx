import type { Invoice } from '@iol/contract';
import { describeTotals, formatDay, invoiceWords } from '@iol/domain';
import FileText from 'lucide-react-native/icons/file-text';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useRead } from '../../api';
import { useLanguage, useStrings } from '../../i18n';
import {
  Card,
  Detail,
  Divider,
  DocumentButton,
  ListCard,
  ListRow,
  Loaded,
  Notice,
  Row,
  Screen,
  SplitRow,
  Stack,
  Subheading,
  Text,
  useAppNavigation,
  type ScreenProps,
} from '../../ui';
import { InvoiceLines } from './invoice-lines';
import { InvoiceBadge } from './invoice-row';
import { strings } from './strings';

function InvoiceSummary({ invoice }: { invoice: Invoice }): ReactNode {
  const words = useStrings(invoiceWords);
  const totals = describeTotals(invoice, useLanguage());
  return (
    <Card>
      <SplitRow end={<InvoiceBadge invoice={invoice} />}>
        <Text variant="title" selectable>
          {invoice.number}
        </Text>
      </SplitRow>
      <Row wrap gap="xl">
        <Detail label={words.issuedAt} value={formatDay(invoice.issuedAt)} />
        <Detail label={words.dueAt} value={invoice.dueAt && formatDay(invoice.dueAt)} />
      </Row>
      <Divider />
      <Stack gap="s">
        {totals.map(({ label, value, isMain }, position) => (
          <SplitRow key={position} end={<Text variant={isMain ? 'title' : 'body'}>{value}</Text>}>
            <Text variant={isMain ? 'strong' : 'caption'}>{label}</Text>
          </SplitRow>
        ))}
      </Stack>
    </Card>
  );
}

function RelatedInvoices({ invoice: { related } }: { invoice: Invoice }): ReactNode {
  const words = useStrings(invoiceWords);
  const navigation = useAppNavigation();
  if (related.length === 0) return null;
  return (
    <ListCard>
      {related.map(({ id, number, relation }) => (
        <ListRow
          key={relation + number}
          icon={ReceiptText}
          title={`${words.relation[relation]} ${number}`}
          onPress={id ? () => navigation.push('Invoice', { id }) : undefined}
        />
      ))}
    </ListCard>
  );
}

export function InvoiceScreen({ id }: ScreenProps<'Invoice'>): ReactNode {
  const t = useStrings(strings);
  const words = useStrings(invoiceWords);
  const read = useRead('getInvoice', { id });
  return (
    <Screen
      title={words.type[read.data?.type ?? 'invoice']}
      read={read}
      footer={
        read.data && (
          <DocumentButton
            name="getInvoicePdf"
            input={{ id }}
            icon={FileText}
            label={read.data.hasOriginalPdf ? t.openPdf : t.openCopy}
          />
        )
      }
    >
      <Loaded read={read}>
        {(invoice) => (
          <>
            {invoice.isReplaced && <Notice tone="neutral" message={t.notSummed} />}
            <InvoiceSummary invoice={invoice} />
            <RelatedInvoices invoice={invoice} />
            <Subheading>{words.lines}</Subheading>
            <InvoiceLines invoice={invoice} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
