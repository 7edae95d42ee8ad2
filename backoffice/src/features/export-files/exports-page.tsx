import type { PeriodFilter } from '@iol/contract';
import { exportKinds, exportKindWords, type ExportKind } from '@iol/domain';
import { Box, Button, Group, Paper, Stack, Text, Title } from '@mantine/core';
import { Download } from 'lucide-react';
import type { ReactNode } from 'react';
import { useDocument } from '../../api';
import { useStrings } from '../../i18n';
import { ClientSelect, FailureAlert, Page, PeriodInputs, useFilters } from '../../ui';
import { strings } from './strings';

function ExportCard({ kind, filter }: { kind: ExportKind; filter: PeriodFilter }): ReactNode {
  const t = useStrings(strings);
  const title = useStrings(exportKindWords)[kind];
  const downloads = Object.entries({ Excel: useDocument('exportXlsx'), CSV: useDocument('exportCsv') });
  return (
    <Paper withBorder p="md">
      <Stack gap="xs">
        <Group gap="xs">
          <Box flex="1 1 280px">
            <Title order={2} size="h5">
              {title}
            </Title>
            <Text size="sm" c="dimmed">
              {t.contents[kind]}
            </Text>
          </Box>
          {downloads.map(([format, { run, isPending }]) => (
            <Button
              key={format}
              variant="light"
              aria-label={t.download(title, format)}
              leftSection={<Download size={16} />}
              loading={isPending}
              onClick={() => run({ ...filter, kind })}
            >
              {format}
            </Button>
          ))}
        </Group>
        {downloads.map(([format, { failure }]) => (
          <FailureAlert key={format} failure={failure} />
        ))}
      </Stack>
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
