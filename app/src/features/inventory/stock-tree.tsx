import type { Inventory } from '@iol/contract';
import Boxes from 'lucide-react-native/icons/boxes';
import { useCallback, useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';
import { usePages, type Read } from '../../api';
import { useStrings } from '../../i18n';
import { EmptyState, Loaded, LongList, TARGET } from '../../ui';
import { strings } from './strings';
import { TreeRowView } from './tree-row-view';
import { nodesOf, rowsOf, type TreeNode, type TreeRow, type UnitsRead } from './tree-rows';

/** Reads an open power's units. Its row cannot, because rows are recycled as they scroll out of view. */
function UnitsReader({ node, onRead }: { node: TreeNode; onRead(read: UnitsRead): void }): null {
  const read = usePages('listUnitsOfPower', node.power ?? null);
  const report = useEffectEvent(() => onRead(read));
  useEffect(() => report(), [read.data, read.failure, read.isFetching]);
  return null;
}

interface Props {
  inventory: Read<Inventory>;
  onOpen(unitId: string): void;
}

export function StockTree({ inventory, onOpen }: Props): ReactNode {
  const t = useStrings(strings);
  const [opened, setOpened] = useState<Record<string, boolean>>({});
  const [units, setUnits] = useState<Record<string, UnitsRead>>({});
  const { data } = inventory;
  const rows = useMemo(
    () => (data ? rowsOf(nodesOf(data, t.category), { opened, units }) : []),
    [data, t, opened, units],
  );
  const openPowers = rows.flatMap((row) => (row.type === 'node' && row.isOpen && row.node.power ? row.node : []));

  const drawRow = useCallback(
    (row: TreeRow) => (
      <TreeRowView
        row={row}
        onOpen={onOpen}
        onToggle={(key, isOpen) => setOpened((all) => ({ ...all, [key]: isOpen }))}
      />
    ),
    [onOpen],
  );

  function refresh(): void {
    inventory.refresh();
    for (const { key } of openPowers) units[key]?.refresh();
  }

  return (
    <>
      {openPowers.map((node) => (
        <UnitsReader key={node.key} node={node} onRead={(read) => setUnits((all) => ({ ...all, [node.key]: read }))} />
      ))}
      <Loaded read={inventory}>
        {({ warehouses }) =>
          warehouses.some(({ categories }) => categories.length > 0) ? (
            <LongList joined items={rows} rowHeight={TARGET} read={{ ...inventory, refresh }}>
              {drawRow}
            </LongList>
          ) : (
            <EmptyState icon={Boxes} title={t.empty} hint={t.emptyHint} />
          )
        }
      </Loaded>
    </>
  );
}
