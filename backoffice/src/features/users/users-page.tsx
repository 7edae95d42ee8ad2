import type { ReactNode } from 'react';
import { usePages } from '../../api';
import { useCommonStrings, useStrings, useWords } from '../../i18n';
import { Choice, ClientSelect, DataTable, DialogButton, Page, SearchInput, useFilters } from '../../ui';
import { AccountAccess, AccountLink, AccountStatus } from './account-cells';
import { MembershipDialog } from './membership-dialog';
import { strings } from './strings';

export function UsersPage(): ReactNode {
  const t = useStrings(strings);
  const common = useCommonStrings();
  const words = useWords();
  const { filter, field } = useFilters('listUsers');
  return (
    <Page
      title={t.title}
      description={t.description}
      actions={
        <DialogButton main label={t.invite}>
          {(close) => <MembershipDialog title={t.invite} clientId={filter.clientId} onClose={close} />}
        </DialogButton>
      }
      filters={
        <>
          <SearchInput label={t.search} {...field('search')} />
          <ClientSelect {...field('clientId')} />
          <Choice filter label={t.role} options={words.role} {...field('role')} />
        </>
      }
    >
      <DataTable
        read={usePages('listUsers', filter)}
        empty={filter.search || filter.role ? t.noMatch : t.empty}
        columns={[
          { title: t.fullName, cell: (user) => <AccountLink user={user} /> },
          { title: t.access, cell: (user) => <AccountAccess user={user} /> },
          { title: common.status, cell: (user) => <AccountStatus user={user} /> },
        ]}
      />
    </Page>
  );
}
