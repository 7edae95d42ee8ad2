import { nameBoxProduct, nameUnit, unitWords } from '@iol/domain';
import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';
import { usePages } from '../../api';
import { useLanguage, useStrings } from '../../i18n';
import { ActionButton, Aside, ClientSelect, DataTable, Page, Signed, useFilters, useView } from '../../ui';
import { OutcomeBadge, ShipmentLink } from './shipment-cells';
import { strings } from './strings';

export function DifferencesPage(): ReactNode {
  const t = useStrings(strings);
  const language = useLanguage();
  const [view, viewSwitch] = useView(t.differenceViews);
  const { filter, field } = useFilters('listReceivingDifferences');
  return (
    <Page
      title={t.waiting.differences}
      description={t.differencesHint}
      filters={
        <>
          {viewSwitch}
          <ClientSelect {...field('clientId')} />
        </>
      }
    >
      <DataTable
        read={usePages('listReceivingDifferences', { ...filter, view })}
        empty={t.noDifferences}
        columns={[
          {
            title: t.document,
            cell: ({ shipmentId, document, clientName }) => (
              <>
                <ShipmentLink id={shipmentId} document={document} />
                <Aside>{clientName}</Aside>
              </>
            ),
          },
          { title: t.difference, cell: ({ kind }) => <OutcomeBadge outcome={kind} /> },
          {
            title: unitWords[language].product,
            cell: (box) => (
              <>
                {box.qty} × {nameBoxProduct(box)}
                <Aside>{nameUnit(box, language)}</Aside>
              </>
            ),
          },
          {
            title: t.reported,
            cell: ({ reportedAt, reportedByName }) => <Signed at={reportedAt} by={reportedByName} />,
          },
        ]}
        actions={({ id, reviewedAt }) =>
          reviewedAt ? (
            <Badge color="gray">{t.reviewed}</Badge>
          ) : (
            <ActionButton label={t.review} route="reviewReceivingDifference" input={{ id }} />
          )
        }
      />
    </Page>
  );
}
