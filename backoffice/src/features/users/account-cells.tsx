import type { UserAccount } from '@iol/contract';
import { Badge, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useCommonStrings, useStrings, useWords } from '../../i18n';
import { Aside, RecordLink } from '../../ui';
import { strings } from './strings';

const CLIENTS_SHOWN = 2;
const colours = { invited: 'yellow', active: 'green', disabled: 'gray' };

export function AccountLink({ user }: { user: UserAccount }): ReactNode {
  return (
    <>
      <RecordLink to={`/users/${user.id}`}>{user.fullName}</RecordLink>
      <Aside>{user.email}</Aside>
    </>
  );
}

export function AccountStatus({ user: { status } }: { user: UserAccount }): ReactNode {
  return <Badge color={colours[status]}>{useStrings(strings).statuses[status]}</Badge>;
}

export function AccountAccess({ user: { isAdministrator, clients } }: { user: UserAccount }): ReactNode {
  const t = useStrings(strings);
  const words = useWords();
  const { andMore } = useCommonStrings();
  return (
    <>
      {isAdministrator && <div>{t.administrator}</div>}
      {clients.slice(0, CLIENTS_SHOWN).map(({ id, name, role }) => (
        <div key={id}>
          {words.role[role]}
          <Text span inherit c="dimmed">{` · ${name}`}</Text>
        </div>
      ))}
      {clients.length > CLIENTS_SHOWN && andMore(clients.length - CLIENTS_SHOWN)}
    </>
  );
}
