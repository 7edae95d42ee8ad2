import type { Output } from '@iol/contract';
import { describeTotals, formatDay, invoiceWords } from '@iol/domain';
import { Button, Group, Paper } from '@mantine/core';
import { Download, Paperclip } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useParams } from 'react-router';
import { useDocument, useRead } from '../../api';
import { useCommonStrings, useLanguage, useStrings } from '../../i18n';
import { Facts, FailureAlert, Loaded, Page } from '../../ui';
import { AttachPdfDialog, WithdrawDialog } from './invoice-dialogs';
import { InvoiceLines } from './invoice-lines';
import { InvoiceBadge, InvoiceLink, PaymentButton } from './invoice-marks';
import { strings } from './strings';

type Props = { invoice: Output<'getIssuedInvoice'> };

function InvoiceFacts({ invoice }: Props): ReactNode {
  const [t, words, common] = [useStrings(strings), useStrings(invoiceWords), useCommonStrings()];
  const status = (
    <Group gap="xs">
      <InvoiceBadge {...invoice} />
      <PaymentButton {...invoice} />
    </Group>
  );
  const related = invoice.related.map((other): [string, ReactNode] => [
    words.relation[other.relation],
    <InvoiceLink key={other.number} {...other} />,
  ]);
  return (
    <Facts
      facts={[
        [words.issuedAt, formatDay(invoice.issuedAt)],
        [words.dueAt, invoice.dueAt && formatDay(invoice.dueAt)],
        [t.pdf, invoice.hasOriginalPdf ? t.original : t.copy],
        [common.status, status],
        ...related,
      ]}
    />
  );
}

function Totals({ invoice }: Props): ReactNode {
  return (
    <Paper withBorder p="md" w={400} maw="100%" ml="auto">
      {describeTotals(invoice, useLanguage()).map(({ label, value, isMain }, index) => (
        <Group key={index} justify="space-between" fw={isMain ? 700 : undefined} fz={isMain ? 'lg' : 'sm'}>
          <span>{label}</span>
          <span>{value}</span>
        </Group>
      ))}
    </Paper>
  );
}

function InvoiceView({ invoice }: Props): ReactNode {
  const [t, words] = [useStrings(strings), useStrings(invoiceWords)];
  const { id, type, number, clientName, hasOriginalPdf } = invoice;
  const pdf = useDocument('getIssuedInvoicePdf');
  const [dialog, setDialog] = useState<'attach' | 'withdraw'>();
  const attachLabel = hasOriginalPdf ? t.replacePdf : t.attachPdf;
  const actions = (
    <>
      <Button variant="subtle" color="red" onClick={() => setDialog('withdraw')}>
        {t.withdraw}
      </Button>
      <Button variant="light" leftSection={<Paperclip size={18} />} onClick={() => setDialog('attach')}>
        {attachLabel}
      </Button>
      <Button leftSection={<Download size={18} />} loading={pdf.isPending} onClick={() => pdf.run({ id })}>
        {t.openPdf}
      </Button>
    </>
  );
  return (
    <Page title={`${words.type[type]} ${number}`} description={clientName} actions={actions}>
      <FailureAlert failure={pdf.failure} />
      <InvoiceFacts invoice={invoice} />
      <InvoiceLines invoice={invoice} />
      <Totals invoice={invoice} />
      {dialog === 'attach' && <AttachPdfDialog id={id} title={attachLabel} onClose={() => setDialog(undefined)} />}
      {dialog === 'withdraw' && <WithdrawDialog id={id} title={t.withdraw} onClose={() => setDialog(undefined)} />}
    </Page>
  );
}

export function InvoicePage(): ReactNode {
  const { id = '' } = useParams();
  return (
    <Loaded read={useRead('getIssuedInvoice', { id })}>
      {(invoice) => <InvoiceView key={id} invoice={invoice} />}
    </Loaded>
  );
}
