import type { ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { ClientSelect, Page, useFilters, useView } from '../../ui';
import { CollectionTable } from './collection-table';
import { LossTable } from './loss-table';
import { strings } from './strings';

export function LossesPage(): ReactNode {
  const t = useStrings(strings);
  const [view, viewSwitch] = useView(t.views);
  const client = useFilters('listLosses').field('clientId');
  return (
    <Page
      title={t.title}
      description={t.description}
      filters={
        <>
          {viewSwitch}
          <ClientSelect {...client} />
        </>
      }
    >
      {view === 'collect' ? (
        <CollectionTable clientId={client.value} />
      ) : (
        <LossTable key={view} status={view} clientId={client.value} />
      )}
    </Page>
  );
}
