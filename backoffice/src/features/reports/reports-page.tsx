import type { ReportedImplant } from '@iol/contract';
import type { ReactNode } from 'react';
import { usePages } from '../../api';
import { useCommonStrings, useStrings, useWords } from '../../i18n';
import { ClientSelect, DataTable, DialogButton, Page, Signed, useFilters, useView } from '../../ui';
import { FailedCheck, Outcome, ReportedLens } from './report-cells';
import { SettleDialog } from './settle-dialog';
import { strings } from './strings';

export function ReportsPage(): ReactNode {
  const t = useStrings(strings);
  const [status, viewSwitch] = useView(t.views);
  const { filter, field } = useFilters('listReports');
  const read = usePages('listReports', { ...filter, status });

  const columns: { title: string; cell(row: ReportedImplant): ReactNode }[] = [
    { title: useWords().productKind.lens, cell: (row) => <ReportedLens lens={row.lens} /> },
    { title: useCommonStrings().client, cell: (row) => row.clientName },
    { title: t.failed, cell: (row) => <FailedCheck implant={row} /> },
    { title: t.implanted, cell: (row) => <Signed at={row.implantedAt} by={row.scannedByName} /> },
  ];
  if (status === 'settled') columns.push({ title: t.outcome, cell: (row) => <Outcome implant={row} /> });
  const settle = (row: ReportedImplant): ReactNode => (
    <DialogButton label={t.settle}>{(close) => <SettleDialog implant={row} onClose={close} />}</DialogButton>
  );
  return (
    <Page
      title={t.title}
      description={t.description}
      filters={
        <>
          {viewSwitch}
          <ClientSelect {...field('clientId')} />
        </>
      }
    >
      <DataTable
        read={read}
        columns={columns}
        actions={status === 'waiting' ? settle : undefined}
        empty={t.empty[status]}
      />
    </Page>
  );
}
