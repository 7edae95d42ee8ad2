import { membershipRow, type UserAccount } from '@iol/contract';
import type { Role } from '@iol/domain';
import { TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { useRead, useWrite } from '../../api';
import { useCommonStrings, useStrings, useWords } from '../../i18n';
import { Choice, ClientSelect, FormDialog, useForm } from '../../ui';
import { strings } from './strings';

interface Props {
  title: string;
  /** Absent for an invitation. */
  user?: UserAccount;
  clientId?: string;
  /** The role that is being changed. */
  role?: Role;
  onClose(): void;
}

export function MembershipDialog({ title, user, clientId, role, onClose }: Props): ReactNode {
  const t = useStrings(strings);
  const common = useCommonStrings();
  const words = useWords();
  const clients = useRead('listClients', {}).data?.items;
  const save = useWrite('saveMembership');
  const { email = '', fullName = '' } = user ?? {};
  const form = useForm(membershipRow, { email, fullName, client: clientId, role });
  // The picker holds the client's id, and a row names its code.
  const submit = form.onSubmit((row) =>
    save.run({ ...row, client: clients?.find(({ id }) => id === row.client)?.code ?? '' }, onClose),
  );
  return (
    <FormDialog
      title={title}
      submitLabel={user ? undefined : t.sendInvitation}
      attempt={save}
      onSubmit={submit}
      onClose={onClose}
    >
      {!user && (
        <>
          <TextInput
            data-autofocus
            type="email"
            label={t.email}
            description={t.invitationHint}
            {...form.getInputProps('email')}
          />
          <TextInput label={t.fullName} {...form.getInputProps('fullName')} />
        </>
      )}
      <ClientSelect label={common.client} readOnly={Boolean(role)} {...form.getInputProps('client')} />
      <Choice label={t.role} description={t.roleHint} options={words.role} {...form.getInputProps('role')} />
    </FormDialog>
  );
}
