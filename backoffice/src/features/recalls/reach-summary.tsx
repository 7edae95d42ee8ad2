import type { ReachedClient } from '@iol/contract';
import { countRecalled, describeTally, unitStatuses, unitWords } from '@iol/domain';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useLanguage } from '../../i18n';
import { strings } from './strings';

export function ReachSummary({ clients }: { clients: ReachedClient[] }): ReactNode {
  const language = useLanguage();
  const [t, { units }] = [strings[language], unitWords[language]];
  const sum = (countOf: (client: ReachedClient) => number | undefined): number =>
    clients.reduce((total, client) => total + (countOf(client) ?? 0), 0);
  const tally = Object.fromEntries(unitStatuses.map((status) => [status, sum((client) => client.tally[status])]));
  const lotUnknown = sum((client) => client.lotUnknown);
  return (
    <div>
      <Text fw={600}>
        {clients.length > 0 ? t.reaches(units(countRecalled(tally)), clients.length) : t.reachesNone}
      </Text>
      <Text size="sm">{describeTally(tally, language).join(' · ')}</Text>
      {lotUnknown > 0 && <Text size="sm">{t.lotUnknown(units(lotUnknown))}</Text>}
    </div>
  );
}
