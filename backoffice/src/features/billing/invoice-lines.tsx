import type { Output } from '@iol/contract';
import { formatDecimal, formatMoney, formatRate, invoiceWords } from '@iol/domain';
import { Button, Group, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useLanguage, useStrings } from '../../i18n';
import { ActionButton, DataTable, rowsAtHand } from '../../ui';
import { LinkNotesDialog } from './link-notes-dialog';
import { strings } from './strings';

export function InvoiceLines({ invoice }: { invoice: Output<'getIssuedInvoice'> }): ReactNode {
  const [t, words, language] = [useStrings(strings), useStrings(invoiceWords), useLanguage()];
  const [linking, setLinking] = useState<number>();
  const items = invoice.lines.map((line, position) => ({ ...line, position, id: String(position) }));
  const money = (amount: string | null): string => (amount ? formatMoney(amount, invoice.currency, language) : '—');

  const describe = ({ description, deliveryNotes }: (typeof items)[number]): ReactNode => (
    <>
      {description}
      {deliveryNotes.map(({ number, isVoid }) => (
        <Group key={number} gap="xs" mt={4}>
          <Text size="sm" c={isVoid ? 'var(--mantine-color-error)' : 'dimmed'}>
            {words.deliveryNote(number, isVoid)}
          </Text>
          <ActionButton
            label={t.unlink}
            route="unlinkNote"
            input={{ id: invoice.id, number }}
            consequence={t.unlinkConsequence[invoice.type](number)}
          />
        </Group>
      ))}
    </>
  );

  return (
    <>
      <DataTable
        read={rowsAtHand(items)}
        columns={[
          { title: t.lineDescription, cell: describe },
          { title: t.qty, numeric: true, cell: ({ qty }) => formatDecimal(qty, language) },
          { title: t.unitPrice, numeric: true, cell: ({ unitPrice }) => money(unitPrice) },
          { title: words.tax, numeric: true, cell: ({ taxRate }) => formatRate(taxRate, language) },
          { title: t.amount, numeric: true, cell: ({ amount }) => money(amount) },
        ]}
        actions={({ position }) =>
          !invoice.isReplaced && (
            <Button size="compact-sm" variant="light" onClick={() => setLinking(position)}>
              {t.link}
            </Button>
          )
        }
      />
      {linking !== undefined && (
        <LinkNotesDialog invoice={invoice} line={linking} onClose={() => setLinking(undefined)} />
      )}
    </>
  );
}
