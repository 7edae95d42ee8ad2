import { countUnits, returnWords, unitWords } from '@iol/domain';
import type { ReactNode } from 'react';
import { usePages } from '../../api';
import { useCommonStrings, useStrings, useWords } from '../../i18n';
import { ClientSelect, DataTable, Page, RecordLink, Signed, useFilters, useView } from '../../ui';
import { ReturnBadge } from './return-badge';
import { strings } from './strings';

export function ReturnsPage(): ReactNode {
  const [t, common, { numbered, reason }] = [useStrings(strings), useCommonStrings(), useStrings(returnWords)];
  const [state, viewSwitch] = useView(t.views);
  const { filter, field } = useFilters('listClientReturns');
  return (
    <Page
      title={useWords().module.returns}
      description={t.description}
      filters={
        <>
          {viewSwitch}
          <ClientSelect {...field('clientId')} />
        </>
      }
    >
      <DataTable
        read={usePages('listClientReturns', { ...filter, state })}
        empty={t.empty[state]}
        columns={[
          {
            title: t.aReturn,
            cell: ({ id, number }) => <RecordLink to={`/returns/${id}`}>{numbered(number)}</RecordLink>,
          },
          { title: common.client, cell: ({ clientName }) => clientName },
          { title: t.requested, cell: (request) => <Signed at={request.createdAt} by={request.requestedByName} /> },
          { title: t.reason, cell: ({ lines }) => [...new Set(lines.map((line) => reason[line.reason]))].join(' · ') },
          { title: useStrings(unitWords).qty, numeric: true, cell: ({ lines }) => countUnits(lines) },
          { title: common.status, cell: ({ status }) => <ReturnBadge status={status} /> },
        ]}
      />
    </Page>
  );
}
