import { describeRecall, recallWords } from '@iol/domain';
import type { ReactNode } from 'react';
import { usePages } from '../../api';
import { useCommonStrings, useLanguage } from '../../i18n';
import { DataTable, DialogButton, formatMoment, Page, RecordLink } from '../../ui';
import { RecallBadge } from './recall-badge';
import { RecallDialog } from './recall-dialog';
import { strings } from './strings';

export function RecallsPage(): ReactNode {
  const language = useLanguage();
  const [t, common] = [strings[language], useCommonStrings()];
  return (
    <Page
      title={recallWords[language].title}
      description={t.description}
      actions={
        <DialogButton main label={t.add}>
          {(close) => <RecallDialog onClose={close} />}
        </DialogButton>
      }
    >
      <DataTable
        read={usePages('listRecalls', {})}
        empty={t.empty}
        columns={[
          {
            title: t.reference,
            cell: ({ id, reference }) => <RecordLink to={`/recalls/${id}`}>{reference}</RecordLink>,
          },
          { title: t.criteria, cell: (recall) => describeRecall(recall, language) },
          { title: t.openedAt, cell: ({ openedAt }) => formatMoment(openedAt) },
          { title: common.status, cell: ({ liftedAt }) => <RecallBadge liftedAt={liftedAt} /> },
        ]}
      />
    </Page>
  );
}
