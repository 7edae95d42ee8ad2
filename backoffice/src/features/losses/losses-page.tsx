import type { ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { Page, useFilters } from '../../ui';
import { CollectionTable } from './collection-table';
import { LossTable } from './loss-table';
import { strings } from './strings';

export function LossesPage(): ReactNode {
  const t = useStrings(strings);
  const {
    input: { view: tab, clientId },
    controls,
  } = useFilters(t.tab);
  return (
    <Page title={t.title} description={t.description} filters={controls}>
      {tab === 'collect' ? (
        <CollectionTable clientId={clientId} />
      ) : (
        <LossTable key={tab} status={tab} clientId={clientId} />
      )}
    </Page>
  );
}
