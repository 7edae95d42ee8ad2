import { billingRoutes, type Output } from '@iol/contract';
import { describeProduct } from '@iol/domain';
import { Box, Checkbox, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { usePages, useWrite } from '../../api';
import { useStrings } from '../../i18n';
import { DataTable, formatMoment, FormDialog, SearchInput, useForm } from '../../ui';
import { noteStrings } from './notes/strings';
import { strings } from './strings';

interface Props {
  invoice: Output<'getIssuedInvoice'>;
  line: number;
  onClose(): void;
}

export function LinkNotesDialog({ invoice: { id, clientId, type, lines }, line, onClose }: Props): ReactNode {
  const [t, ofNotes] = [useStrings(strings), useStrings(noteStrings)];
  const [search, setSearch] = useState<string>();
  // A credit may undo any note, whether void or not.
  const notes = usePages('listBillingNotes', { clientId, search, state: type === 'credit' ? undefined : 'uninvoiced' });
  const form = useForm(billingRoutes.linkNotes.input, { id, line, deliveryNotes: [] });
  const link = useWrite('linkNotes');
  return (
    <FormDialog
      wide
      title={t.link}
      attempt={link}
      onSubmit={form.onSubmit((input) => link.run(input, onClose))}
      onClose={onClose}
    >
      <Text>{lines[line]?.description}</Text>
      <SearchInput label={ofNotes.search} value={search} onChange={setSearch} />
      <Checkbox.Group aria-label={t.notes} {...form.getInputProps('deliveryNotes')}>
        <Box mah="50vh" style={{ overflowY: 'auto' }}>
          <DataTable
            read={notes}
            empty={t.nothingToLink}
            columns={[
              {
                title: t.number,
                cell: ({ number, createdAt }) => (
                  <Checkbox value={number} label={number} description={formatMoment(createdAt)} />
                ),
              },
              {
                title: ofNotes.units,
                cell: (note) => note.lines.map(({ product }) => describeProduct(product)).join(' · '),
              },
              { title: ofNotes.purchaseOrder, cell: ({ purchaseOrder }) => purchaseOrder ?? '—' },
            ]}
          />
        </Box>
      </Checkbox.Group>
    </FormDialog>
  );
}
