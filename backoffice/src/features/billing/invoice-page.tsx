import type { Output } from '@iol/contract';
import { describeTotals, formatDay, invoiceWords } from '@iol/domain';
import { Group, Paper } from '@mantine/core';
import { Paperclip } from 'lucide-react';
import type { ReactNode } from 'react';
import { useNavigate, useParams } from 'react-router';
import { useRead } from '../../api';
import { useCommonStrings, useLanguage, useStrings } from '../../i18n';
import { ActionButton, DialogButton, DownloadButton, Facts, Loaded, Page } from '../../ui';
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
      <DialogButton size="sm" leftSection={<Paperclip />} label={attachLabel}>
        {(close) => <AttachPdfDialog id={id} title={attachLabel} onClose={close} />}
      </DialogButton>
      <DownloadButton label={useCommonStrings().downloadPdf} route="getIssuedInvoicePdf" input={{ id }} />
    </>
  );
  return (
    <Page title={`${words.type[type]} ${number}`} description={clientName} actions={actions}>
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
