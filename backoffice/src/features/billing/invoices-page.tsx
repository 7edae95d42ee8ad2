import { formatDay, formatMoney, invoiceWords } from '@iol/domain';
import { Button } from '@mantine/core';
import { Upload } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { usePages } from '../../api';
import { useCommonStrings, useLanguage, useStrings } from '../../i18n';
import {
  Aside,
  Choice,
  ClientSelect,
  DataTable,
  DialogButton,
  Page,
  PeriodInputs,
  SearchInput,
  useFilters,
  useView,
} from '../../ui';
import { InvoiceBadge, InvoiceLink, PaymentButton } from './invoice-cells';
import { PublishDialog } from './publish-dialog';
import { strings } from './strings';

export function InvoicesPage(): ReactNode {
  const [t, words, common, language] = [
    useStrings(strings),
    useStrings(invoiceWords),
    useCommonStrings(),
    useLanguage(),
  ];
  const [view, viewSwitch] = useView(t.views);
  const { filter, field } = useFilters('listIssuedInvoices');
  const read = usePages('listIssuedInvoices', { ...filter, status: view === 'all' ? undefined : view });

  const filters = (
    <>
      {viewSwitch}
      <SearchInput label={t.number} {...field('number')} />
      <ClientSelect {...field('clientId')} />
      <Choice filter label={t.type} options={words.type} {...field('type')} />
      <PeriodInputs from={field('from')} to={field('to')} />
    </>
  );
  const actions = (
    <>
      <Button component={Link} to="/imports?kind=invoices" variant="light" leftSection={<Upload />}>
        {t.importFile}
      </Button>
      <DialogButton main label={t.publish.invoice}>
        {(close) => <PublishDialog notes={[]} onClose={close} />}
      </DialogButton>
    </>
  );

  return (
    <Page title={t.title} description={t.description} filters={filters} actions={actions}>
      <DataTable
        read={read}
        empty={t.empty}
        columns={[
          {
            title: t.number,
            cell: (invoice) => (
              <>
                <InvoiceLink {...invoice} />
                {invoice.type === 'credit' && <Aside>{words.type.credit}</Aside>}
                {invoice.hasOriginalPdf && <Aside>{t.withPdf}</Aside>}
              </>
            ),
          },
          { title: common.client, cell: ({ clientName }) => clientName },
          {
            title: words.issuedAt,
            cell: ({ issuedAt, dueAt }) => (
              <>
                {formatDay(issuedAt)}
                {dueAt && <Aside>{t.due(formatDay(dueAt))}</Aside>}
              </>
            ),
          },
          { title: words.total, numeric: true, cell: ({ total, currency }) => formatMoney(total, currency, language) },
          { title: common.status, cell: (invoice) => <InvoiceBadge {...invoice} /> },
        ]}
        actions={(invoice) => invoice.status !== 'paid' && <PaymentButton {...invoice} />}
      />
    </Page>
  );
}
