import type { Input, NoteHeading } from '@iol/contract';
import { firstOfMonth, permissions } from '@iol/domain';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactNode } from 'react';
import { useIsAllowed, usePages, useToday } from '../../api';
import { useStrings } from '../../i18n';
import { Button, Card, EmptyState, Loaded, LongList, MonthSwitch, Screen, Segmented } from '../../ui';
import { AssignOrderFooter } from './assign-order-footer';
import { NoteCheckbox, NoteRow } from './note-row';
import { strings } from './strings';

const states = ['all', 'uninvoiced', 'invoiced'] as const;

export function DeliveryNotesScreen(): ReactNode {
  const t = useStrings(strings);
  const mayAssign = useIsAllowed(permissions.purchaseOrders);
  const [filter, setFilter] = useState<Input<'listDeliveryNotes'>>({ month: firstOfMonth(useToday()) });
  const [chosen, setChosen] = useState<string[] | null>(null);
  const read = usePages('listDeliveryNotes', filter);
  const list = read.data?.items.length ? read.data : undefined;

  // A note that has left the list must not stay chosen unseen.
  function show(change: Partial<typeof filter>): void {
    setFilter({ ...filter, ...change });
    setChosen(chosen && []);
  }

  function rowOf(note: NoteHeading): ReactNode {
    const isChosen = chosen?.includes(note.id);
    if (!chosen || (note.voidedAt && !isChosen)) return <NoteRow note={note} />;
    const toggle = (): void => setChosen(isChosen ? chosen.filter((id) => id !== note.id) : [...chosen, note.id]);
    return <NoteCheckbox note={note} value={isChosen} onChange={toggle} />;
  }

  return (
    <Screen
      title={t.listTitle}
      read={read}
      fixed={Boolean(list)}
      actions={chosen && <Button look="plain" label={t.stopSelecting} onPress={() => setChosen(null)} />}
      pinned={
        <>
          <Card flush>
            <MonthSwitch month={filter.month} onMonthChange={(month) => show({ month })} />
          </Card>
          <Segmented
            label={t.listTitle}
            options={states.map((value) => ({ value, label: t.states[value] }))}
            value={filter.state ?? 'all'}
            onChange={(state) => show({ state: state === 'all' ? undefined : state })}
          />
        </>
      }
      footer={mayAssign && list && <AssignOrderFooter list={list} chosen={chosen} onChoose={setChosen} />}
    >
      <Loaded read={read}>
        {({ items }) =>
          list ? (
            <LongList key={JSON.stringify(filter)} items={items} rowHeight={108} read={read}>
              {rowOf}
            </LongList>
          ) : (
            <EmptyState icon={FileText} title={t.empty} hint={t.emptyHint} />
          )
        }
      </Loaded>
    </Screen>
  );
}
