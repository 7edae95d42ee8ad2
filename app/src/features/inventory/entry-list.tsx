import type { ReactNode } from 'react';
import { Loaded, LongList } from '../../ui';
import { EntryRow } from './entry-row';
import type { UnitsRead } from './tree-rows';

interface Props {
  read: UnitsRead;
  whenEmpty: ReactNode;
  onOpen(unitId: string): void;
}

export function EntryList({ read, whenEmpty, onOpen }: Props): ReactNode {
  return (
    <Loaded read={read}>
      {({ items }) =>
        items.length === 0 ? (
          whenEmpty
        ) : (
          <LongList joined items={items} rowHeight={101} read={read}>
            {(entry) => <EntryRow standalone entry={entry} onOpen={onOpen} />}
          </LongList>
        )
      }
    </Loaded>
  );
}
