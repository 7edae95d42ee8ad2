import { nameCountedModels, unitWords } from '@iol/domain';
import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';
import { usePages } from '../../api';
import { useCommonStrings, useLanguage } from '../../i18n';
import { Aside, ClientSelect, DataTable, Page, RecordLink, Signed, useFilters } from '../../ui';
import { strings } from './strings';

export function CountsPage(): ReactNode {
  const language = useLanguage();
  const [t, { units }] = [strings[language], unitWords[language]];
  const { filter, field } = useFilters('listClientCounts');
  return (
    <Page title={t.counts} description={t.description} filters={<ClientSelect {...field('clientId')} />}>
      <DataTable
        read={usePages('listClientCounts', filter)}
        empty={t.empty}
        columns={[
          {
            title: t.warehouse,
            cell: ({ id, warehouseName, models }) => (
              <>
                <RecordLink to={`/counts/${id}`}>{warehouseName}</RecordLink>
                <Aside>{nameCountedModels(models, language)}</Aside>
              </>
            ),
          },
          { title: useCommonStrings().client, cell: ({ clientName }) => clientName },
          { title: t.closed, cell: ({ closedAt, closedByName }) => <Signed at={closedAt} by={closedByName} /> },
          { title: t.counted, numeric: true, cell: ({ counted, expected }) => t.progress(counted, expected) },
          {
            title: t.differences,
            cell: ({ differenceQty: qty }) => (
              <Badge color={qty > 0 ? 'yellow' : 'green'}>{qty > 0 ? units(qty) : t.noDifferences}</Badge>
            ),
          },
        ]}
      />
    </Page>
  );
}
