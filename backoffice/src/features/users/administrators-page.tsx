import { userRoutes } from '@iol/contract';
import { TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { useRead, useWrite } from '../../api';
import { useCommonStrings, useStrings } from '../../i18n';
import { ActionButton, DataTable, DialogButton, FormDialog, Page, useForm } from '../../ui';
import { AccountLink, AccountStatus } from './account-cells';
import { strings } from './strings';

function InvitationDialog({ onClose }: { onClose(): void }): ReactNode {
  const t = useStrings(strings);
  const invite = useWrite('inviteAdministrator');
  const form = useForm(userRoutes.inviteAdministrator.input, { email: '', fullName: '' });
  const submit = form.onSubmit((person) => invite.run(person, onClose));
  return (
    <FormDialog
      title={t.inviteAdministrator}
      submitLabel={t.sendInvitation}
      attempt={invite}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextInput data-autofocus type="email" label={t.email} {...form.getInputProps('email')} />
      <TextInput label={t.fullName} {...form.getInputProps('fullName')} />
    </FormDialog>
  );
}

export function AdministratorsPage(): ReactNode {
  const t = useStrings(strings);
  const common = useCommonStrings();
  return (
    <Page
      title={t.administrators}
      description={t.administratorsDescription}
      actions={
        <DialogButton main label={t.inviteAdministrator}>
          {(close) => <InvitationDialog onClose={close} />}
        </DialogButton>
      }
    >
      <DataTable
        read={useRead('listAdministrators', {})}
        columns={[
          { title: t.fullName, cell: (user) => <AccountLink user={user} /> },
          { title: common.status, cell: (user) => <AccountStatus user={user} /> },
        ]}
        actions={({ id, fullName }) => (
          <ActionButton
            danger
            label={t.remove}
            route="removeAdministrator"
            input={{ id }}
            consequence={t.removeConsequence(fullName, t.backOffice)}
          />
        )}
      />
    </Page>
  );
}
