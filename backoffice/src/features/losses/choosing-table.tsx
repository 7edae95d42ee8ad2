import { MAX_LOSSES_AT_ONCE } from '@iol/contract';
import { nameUnit, unitWords, type Unit } from '@iol/domain';
import { Checkbox, Group, Text } from '@mantine/core';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useLanguage, useStrings } from '../../i18n';
import { DataTable } from '../../ui';
import { strings } from './strings';

type Box = Pick<Unit, 'id' | 'serial' | 'lot'>;

interface Props<Row extends Box> extends Omit<ComponentProps<typeof DataTable<Row>>, 'actions'> {
  actions(rows: Row[]): ReactNode;
}

/** A table whose actions apply to one row, or to the rows that are ticked. */
export function ChoosingTable<Row extends Box>({ columns, actions, ...table }: Props<Row>): ReactNode {
  const t = useStrings(strings);
  const language = useLanguage();
  const [ids, setIds] = useState<string[]>([]);
  const rows = table.read.data?.items ?? [];
  const chosen = rows.filter(({ id }) => ids.includes(id));
  const hasChosen = chosen.length > 0;

  const tickOf = (row: Row): ReactNode => (
    <Checkbox
      aria-label={nameUnit(row, language)}
      checked={chosen.includes(row)}
      disabled={chosen.length === MAX_LOSSES_AT_ONCE && !chosen.includes(row)}
      onChange={({ target }) => setIds(target.checked ? [...ids, row.id] : ids.filter((id) => id !== row.id))}
    />
  );
  return (
    <>
      {(rows.length > 1 || hasChosen) && (
        <Group gap="xs" mih={28} pl={13}>
          <Checkbox
            label={t.chooseShown}
            checked={hasChosen}
            indeterminate={hasChosen && chosen.length < rows.length}
            onChange={() => setIds(hasChosen ? [] : rows.slice(0, MAX_LOSSES_AT_ONCE).map(({ id }) => id))}
          />
          {hasChosen && (
            <>
              <Text size="sm" fw={600} mx="xs">
                {unitWords[language].units(chosen.length)}
              </Text>
              {actions(chosen)}
            </>
          )}
        </Group>
      )}
      <DataTable
        {...table}
        columns={[{ title: t.choose, width: '1%', cell: tickOf }, ...columns]}
        actions={(row) => !hasChosen && actions([row])}
      />
    </>
  );
}
