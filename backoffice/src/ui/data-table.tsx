import { Button, Center, Paper, Table, Text, VisuallyHidden } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import type { Read } from '../api';
import { useCommonStrings } from '../i18n';
import classes from './data-table.module.css';
import { Loaded } from './loaded';

const ROWS_AT_A_TIME = 50;

interface Props<Row> {
  read: Read<{ items: Row[]; next?: string | null }>;
  columns: { title: string; cell(row: Row): ReactNode; numeric?: boolean; width?: string }[];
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
        <Table.Td key={title} data-title={title} data-numeric={numeric}>
          {cell(row)}
        </Table.Td>
      ))}
      {actions && (
        <Table.Td>
          <div className={classes.actions}>{actions(row)}</div>
        </Table.Td>
      )}
    </Table.Tr>
  );
  return (
    <Loaded read={read}>
      {() => (
        <Paper
          withBorder
          tabIndex={0}
          className={`mantine-focus-auto ${classes.frame}`}
          inert={read.isOutdated}
          opacity={read.isOutdated ? 0.5 : undefined}
        >
          <Table highlightOnHover highlightOnHoverColor="var(--page)" horizontalSpacing="sm" tabularNums>
            <Table.Thead hidden={items.length === 0}>
              <Table.Tr>
                {columns.map(({ title, numeric, width }) => (
                  <Table.Th key={title} data-numeric={numeric} w={width}>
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
