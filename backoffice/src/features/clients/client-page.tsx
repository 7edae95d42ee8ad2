import type { ClientDetails } from '@iol/contract';
import { Button } from '@mantine/core';
import { Users } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link, useParams } from 'react-router';
import { useRead } from '../../api';
import { useStrings, useWords } from '../../i18n';
import { DialogButton, Facts, Loaded, Page, Section } from '../../ui';
import { Addresses } from './addresses';
import { EditClientDialog } from './client-dialogs';
import { ModuleList } from './module-list';
import { strings } from './strings';
import { Warehouses } from './warehouses';

function Settings({ client }: { client: ClientDetails }): ReactNode {
  const t = useStrings(strings);
  const words = useWords();
  const timeZones: Record<string, string> = t.timeZones;
  const modules = <ModuleList enabled={client.modules} />;
  return (
    <Section
      title={t.details}
      actions={
        <DialogButton label={t.edit}>{(close) => <EditClientDialog client={client} onClose={close} />}</DialogButton>
      }
    >
      <Facts
        facts={[
          [t.taxId, client.taxId],
          [t.sector, words.sector[client.sector]],
          [t.country, words.country[client.country]],
          [t.timeZone, timeZones[client.timeZone] ?? client.timeZone],
          [t.specialistPhone, client.specialistPhone],
          [t.specialistEmail, client.specialistEmail],
          [t.autoRestock, client.autoRestock ? t.on : t.off],
          [t.modules, modules],
        ]}
      />
    </Section>
  );
}

export function ClientPage(): ReactNode {
  const t = useStrings(strings);
  const { clientId = '' } = useParams();
  return (
    <Loaded read={useRead('getClient', { clientId })}>
      {(client) => (
        <Page
          title={client.name}
          description={`${t.code} ${client.code}`}
          actions={
            <Button component={Link} to={`/users?clientId=${clientId}`} leftSection={<Users />}>
              {t.people}
            </Button>
          }
        >
          <Settings client={client} />
          <Warehouses client={client} />
          <Addresses client={client} />
        </Page>
      )}
    </Loaded>
  );
}
