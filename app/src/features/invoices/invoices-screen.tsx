import type { InvoiceFilter, Output } from '@iol/contract';
import { formatMoney, invoiceRangesOn } from '@iol/domain';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactNode } from 'react';
import { usePages, useToday } from '../../api';
import { useLanguage, useStrings, useWords } from '../../i18n';
import { Button, Card, EmptyState, keepTogether, Loaded, LongList, Screen, SplitRow, Text } from '../../ui';
import { DeliveryNotesButton } from '../delivery-notes';
import { FilterBar } from './filter-bar';
import { InvoiceRow } from './invoice-row';
import { strings } from './strings';

function Sums({ list: { sums, count } }: { list: Output<'listInvoices'> }): ReactNode {
  const t = useStrings(strings);
  const language = useLanguage();
  return (
    <Card gap="hair">
      {sums.map(({ currency, total }, index) => (
        <SplitRow
          key={currency}
          end={
            <Text variant="heading" aria-live="polite">
              {formatMoney(total, currency, language)}
            </Text>
          }
        >
          {index === 0 && <Text variant="label">{`${t.sum} · ${keepTogether(t.documents(count))}`}</Text>}
        </SplitRow>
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
      actions={<DeliveryNotesButton />}
      read={read}
      fixed={read.data?.count !== 0}
      pinned={<FilterBar filter={filter} onChange={setFilter} />}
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
