import { describeFailure } from '@iol/contract';
import { Group, Paper, SimpleGrid, Text, ThemeIcon } from '@mantine/core';
import { use, type ReactNode } from 'react';
import { Link } from 'react-router';
import { useLanguage, useStrings } from '../../i18n';
import { FeaturesContext, Page, type Waiting } from '../../ui';
import { FirstSteps } from './first-steps';
import { strings } from './strings';

function WaitingCard({ to, icon: Icon, title, useCount }: Waiting): ReactNode {
  const language = useLanguage();
  const { data: count, failure } = useCount();
  return (
    <Paper component={Link} to={to} withBorder radius="lg" p="lg" c="inherit">
      <Group wrap="nowrap">
        <ThemeIcon size={48} variant="light" color={count ? undefined : 'gray'}>
          <Icon size={24} />
        </ThemeIcon>
        <div>
          <Text fz={28} fw={700} lh={1.2} c={count ? undefined : 'dimmed'}>
            {count ?? '…'}
          </Text>
          <Text>{title(language)}</Text>
          {failure && (
            <Text size="sm" c="var(--mantine-color-error)">
              {describeFailure(failure, language)}
            </Text>
          )}
        </div>
      </Group>
    </Paper>
  );
}

export function WaitingPage(): ReactNode {
  const t = useStrings(strings);
  const cards = use(FeaturesContext).flatMap((feature) => feature.waiting ?? []);
  return (
    <Page title={t.title} description={t.description}>
      <FirstSteps />
      <SimpleGrid cols={{ base: 1, md: 2, lg: 3 }}>
        {cards.map((card) => (
          <WaitingCard key={card.to} {...card} />
        ))}
      </SimpleGrid>
    </Page>
  );
}
