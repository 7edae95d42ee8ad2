import type { Role } from '@iol/domain';
import { useState, type ReactNode } from 'react';
import { useSearchParams } from 'react-router';
import { usePages } from '../../api';
import { useCommonStrings, useStrings, useWords } from '../../i18n';
import { Choice, ClientSelect, DataTable, DialogButton, Page, SearchInput } from '../../ui';
import { AccountAccess, AccountLink, AccountStatus } from './account-cells';
import { MembershipDialog } from './membership-dialog';
import { strings } from './strings';

export function UsersPage(): ReactNode {
  const t = useStrings(strings);
  const common = useCommonStrings();
  const words = useWords();
  const [query, setQuery] = useSearchParams();
  const [search, setSearch] = useState<string>();
  const [role, setRole] = useState<Role>();
  const clientId = query.get('client') ?? undefined;
  return (
    <Page
      title={t.title}
      description={t.description}
      actions={
        <DialogButton main label={t.invite}>
          {(close) => <MembershipDialog title={t.invite} clientId={clientId} onClose={close} />}
        </DialogButton>
      }
      filters={
        <>
          <SearchInput label={t.search} onSearch={setSearch} />
          <ClientSelect value={clientId} onChange={(client) => setQuery(client ? { client } : {}, { replace: true })} />
          <Choice filter label={t.role} options={words.role} value={role} onChange={setRole} />
        </>
      }
    >
      <DataTable
        read={usePages('listUsers', { search, clientId, role })}
        empty={search || role ? t.noMatch : t.empty}
        columns={[
          { title: t.fullName, cell: (user) => <AccountLink user={user} /> },
          { title: t.email, cell: ({ email }) => email },
          { title: t.access, cell: (user) => <AccountAccess user={user} /> },
          { title: common.status, cell: (user) => <AccountStatus user={user} /> },
        ]}
      />
    </Page>
  );
}
