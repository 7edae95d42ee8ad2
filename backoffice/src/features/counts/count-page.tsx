import type { Output } from '@iol/contract';
import {
  byDifferenceKind,
  describeAdjustment,
  describeCount,
  detailDifference,
  nameDifference,
  unitWords,
} from '@iol/domain';
import { Alert, Button } from '@mantine/core';
import { CircleCheck, Download } from 'lucide-react';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { useDocument, useRead } from '../../api';
import { useCommonStrings, useLanguage } from '../../i18n';
import { DataTable, Facts, FailureAlert, Loaded, ownTimeZone, Page, rowsAtHand, Section } from '../../ui';
import { strings } from './strings';

function CountView({ count }: { count: Output<'getClientCount'> }): ReactNode {
  const language = useLanguage();
  const t = strings[language];
  const pdf = useDocument('getClientCountPdf');
  const download = (
    <Button leftSection={<Download size={18} />} loading={pdf.isPending} onClick={() => pdf.run({ id: count.id })}>
      {useCommonStrings().downloadPdf}
    </Button>
  );
  return (
    <Page title={t.report} description={count.clientName} actions={download}>
      <FailureAlert failure={pdf.failure} />
      <Facts facts={describeCount(count, ownTimeZone, language).map(({ label, value }) => [label, value])} />
      {count.differences.length === 0 && <Alert color="green" icon={<CircleCheck />} title={t.noDifferences} />}
      {byDifferenceKind(count.differences).map(({ kind, qty, lines }) => (
        <Section key={kind} title={`${t.kind[kind]} (${qty})`}>
          <DataTable
            read={rowsAtHand(lines.map((line, index) => ({ ...line, id: String(index) })))}
            columns={[
              { title: unitWords[language].product, cell: (line) => nameDifference(line, language) },
              { title: t.unit, cell: (line) => detailDifference(line, language) || '—' },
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
