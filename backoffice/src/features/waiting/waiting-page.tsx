import { Group, Paper, SimpleGrid, Text, ThemeIcon } from '@mantine/core';
import { use, type ReactNode } from 'react';
import { Link } from 'react-router';
import { useCounts } from '../../api';
import { useLanguage, useStrings } from '../../i18n';
import { FeaturesContext, Page, ReadFailure, type Waiting } from '../../ui';
import { FirstSteps } from './first-steps';
import { strings } from './strings';

function WaitingCard({ to, icon: Icon, title, figure }: Waiting & { figure: number | string }): ReactNode {
  const language = useLanguage();
  const isWaiting = Number(figure) > 0;
  return (
    <Paper component={Link} to={to} withBorder radius="lg" p="lg" c="inherit">
      <Group wrap="nowrap" align="flex-start">
        <ThemeIcon size={48} fz="xl" variant="light" color={isWaiting ? undefined : 'gray'}>
          <Icon />
        </ThemeIcon>
        <div>
          <Text fz={28} fw={700} lh={1.2} c={isWaiting ? undefined : 'dimmed'}>
            {figure}
          </Text>
          <Text>{title(language)}</Text>
        </div>
      </Group>
    </Paper>
  );
}

export function WaitingPage(): ReactNode {
  const t = useStrings(strings);
  const cards = use(FeaturesContext).flatMap((feature) => feature.waiting ?? []);
  const reads = useCounts(cards.map(({ count }) => count.route));
  const failed = Object.values(reads).filter(({ failure }) => failure);
  const figureOf = ({ route, field }: Waiting['count']): number | string =>
    reads[route]?.data?.[field] ?? (reads[route]?.failure ? '—' : '…');
  return (
    <Page title={t.title} description={t.description}>
      {failed[0] && <ReadFailure read={{ ...failed[0], refresh: () => failed.forEach(({ refresh }) => refresh()) }} />}
      <FirstSteps />
      <SimpleGrid cols={{ base: 1, xs: 2, lg: 3 }}>
        {cards.map((card) => (
          <WaitingCard key={card.to} {...card} figure={figureOf(card.count)} />
        ))}
      </SimpleGrid>
    </Page>
  );
}
