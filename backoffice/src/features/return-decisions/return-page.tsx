import type { LineToDecide } from '@iol/contract';
import { describeProduct, formatDay, nameUnit, returnDecisions, returnWords, unitWords } from '@iol/domain';
import { Button, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useParams } from 'react-router';
import { useRead } from '../../api';
import { useCommonStrings, useLanguage, useStrings } from '../../i18n';
import { Aside, DataTable, formatMoment, Page } from '../../ui';
import { DecisionDialog, type Decision } from './decision-dialog';
import { ReturnBadge } from './return-badge';
import { strings } from './strings';

function Box({ line }: { line: LineToDecide }): ReactNode {
  return (
    <>
      <Text inherit fw={600}>
        {describeProduct(line.product)}
      </Text>
      {nameUnit(line, useLanguage())}
    </>
  );
}

const outcomeOf = ({ outcome, supplierComment }: LineToDecide): ReactNode => (
  <>
    <ReturnBadge status={outcome} />
    <Aside>{supplierComment}</Aside>
  </>
);

export function ReturnPage(): ReactNode {
  const [t, words, label] = [useStrings(strings), useStrings(returnWords), useStrings(unitWords)];
  const { id = '' } = useParams();
  const { data: request, ...read } = useRead('getClientReturn', { id });
  const [decision, setDecision] = useState<Decision>();

  function buttonsFor(lines: LineToDecide[], reach: 'decideAll' | 'decideLine'): ReactNode {
    const pending = lines.filter((line) => line.outcome === 'pending');
    if (pending.length === 0) return null;
    return returnDecisions.map((outcome) => (
      <Button
        key={outcome}
        size={reach === 'decideAll' ? 'sm' : 'compact-sm'}
        variant={reach === 'decideAll' && outcome === 'accepted' ? 'filled' : 'light'}
        color={outcome === 'rejected' ? 'red' : undefined}
        onClick={() => setDecision({ id, outcome, lines: pending })}
      >
        {t[reach][outcome]}
      </Button>
    ));
  }

  return (
    <Page
      title={request ? words.numbered(request.number) : t.aReturn}
      description={
        request && [request.clientName, request.requestedByName, formatMoment(request.createdAt)].join(' · ')
      }
      actions={request && (buttonsFor(request.lines, 'decideAll') ?? <ReturnBadge status={request.status} />)}
    >
      <DataTable
        read={{ ...read, data: request && { items: request.lines } }}

        columns={[
          { title: label.product, cell: (line) => <Box line={line} /> },
          { title: label.expiry, cell: ({ expiry }) => formatDay(expiry) },
          { title: label.qty, numeric: true, cell: ({ qty }) => qty },
          { title: t.reason, cell: ({ reason }) => words.reason[reason] },
          { title: useCommonStrings().status, cell: outcomeOf },
        ]}
        actions={(line) => buttonsFor([line], 'decideLine')}
      />
      {decision && <DecisionDialog {...decision} onClose={() => setDecision(undefined)} />}
    </Page>
  );
}
