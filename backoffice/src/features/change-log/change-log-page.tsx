import type { ReactNode } from 'react';
import { usePages } from '../../api';
import { useCommonStrings, useLanguage } from '../../i18n';
import { Choice, ClientSelect, DataTable, formatMoment, Page, PeriodInputs, SearchInput, useFilters } from '../../ui';
import { actions } from './actions';
import { Act, Author, Details, Names } from './change-cells';
import { strings } from './strings';

export function ChangeLogPage(): ReactNode {
  const language = useLanguage();
  const t = strings[language];
  const common = useCommonStrings();
  const { filter, field } = useFilters('listChanges');
  const acts = Object.fromEntries(Object.entries(actions).map(([action, wording]) => [action, wording[language]]));
  return (
    <Page
      title={t.title}
      description={t.description}
      filters={
        <>
          <SearchInput label={t.search} {...field('search')} />
          <ClientSelect {...field('clientId')} />
          <Choice filter searchable label={t.change} options={acts} {...field('action')} />
          <PeriodInputs from={field('from')} to={field('to')} />
        </>
      }
    >
      <DataTable
        read={usePages('listChanges', filter)}
        empty={t.empty}
        columns={[
          { title: t.when, cell: ({ at }) => formatMoment(at) },
          { title: t.who, cell: (change) => <Author {...change} /> },
          { title: t.change, cell: (change) => <Act {...change} /> },
          {
            title: common.client,
            width: '20%',
            cell: ({ subjects }) => <Names subjects={subjects.filter(({ kind }) => kind === 'client')} />,
          },
          { title: t.details, width: '25%', cell: (change) => <Details {...change} /> },
        ]}
      />
    </Page>
  );
}
