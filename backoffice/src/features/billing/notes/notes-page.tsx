import type { BillingNote } from '@iol/contract';
import { describeProduct } from '@iol/domain';
import { Badge, Button, Checkbox, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { usePages } from '../../../api';
import { useCommonStrings, useStrings } from '../../../i18n';
import {
  ClientSelect,
  DataTable,
  DialogButton,
  formatMoment,
  Page,
  SearchInput,
  useFilters,
  useView,
} from '../../../ui';
import { InvoiceLink } from '../invoice-cells';
import { PublishDialog } from '../publish-dialog';
import { strings } from '../strings';
import { noteStrings } from './strings';

const colours = { uninvoiced: 'yellow', invoiced: 'green', awaiting_credit: 'red', void: 'gray' };

export function NotesPage(): ReactNode {
  const [t, { number }, common] = [useStrings(noteStrings), useStrings(strings), useCommonStrings()];
  const [view, viewSwitch] = useView(t.views);
  const { filter, field } = useFilters('listBillingNotes');
  const read = usePages('listBillingNotes', { ...filter, state: view === 'all' ? undefined : view });
  const [chosen, setChosen] = useState<BillingNote[]>([]);

  const [first] = chosen;
  const isChosen = (note: BillingNote): boolean => chosen.some(({ id }) => id === note.id);
  const canJoin = ({ state, clientId }: BillingNote): boolean =>
    first ? first.clientId === clientId && first.state === state : ['uninvoiced', 'awaiting_credit'].includes(state);
  const others = read.data?.items.filter((note) => canJoin(note) && !isChosen(note)) ?? [];

  const numberOf = (note: BillingNote): ReactNode => (
    <Checkbox
      label={
        <Text span inherit c="var(--mantine-color-text)" fw={600}>
          {note.number}
        </Text>
      }
      description={formatMoment(note.createdAt)}
      style={{ whiteSpace: 'nowrap' }}
      checked={isChosen(note)}
      disabled={!canJoin(note)}
      onChange={({ target }) =>
        setChosen(target.checked ? [...chosen, note] : chosen.filter(({ id }) => id !== note.id))
      }
    />
  );
  const unitsOf = ({ lines }: BillingNote): ReactNode =>
    lines.map(({ product, serial, lot }, index) => (
      <div key={index}>
        {describeProduct(product)}{' '}
        <Text span inherit c="dimmed">
          {serial ?? (lot && t.lot(lot))}
        </Text>
      </div>
    ));
  const stateOf = ({ state, invoice }: BillingNote): ReactNode => (
    <>
      <Badge color={colours[state]}>{t.views[state]}</Badge>
      <div>{invoice && <InvoiceLink {...invoice} />}</div>
    </>
  );

  const filters = (
    <>
      {viewSwitch}
      <SearchInput label={t.search} {...field('search')} />
      <ClientSelect {...field('clientId')} />
      {first && (
        <Button variant="subtle" onClick={() => setChosen([])}>
          {t.clearChoice}
        </Button>
      )}
      {first && others.length > 0 && (
        <Button variant="subtle" onClick={() => setChosen([...chosen, ...others])}>
          {t.chooseAll}
        </Button>
      )}
    </>
  );
  const action = (first?.state ?? view) === 'awaiting_credit' ? t.credit : t.invoice;
  const publish = (
    <DialogButton main disabled={!first} label={`${action} (${chosen.length})`}>
      {(close) => <PublishDialog notes={chosen} onClose={close} />}
    </DialogButton>
  );

  return (
    <Page title={t.title} description={t.description} filters={filters} actions={publish}>
      <DataTable
        read={read}
        empty={t.empty}
        columns={[
          { title: number, cell: numberOf },
          { title: common.client, cell: ({ clientName }) => clientName },
          { title: t.units, cell: unitsOf },
          { title: t.purchaseOrder, cell: ({ purchaseOrder }) => purchaseOrder ?? '—' },
          { title: common.status, cell: stateOf },
        ]}
      />
    </Page>
  );
}
