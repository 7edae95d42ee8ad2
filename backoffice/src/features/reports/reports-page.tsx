import type { ReportedImplant } from '@iol/contract';
import { Button } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { usePages } from '../../api';
import { useCommonStrings, useStrings, useWords } from '../../i18n';
import { DataTable, Page, Signed, useFilters } from '../../ui';
import { FailedCheck, Outcome, ReportedLens } from './report-cells';
import { SettleDialog } from './settle-dialog';
import { strings } from './strings';

export function ReportsPage(): ReactNode {
  const t = useStrings(strings);
  const {
    input: { view: status, clientId },
    controls,
  } = useFilters(t.tab);
  const [settling, setSettling] = useState<ReportedImplant>();
  const read = usePages('listReports', { status, clientId });

  const columns: { title: string; cell(row: ReportedImplant): ReactNode }[] = [
    { title: useWords().productKind.lens, cell: (row) => <ReportedLens lens={row.lens} /> },
    { title: useCommonStrings().client, cell: (row) => row.clientName },
    { title: t.failed, cell: (row) => <FailedCheck implant={row} /> },
    { title: t.implanted, cell: (row) => <Signed at={row.implantedAt} by={row.scannedByName} /> },
  ];
  if (status === 'settled') columns.push({ title: t.outcome, cell: (row) => <Outcome implant={row} /> });
  const settle = (row: ReportedImplant): ReactNode => (
    <Button variant="light" size="compact-sm" onClick={() => setSettling(row)}>
      {t.settle}
    </Button>
  );
  return (
    <Page title={t.title} description={t.description} filters={controls}>
      <DataTable
        read={read}
        columns={columns}
        actions={status === 'waiting' ? settle : undefined}
        empty={t.empty[status]}
      />
      {settling && <SettleDialog implant={settling} onClose={() => setSettling(undefined)} />}
    </Page>
  );
}
