import { userRoutes, type UserAccount } from '@iol/contract';
import { TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { useRead, useWrite } from '../../api';
import { useCommonStrings, useStrings } from '../../i18n';
import { ActionButton, DialogButton, Facts, FormDialog, Loaded, Page, Section, useForm } from '../../ui';
import { AccountStatus } from './account-cells';
import { Memberships } from './memberships';
import { strings } from './strings';

function DetailsDialog({ user, onClose }: { user: UserAccount; onClose(): void }): ReactNode {
  const t = useStrings(strings);
  const edit = useWrite('editUser');
  const form = useForm(userRoutes.editUser.input, user);
  const submit = form.onSubmit((details) => edit.run(details, onClose));
  return (
    <FormDialog title={t.editDetails} attempt={edit} onSubmit={submit} onClose={onClose}>
      <TextInput data-autofocus label={t.fullName} {...form.getInputProps('fullName')} />
      <TextInput label={t.licenceNo} {...form.getInputProps('licenceNo')} />
      <TextInput label={t.specialty} {...form.getInputProps('specialty')} />
    </FormDialog>
  );
}

function Details({ user }: { user: UserAccount }): ReactNode {
  const t = useStrings(strings);
  const common = useCommonStrings();
  const input = { id: user.id };
  const status = <AccountStatus user={user} />;
  const actions = (
    <>
      <DialogButton label={t.editDetails}>{(close) => <DetailsDialog user={user} onClose={close} />}</DialogButton>
      {user.status === 'invited' && (
        <ActionButton
          label={t.resend}
          route="resendInvitation"
          input={input}
          consequence={t.resendConsequence(user.email)}
        />
      )}
      {user.status === 'disabled' && <ActionButton label={t.enable} route="enableUser" input={input} />}
      {user.status !== 'disabled' && (
        <ActionButton
          danger
          label={t.disable}
          route="disableUser"
          input={input}
          consequence={t.disableConsequence(user.fullName)}
        />
      )}
    </>
  );
  return (
    <Section title={t.details} actions={actions}>
      <Facts
        facts={[
          [t.email, user.email],
          [t.licenceNo, user.licenceNo],
          [t.specialty, user.specialty],
          [common.status, status],
        ]}
      />
    </Section>
  );
}

export function UserPage(): ReactNode {
  const t = useStrings(strings);
  const { id = '' } = useParams();
  return (
    <Loaded read={useRead('getUser', { id })}>
      {(user) => (
        <Page title={user.fullName} description={user.isAdministrator ? t.administrator : undefined}>
          <Details user={user} />
          <Memberships user={user} />
        </Page>
      )}
    </Loaded>
  );
}
