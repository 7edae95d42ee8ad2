import { Button, Center, Group, Paper, Table, Text, VisuallyHidden } from '@mantine/core';
import type { ReactNode } from 'react';
import type { Read } from '../api';
import { useCommonStrings } from '../i18n';
import { Loaded } from './loaded';

/** On a narrow screen the table scrolls, rather than break at every word. */
const MIN_COLUMN_WIDTH = 130;

interface Props<Row> {
  read: Read<{ items: Row[] }>;
  columns: { title: string; cell(row: Row): ReactNode; numeric?: boolean }[];
  actions?(row: Row): ReactNode;
  /** Says what to do next. Absent where there is always a row. */
  empty?: string;
}

export function DataTable<Row extends { id: string }>({ read, columns, actions, empty }: Props<Row>): ReactNode {
  const t = useCommonStrings();
  const rowOf = (row: Row): ReactNode => (
    <Table.Tr key={row.id}>
      {columns.map(({ title, cell, numeric }) => (
        <Table.Td key={title} ta={numeric ? 'right' : undefined}>
          {cell(row)}
        </Table.Td>
      ))}
      {actions && (
        <Table.Td>
          <Group gap="xs" justify="flex-end" wrap="nowrap">
            {actions(row)}
          </Group>
        </Table.Td>
      )}
    </Table.Tr>
  );
  return (
    <Loaded read={read}>
      {({ items }) => (
        <Paper withBorder tabIndex={0} className="mantine-focus-auto" style={{ overflowX: 'auto' }}>
          <Table miw={columns.length * MIN_COLUMN_WIDTH} highlightOnHover horizontalSpacing="sm" tabularNums>
            <Table.Thead>
              <Table.Tr>
                {columns.map(({ title, numeric }) => (
                  <Table.Th key={title} ta={numeric ? 'right' : undefined}>
                    {title}
                  </Table.Th>
                ))}
                {actions && (
                  <Table.Th pos="relative">
                    <VisuallyHidden>{t.actions}</VisuallyHidden>
                  </Table.Th>
                )}
              </Table.Tr>
            </Table.Thead>
            <Table.Tbody>{items.map(rowOf)}</Table.Tbody>
          </Table>
          {items.length === 0 && (
            <Text c="dimmed" ta="center" p="xl">
              {empty}
            </Text>
          )}
          {read.loadMore && (
            <Center p="xs">
              <Button variant="subtle" loading={read.isFetching} onClick={read.loadMore}>
                {t.loadMore}
              </Button>
            </Center>
          )}
        </Paper>
      )}
    </Loaded>
  );
}
