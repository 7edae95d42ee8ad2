import type { Output } from '@iol/contract';
import { formatDecimal, formatMoney, formatRate, invoiceWords } from '@iol/domain';
import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useLanguage, useStrings } from '../../i18n';
import { ActionButton, DataTable, DialogButton, rowsAtHand } from '../../ui';
import { LinkNotesDialog } from './link-notes-dialog';
import { strings } from './strings';

export function InvoiceLines({ invoice }: { invoice: Output<'getIssuedInvoice'> }): ReactNode {
  const [t, words, language] = [useStrings(strings), useStrings(invoiceWords), useLanguage()];
  const items = invoice.lines.map((line, position) => ({ ...line, position }));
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
    <DataTable
      read={rowsAtHand(items)}
      columns={[
        { title: t.lineDescription, cell: (line) => describe(line) },
        { title: t.qty, numeric: true, cell: ({ qty }) => formatDecimal(qty, language) },
        { title: t.unitPrice, numeric: true, cell: ({ unitPrice }) => money(unitPrice) },
        { title: words.tax, numeric: true, cell: ({ taxRate }) => formatRate(taxRate, language) },
        { title: t.amount, numeric: true, cell: ({ amount }) => money(amount) },
      ]}
      actions={({ position }) =>
        !invoice.isReplaced && (
          <DialogButton label={t.link}>
            {(close) => <LinkNotesDialog invoice={invoice} line={position} onClose={close} />}
          </DialogButton>
        )
      }
    />
  );
}
