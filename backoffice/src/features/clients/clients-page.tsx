import type { ReactNode } from 'react';
import { usePages } from '../../api';
import { useStrings, useWords } from '../../i18n';
import { DataTable, DialogButton, Page, RecordLink, SearchInput, useFilters } from '../../ui';
import { NewClientDialog } from './client-dialogs';
import { ModuleList } from './module-list';
import { strings } from './strings';

export function ClientsPage(): ReactNode {
  const t = useStrings(strings);
  const words = useWords();
  const { filter, field } = useFilters('listClients');
  return (
    <Page
      title={t.title}
      description={t.description}
      actions={
        <DialogButton main label={t.create}>
          {(close) => <NewClientDialog onClose={close} />}
        </DialogButton>
      }
      filters={<SearchInput label={t.search} {...field('search')} />}
    >
      <DataTable
        read={usePages('listClients', filter)}
        empty={filter.search ? t.noMatch : t.empty}
        columns={[
          {
            title: t.name,
            cell: ({ id, name }) => <RecordLink to={`/clients/${id}`}>{name}</RecordLink>,
          },
          { title: t.code, cell: ({ code }) => code },
          { title: t.taxId, cell: ({ taxId }) => taxId },
          { title: t.country, cell: ({ country }) => words.country[country] },
          { title: t.modules, cell: ({ modules }) => <ModuleList enabled={modules} /> },
          { title: t.warehouses, numeric: true, cell: ({ warehouses }) => warehouses.length },
        ]}
      />
    </Page>
  );
}
