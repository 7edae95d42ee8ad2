import type { Output, ReachedClient } from '@iol/contract';
import { countRecalled, describeRecall, recallStages, recallWords } from '@iol/domain';
import { Box, Group, Paper, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { useRead } from '../../api';
import { useCommonStrings, useLanguage } from '../../i18n';
import { ActionButton, DataTable, DialogButton, Loaded, Page, rowsAtHand, Section } from '../../ui';
import { ReachSummary } from './reach-summary';
import { RecallBadge } from './recall-badge';
import { RecallDialog } from './recall-dialog';
import { RecallUnits } from './recall-units';
import { strings } from './strings';

export function RecallPage(): ReactNode {
  const { id = '' } = useParams();
  const language = useLanguage();
  const [t, words, common] = [strings[language], recallWords[language], useCommonStrings()];
  const read = useRead('getRecall', { id });
  const actionsOn = (recall: Output<'getRecall'>): ReactNode => (
    <>
      <DialogButton size="sm" label={t.amend}>
        {(close) => <RecallDialog recall={recall} onClose={close} />}
      </DialogButton>
      <ActionButton danger size="sm" label={t.lift} route="liftRecall" input={{ id }} consequence={t.liftConsequence} />
    </>
  );
  const counts = [...recallStages, undefined].map((stage) => ({
    title: stage ? words.stage[stage] : t.total,
    numeric: true,
    cell: ({ tally }: ReachedClient) => countRecalled(tally, stage) || '—',
  }));
  return (
    <Loaded read={read}>
      {(recall) => (
        <Page
          title={words.named(recall.reference)}
          description={describeRecall(recall, language)}
          actions={!recall.liftedAt && actionsOn(recall)}
        >
          <Paper withBorder p="md">
            <Group justify="space-between" align="flex-start">
              <ReachSummary clients={recall.clients} />
              <RecallBadge liftedAt={recall.liftedAt} />
            </Group>
            {recall.instruction && (
              <Text
                size="sm"
                mt="sm"
                style={{ whiteSpace: 'pre-line' }}
              >{`${words.instruction}: ${recall.instruction}`}</Text>
            )}
          </Paper>
          <Section title={t.byClient}>
            <Box mah={420} style={{ overflowY: 'auto' }}>
              <DataTable
                read={rowsAtHand(recall.clients)}
                empty={t.reachesNone}
                columns={[{ title: common.client, cell: ({ name }) => name }, ...counts]}
              />
            </Box>
          </Section>
          <RecallUnits id={id} />
        </Page>
      )}
    </Loaded>
  );
}
