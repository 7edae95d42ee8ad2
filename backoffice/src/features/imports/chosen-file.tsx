import { isAnswered } from '@iol/contract';
import type { ImportKind } from '@iol/domain';
import { Box, Button, Group, Paper, Stack, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { useRead } from '../../api';
import { useCommonStrings, useStrings } from '../../i18n';
import { ClientSelect, FailureAlert } from '../../ui';
import { ImportErrors } from './import-errors';
import { ImportProgress } from './import-progress';
import { ImportSummary } from './import-summary';
import { SampleRows } from './sample-rows';
import { strings } from './strings';
import type { Chosen, ImportFlow } from './use-import';

interface Props {
  kind: ImportKind;
  chosen: Chosen;
  flow: ImportFlow;
}

function XmlClient({ chosen, flow }: Omit<Props, 'kind'>): ReactNode {
  const clients = useRead('listClients', {}).data?.items;
  return (
    <Box maw={420}>
      <ClientSelect
        label={useStrings(strings).xmlClient}
        readOnly={flow.isPending || (flow.isConfirmed && !flow.failure)}
        value={clients?.find(({ code }) => code === chosen.client)?.id}
        onChange={(clientId) => flow.choose(chosen.file, clients?.find(({ id }) => id === clientId)?.code)}
      />
    </Box>
  );
}

export function ChosenFile({ kind, chosen, flow }: Props): ReactNode {
  const common = useCommonStrings();
  const { answer, failure, isConfirmed } = flow;
  return (
    <Paper withBorder p="md">
      <Stack>
        <Title order={2} size="h4" style={{ overflowWrap: 'anywhere' }}>
          {chosen.file.name}
        </Title>
        {kind === 'invoices' && /\.(xml|xsig)$/i.test(chosen.file.name) && <XmlClient chosen={chosen} flow={flow} />}
        {flow.isPending && <ImportProgress run={chosen.run} isConfirmed={isConfirmed} />}
        {failure?.code === 'import_refused' ? <ImportErrors failure={failure} /> : <FailureAlert failure={failure} />}
        {failure && !isAnswered(failure) && (
          <Group>
            <Button variant="light" onClick={flow.tryAgain}>
              {common.tryAgain}
            </Button>
          </Group>
        )}
        {answer && <ImportSummary answer={answer} isConfirmed={isConfirmed} onConfirm={flow.confirm} />}
        {answer?.sample?.[0] && <SampleRows kind={kind} sample={answer.sample} />}
      </Stack>
    </Paper>
  );
}
