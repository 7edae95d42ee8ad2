import { Button, Center, Group, Paper, Table, Text, VisuallyHidden } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import type { Read } from '../api';
import { useCommonStrings } from '../i18n';
import { Loaded } from './loaded';

/** On a narrow screen the table scrolls, rather than break at every word. */
const MIN_COLUMN_WIDTH = 130;
const ROWS_AT_A_TIME = 50;

interface Props<Row> {
  read: Read<{ items: Row[]; next?: string | null }>;
  columns: { title: string; cell(row: Row): ReactNode; numeric?: boolean }[];
  actions?(row: Row): ReactNode;
  /** Says what to do next. Absent where there is always a row. */
  empty?: string;
}

export function DataTable<Row extends { id: string }>({ read, columns, actions, empty }: Props<Row>): ReactNode {
  const t = useCommonStrings();
  // A list that the server sends whole is still drawn a page at a time.
  const [limit, setLimit] = useState(ROWS_AT_A_TIME);
  const { items = [], next } = read.data ?? {};
  const rows = next === undefined ? items.slice(0, limit) : items;
  const showMore = rows.length < items.length ? () => setLimit(limit + ROWS_AT_A_TIME) : read.loadMore;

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
      {() => (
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
            <Table.Tbody>{rows.map(rowOf)}</Table.Tbody>
          </Table>
          {items.length === 0 && (
            <Text c="dimmed" ta="center" p="xl">
              {empty}
            </Text>
          )}
          {showMore && (
            <Center p="xs">
              <Button variant="subtle" loading={read.isFetching} onClick={showMore}>
                {t.loadMore}
              </Button>
            </Center>
          )}
        </Paper>
      )}
    </Loaded>
  );
}
