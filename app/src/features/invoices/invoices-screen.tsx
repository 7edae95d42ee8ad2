import type { InvoiceFilter, Output } from '@iol/contract';
import { formatMoney, invoiceRangesOn, invoiceStatuses } from '@iol/domain';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactNode } from 'react';
import { usePages, useToday } from '../../api';
import { useLanguage, useStrings, useWords } from '../../i18n';
import { Button, Card, EmptyState, Loaded, LongList, Screen, Segmented, Text } from '../../ui';
import { FilterCard } from './filter-card';
import { FigureRow, InvoiceRow } from './invoice-row';
import { strings } from './strings';

function Sums({ list: { sums, count } }: { list: Output<'listInvoices'> }): ReactNode {
  const t = useStrings(strings);
  const language = useLanguage();
  return (
    <Card brand gap="hair">
      {sums.map(({ currency, total }, index) => (
        <FigureRow
          key={currency}
          figure={
            <Text variant="heading" colour="onFill" aria-live="polite">
              {formatMoney(total, currency, language)}
            </Text>
          }
        >
          {index === 0 && <Text variant="label" colour="onFill">{`${t.sum} · ${t.documents(count)}`}</Text>}
        </FigureRow>
      ))}
    </Card>
  );
}

export function InvoicesScreen(): ReactNode {
  const t = useStrings(strings);
  const { longest } = invoiceRangesOn(useToday());
  // The server picks the default dates, so the list seen yesterday is still there offline today.
  const [filter, setFilter] = useState<InvoiceFilter>({});
  const read = usePages('listInvoices', filter);

  return (
    <Screen
      title={useWords().module.invoices}
      read={read}
      fixed={read.data?.count !== 0}
      pinned={
        <>
          <FilterCard filter={filter} onChange={setFilter} />
          <Segmented
            label={t.status}
            options={(['all', ...invoiceStatuses] as const).map((value) => ({ value, label: t.statuses[value] }))}
            value={filter.status ?? 'all'}
            onChange={(status) => setFilter({ ...filter, status: status === 'all' ? undefined : status })}
          />
        </>
      }
      footer={read.data && read.data.count > 0 && <Sums list={read.data} />}
    >
      <Loaded read={read}>
        {({ items }) =>
          items.length > 0 ? (
            <LongList key={JSON.stringify(filter)} items={items} rowHeight={92} read={read}>
              {(invoice) => <InvoiceRow invoice={invoice} />}
            </LongList>
          ) : (
            <EmptyState icon={ReceiptText} title={t.empty} hint={t.emptyHint}>
              {!filter.from && (
                <Button look="secondary" label={t.widen} onPress={() => setFilter({ ...filter, ...longest })} />
              )}
            </EmptyState>
          )
        }
      </Loaded>
    </Screen>
  );
}
