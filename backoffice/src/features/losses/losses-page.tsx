import { lossStatuses } from '@iol/domain';
import { SegmentedControl } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { ClientSelect, Page } from '../../ui';
import { CollectionTable } from './collection-table';
import { LossTable } from './loss-table';
import { strings } from './strings';

const tabs = [...lossStatuses, 'collect'] as const;

export function LossesPage(): ReactNode {
  const t = useStrings(strings);
  const [tab, setTab] = useState<(typeof tabs)[number]>('waiting');
  const [clientId, setClientId] = useState<string>();
  const filters = (
    <>
      <SegmentedControl
        aria-label={t.title}
        data={tabs.map((value) => ({ value, label: t.tab[value] }))}
        value={tab}
        onChange={setTab}
      />
      <ClientSelect value={clientId} onChange={setClientId} />
    </>
  );
  return (
    <Page title={t.title} description={t.description} filters={filters}>
      {tab === 'collect' ? (
        <CollectionTable clientId={clientId} />
      ) : (
        <LossTable key={tab} status={tab} clientId={clientId} />
      )}
    </Page>
  );
}
