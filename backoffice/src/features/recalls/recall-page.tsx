import type { ReachedClient } from '@iol/contract';
import { countRecalled, describeRecall, recallStages, recallWords } from '@iol/domain';
import { Button, Group, Paper, ScrollArea, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useParams } from 'react-router';
import { useRead } from '../../api';
import { useCommonStrings, useLanguage } from '../../i18n';
import { ActionButton, DataTable, Loaded, Page, rowsAtHand, Section } from '../../ui';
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
  const [isAmending, setAmending] = useState(false);
  const actions = (
    <>
      <Button size="compact-sm" variant="light" onClick={() => setAmending(true)}>
        {t.amend}
      </Button>
      <ActionButton danger label={t.lift} route="liftRecall" input={{ id }} consequence={t.liftConsequence} />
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
          actions={!recall.liftedAt && actions}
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
            <ScrollArea.Autosize mah={420} type="auto">
              <DataTable
                read={rowsAtHand(recall.clients)}
                empty={t.reachesNone}
                columns={[{ title: common.client, cell: ({ name }) => name }, ...counts]}
              />
            </ScrollArea.Autosize>
          </Section>
          <RecallUnits id={id} />
          {isAmending && <RecallDialog recall={recall} onClose={() => setAmending(false)} />}
        </Page>
      )}
    </Loaded>
  );
}
