import type { LineToDecide } from '@iol/contract';
import { describeProduct, formatDay, nameUnit, returnDecisions, returnWords, unitWords } from '@iol/domain';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { useRead } from '../../api';
import { useCommonStrings, useLanguage, useStrings } from '../../i18n';
import { Aside, DataTable, DialogButton, formatMoment, Loaded, Page, rowsAtHand } from '../../ui';
import { DecisionDialog } from './decision-dialog';
import { ReturnBadge } from './return-badge';
import { strings } from './strings';

const variants = {
  decideAll: { accepted: 'filled', rejected: 'light' },
  decideLine: { accepted: 'light', rejected: 'subtle' },
};

const outcomeOf = ({ outcome, supplierComment }: LineToDecide): ReactNode => (
  <>
    <ReturnBadge status={outcome} />
    <Aside>{supplierComment}</Aside>
  </>
);

export function ReturnPage(): ReactNode {
  const [t, words, label] = [useStrings(strings), useStrings(returnWords), useStrings(unitWords)];
  const [common, language] = [useCommonStrings(), useLanguage()];
  const { id = '' } = useParams();

  function buttonsFor(lines: LineToDecide[], reach: 'decideAll' | 'decideLine'): ReactNode {
    const pending = lines.filter((line) => line.outcome === 'pending');
    if (pending.length === 0) return null;
    return returnDecisions.map((outcome) => (
      <DialogButton
        key={outcome}
        label={t[reach][outcome]}
        size={reach === 'decideAll' ? 'sm' : 'compact-sm'}
        variant={variants[reach][outcome]}
        color={outcome === 'rejected' ? 'red' : undefined}
      >
        {(close) => <DecisionDialog id={id} outcome={outcome} lines={pending} onClose={close} />}
      </DialogButton>
    ));
  }

  return (
    <Loaded read={useRead('getClientReturn', { id })}>
      {({ number, clientName, requestedByName, createdAt, status, lines }) => (
        <Page
          title={words.numbered(number)}
          description={[clientName, requestedByName, formatMoment(createdAt)].join(' · ')}
          actions={buttonsFor(lines, 'decideAll') ?? <ReturnBadge status={status} />}
        >
          <DataTable
            read={rowsAtHand(lines)}
            columns={[
              { title: label.product, cell: ({ product }) => describeProduct(product) },
              { title: common.serialOrLot, cell: (line) => nameUnit(line, language) },
              { title: label.expiry, cell: ({ expiry }) => formatDay(expiry) },
              { title: label.qty, numeric: true, cell: ({ qty }) => qty },
              { title: t.reason, cell: ({ reason }) => words.reason[reason] },
              { title: common.status, cell: outcomeOf },
            ]}
            actions={(line) => buttonsFor([line], 'decideLine')}
          />
        </Page>
      )}
    </Loaded>
  );
}
