import { browserSupportsWebAuthn } from '@simplewebauthn/browser';
import type { ReactNode } from 'react';
import { useRead } from '../../api';
import { useStrings } from '../../i18n';
import { ActionButton, DataTable, DialogButton, formatMoment, Page } from '../../ui';
import { AddPasskeyDialog } from './add-passkey-dialog';
import { strings } from './strings';

export function PasskeysPage(): ReactNode {
  const t = useStrings(strings);
  const passkeys = useRead('listPasskeys', {});
  const isSupported = browserSupportsWebAuthn();
  const add = (
    <DialogButton main label={t.add}>
      {(close) => <AddPasskeyDialog onAdded={passkeys.refresh} onClose={close} />}
    </DialogButton>
  );
  return (
    <Page title={t.title} description={isSupported ? t.purpose : t.unsupported} actions={isSupported && add}>
      <DataTable
        read={passkeys}
        empty={t.none}
        columns={[
          { title: t.name, cell: ({ name }) => name },
          { title: t.createdAt, cell: ({ createdAt }) => formatMoment(createdAt) },
          { title: t.lastUsedAt, cell: ({ lastUsedAt }) => (lastUsedAt ? formatMoment(lastUsedAt) : t.neverUsed) },
        ]}
        actions={({ id }) => (
          <ActionButton danger label={t.remove} route="removePasskey" input={{ id }} consequence={t.removeMessage} />
        )}
      />
    </Page>
  );
}
