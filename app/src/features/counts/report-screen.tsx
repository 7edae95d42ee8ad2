import type { CountReport } from '@iol/contract';
import { describeAdjustment, describeCount, detailDifference, nameDifference } from '@iol/domain';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useClient, useRead } from '../../api';
import { useLanguage, useStrings } from '../../i18n';
import { Card, Detail, DocumentButton, ListRow, Loaded, Notice, Screen, type ScreenProps } from '../../ui';
import { DifferenceList } from './difference-list';
import { strings } from './strings';
import { useForgetEnded } from './use-count-scans';

function Summary({ report }: { report: CountReport }): ReactNode {
  const t = useStrings(strings);
  const facts = describeCount(report, useClient().timeZone, useLanguage());
  return (
    <Card gap="s">
      {facts.map((fact) => (
        <Detail key={fact.label} {...fact} />
      ))}
      {report.differences.length === 0 && <Notice tone="green" message={t.noDifferences} />}
    </Card>
  );
}

export function ReportScreen({ id }: ScreenProps<'CountReport'>): ReactNode {
  const t = useStrings(strings);
  const language = useLanguage();
  const read = useRead('getCountReport', { id });
  useForgetEnded(read.data ? [read.data] : []);

  const footer = read.data && <DocumentButton name="getCountPdf" input={{ id }} icon={FileText} label={t.openPdf} />;
  return (
    <Screen fixed overline={useClient().clientName} title={t.report} read={read} footer={footer}>
      <Loaded read={read}>
        {(report) => (
          <DifferenceList differences={report.differences} summary={<Summary report={report} />}>
            {(line) => (
              <ListRow
                title={nameDifference(line, language)}
                subtitle={`${detailDifference(line, language)}\n${describeAdjustment(line, language)}`.trim()}
              />
            )}
          </DifferenceList>
        )}
      </Loaded>
    </Screen>
  );
}
