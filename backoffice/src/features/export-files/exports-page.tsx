import type { PeriodFilter } from '@iol/contract';
import { exportKinds, exportKindWords, type ExportKind } from '@iol/domain';
import { Box, Group, Paper, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { ClientSelect, DownloadButton, Page, PeriodInputs, useFilters } from '../../ui';
import { strings } from './strings';

const formats = { Excel: 'exportXlsx', CSV: 'exportCsv' } as const;

function ExportCard({ kind, filter }: { kind: ExportKind; filter: PeriodFilter }): ReactNode {
  const t = useStrings(strings);
  const title = useStrings(exportKindWords)[kind];
  return (
    <Paper withBorder p="md">
      <Group gap="xs">
        <Box flex="1 1 280px">
          <Title order={2} size="h5">
            {title}
          </Title>
          <Text size="sm" c="dimmed">
            {t.contents[kind]}
          </Text>
        </Box>
        {Object.entries(formats).map(([format, route]) => (
          <DownloadButton
            key={format}
            variant="light"
            label={format}
            title={t.download(title, format)}
            route={route}
            input={{ ...filter, kind }}
          />
        ))}
      </Group>
    </Paper>
  );
}

export function ExportsPage(): ReactNode {
  const t = useStrings(strings);
  const { filter, field } = useFilters('exportCsv');
  return (
    <Page
      title={t.title}
      description={t.description}
      filters={
        <>
          <ClientSelect {...field('clientId')} />
          <PeriodInputs from={field('from')} to={field('to')} />
        </>
      }
    >
      {exportKinds.map((kind) => (
        <ExportCard key={kind} kind={kind} filter={filter} />
      ))}
    </Page>
  );
}
