import type { Invoice } from '@iol/contract';
import { describeTotals, formatDay, invoiceWords } from '@iol/domain';
import FileText from 'lucide-react-native/icons/file-text';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useDocument, useRead } from '../../api';
import { useLanguage, useStrings } from '../../i18n';
import {
  Button,
  Card,
  Detail,
  Divider,
  FailureNotice,
  ListCard,
  ListRow,
  Loaded,
  Notice,
  Row,
  Screen,
  Stack,
  Text,
  useAppNavigation,
  type ScreenProps,
} from '../../ui';
import { InvoiceLines } from './invoice-lines';
import { FigureRow, InvoiceBadge } from './invoice-row';
import { strings } from './strings';

function InvoiceSummary({ invoice }: { invoice: Invoice }): ReactNode {
  const words = useStrings(invoiceWords);
  const totals = describeTotals(invoice, useLanguage());
  return (
    <Card>
      <FigureRow figure={<InvoiceBadge invoice={invoice} />}>
        <Text variant="title" selectable>
          {invoice.number}
        </Text>
      </FigureRow>
      <Row wrap gap="xl">
        <Detail label={words.issuedAt} value={formatDay(invoice.issuedAt)} />
        <Detail label={words.dueAt} value={invoice.dueAt && formatDay(invoice.dueAt)} />
      </Row>
      <Divider />
      <Stack gap="s">
        {totals.map(({ label, value, isMain }, position) => (
          <FigureRow key={position} figure={<Text variant={isMain ? 'title' : 'body'}>{value}</Text>}>
            <Text variant={isMain ? 'strong' : 'caption'}>{label}</Text>
          </FigureRow>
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
  const pdf = useDocument('getInvoicePdf');
  return (
    <Screen
      title={words.type[read.data?.type ?? 'invoice']}
      read={read}
      footer={
        read.data && (
          <>
            <FailureNotice failure={pdf.failure} />
            <Button
              icon={FileText}
              label={read.data.hasOriginalPdf ? t.openPdf : t.openCopy}
              busy={pdf.isPending}
              onPress={() => pdf.run({ id })}
            />
          </>
        )
      }
    >
      <Loaded read={read}>
        {(invoice) => (
          <>
            {invoice.isReplaced && <Notice tone="neutral" message={t.notSummed} />}
            <InvoiceSummary invoice={invoice} />
            <RelatedInvoices invoice={invoice} />
            <Text variant="label">{words.lines}</Text>
            <InvoiceLines invoice={invoice} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
