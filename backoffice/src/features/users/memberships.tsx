import type { UserAccount } from '@iol/contract';
import type { ReactNode } from 'react';
import { useCommonStrings, useStrings, useWords } from '../../i18n';
import { ActionButton, DataTable, DialogButton, RecordLink, rowsAtHand, Section } from '../../ui';
import { MembershipDialog } from './membership-dialog';
import { strings } from './strings';

export function Memberships({ user }: { user: UserAccount }): ReactNode {
  const t = useStrings(strings);
  const common = useCommonStrings();
  const words = useWords();
  const opener = (label: string, client?: UserAccount['clients'][number]): ReactNode => (
    <DialogButton label={label}>
      {(close) => (
        <MembershipDialog title={label} user={user} clientId={client?.id} role={client?.role} onClose={close} />
      )}
    </DialogButton>
  );
  return (
    <Section title={t.access} actions={opener(t.addClient)}>
      <DataTable
        read={rowsAtHand(user.clients)}
        empty={t.noAccess}
        columns={[
          {
            title: common.client,
            cell: ({ id, name }) => <RecordLink to={`/clients/${id}`}>{name}</RecordLink>,
          },
          { title: t.role, cell: ({ role }) => words.role[role] },
        ]}
        actions={(client) => (
          <>
            {opener(t.changeRole, client)}
            <ActionButton
              danger
              label={t.remove}
              route="removeMembership"
              input={{ id: user.id, clientId: client.id }}
              consequence={t.removeConsequence(user.fullName, client.name)}
            />
          </>
        )}
      />
    </Section>
  );
}
