import { describeRecall, recallWords } from '@iol/domain';
import { Anchor, Button } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { Link } from 'react-router';
import { usePages } from '../../api';
import { useCommonStrings, useLanguage } from '../../i18n';
import { DataTable, formatMoment, Page } from '../../ui';
import { RecallBadge } from './recall-badge';
import { RecallDialog } from './recall-dialog';
import { strings } from './strings';

export function RecallsPage(): ReactNode {
  const language = useLanguage();
  const [t, common] = [strings[language], useCommonStrings()];
  const [isAdding, setAdding] = useState(false);
  return (
    <Page
      title={recallWords[language].title}
      description={t.description}
      actions={<Button onClick={() => setAdding(true)}>{t.add}</Button>}
    >
      <DataTable
        read={usePages('listRecalls', {})}
        empty={t.empty}
        columns={[
          {
            title: t.reference,
            cell: ({ id, reference }) => (
              <Anchor inherit fw={600} underline="always" component={Link} to={`/recalls/${id}`}>
                {reference}
              </Anchor>
            ),
          },
          { title: t.criteria, cell: (recall) => describeRecall(recall, language) },
          { title: t.openedAt, cell: ({ openedAt }) => formatMoment(openedAt) },
          { title: common.status, cell: ({ liftedAt }) => <RecallBadge liftedAt={liftedAt} /> },
        ]}
      />
      {isAdding && <RecallDialog onClose={() => setAdding(false)} />}
    </Page>
  );
}
