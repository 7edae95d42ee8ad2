import { countUnits, returnWords, unitWords } from '@iol/domain';
import { Anchor, SegmentedControl } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { Link } from 'react-router';
import { usePages } from '../../api';
import { useCommonStrings, useStrings, useWords } from '../../i18n';
import { ClientSelect, DataTable, Page } from '../../ui';
import { Signed } from '../stock';
import { ReturnBadge } from './return-badge';
import { strings } from './strings';

const states = ['pending', 'closed'] as const;

export function ReturnsPage(): ReactNode {
  const [t, common, { numbered, reason }] = [useStrings(strings), useCommonStrings(), useStrings(returnWords)];
  const [state, setState] = useState<(typeof states)[number]>('pending');
  const [clientId, setClientId] = useState<string>();
  const options = states.map((value) => ({ value, label: t.state[value] }));
  return (
    <Page
      title={useWords().module.returns}
      description={t.description}
      filters={
        <>
          <SegmentedControl aria-label={common.status} data={options} value={state} onChange={setState} />
          <ClientSelect value={clientId} onChange={setClientId} />
        </>
      }
    >
      <DataTable
        read={usePages('listClientReturns', { state, clientId })}
        empty={t.empty[state]}
        columns={[
          {
            title: t.aReturn,
            cell: ({ id, number }) => (
              <Anchor inherit fw={600} underline="always" component={Link} to={`/returns/${id}`}>
                {numbered(number)}
              </Anchor>
            ),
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
