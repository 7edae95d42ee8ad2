import type { Output } from '@iol/contract';
import {
  byDifferenceKind,
  describeAdjustment,
  describeCount,
  detailDifference,
  nameDifference,
  unitWords,
} from '@iol/domain';
import { Alert } from '@mantine/core';
import { CircleCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { useRead } from '../../api';
import { useCommonStrings, useLanguage } from '../../i18n';
import { DataTable, DownloadButton, Facts, Loaded, ownTimeZone, Page, rowsAtHand, Section } from '../../ui';
import { strings } from './strings';

function CountView({ count }: { count: Output<'getClientCount'> }): ReactNode {
  const language = useLanguage();
  const t = strings[language];
  const download = (
    <DownloadButton label={useCommonStrings().downloadPdf} route="getClientCountPdf" input={{ id: count.id }} />
  );
  return (
    <Page title={t.report} description={count.clientName} actions={download}>
      <Facts facts={describeCount(count, ownTimeZone, language).map(({ label, value }) => [label, value])} />
      {count.differences.length === 0 && <Alert color="green" icon={<CircleCheck />} title={t.noDifferences} />}
      {byDifferenceKind(count.differences).map(({ kind, qty, lines }) => (
        <Section key={kind} title={`${t.kind[kind]} (${qty})`}>
          <DataTable
            read={rowsAtHand(lines)}
            columns={[
              { title: unitWords[language].product, width: '30%', cell: (line) => nameDifference(line, language) },
              { title: t.unit, width: '30%', cell: (line) => detailDifference(line, language) || '—' },
              { title: t.adjustment, cell: (line) => describeAdjustment(line, language) || '—' },
            ]}
          />
        </Section>
      ))}
    </Page>
  );
}

export function CountPage(): ReactNode {
  const { id = '' } = useParams();
  return <Loaded read={useRead('getClientCount', { id })}>{(count) => <CountView count={count} />}</Loaded>;
}
