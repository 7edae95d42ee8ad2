import type { Output } from '@iol/contract';
import { describeTotals, formatDay, invoiceWords } from '@iol/domain';
import { Button, Group, Paper } from '@mantine/core';
import { Download, Paperclip } from 'lucide-react';
import type { ReactNode } from 'react';
import { useNavigate, useParams } from 'react-router';
import { useDocument, useRead } from '../../api';
import { useCommonStrings, useLanguage, useStrings } from '../../i18n';
import { ActionButton, DialogButton, Facts, FailureAlert, Loaded, Page } from '../../ui';
import { AttachPdfDialog } from './attach-pdf-dialog';
import { InvoiceLines } from './invoice-lines';
import { InvoiceBadge, InvoiceLink, PaymentButton } from './invoice-cells';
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
  const navigate = useNavigate();
  const attachLabel = hasOriginalPdf ? t.replacePdf : t.attachPdf;
  const actions = (
    <>
      <ActionButton
        danger
        size="sm"
        label={t.withdraw}
        route="withdrawInvoice"
        input={{ id }}
        consequence={t.withdrawConsequence}
        onDone={() => navigate('/invoices', { replace: true })}
      />
      <DialogButton size="sm" leftSection={<Paperclip size={18} />} label={attachLabel}>
        {(close) => <AttachPdfDialog id={id} title={attachLabel} onClose={close} />}
      </DialogButton>
      <Button leftSection={<Download size={18} />} loading={pdf.isPending} onClick={() => pdf.run({ id })}>
        {useCommonStrings().downloadPdf}
      </Button>
    </>
  );
  return (
    <Page title={`${words.type[type]} ${number}`} description={clientName} actions={actions}>
      <FailureAlert failure={pdf.failure} />
      <InvoiceFacts invoice={invoice} />
      <InvoiceLines invoice={invoice} />
      <Totals invoice={invoice} />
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
