import { addressFields, type Address, type ClientDetails } from '@iol/contract';
import { describeAddress, isLastBillingAddress } from '@iol/domain';
import { Badge, Group, Switch } from '@mantine/core';
import type { ReactNode } from 'react';
import { useWrite } from '../../api';
import { useCommonStrings, useStrings, useWords } from '../../i18n';
import { ActionButton, Choice, DataTable, DialogButton, FormDialog, rowsAtHand, Section, useForm } from '../../ui';
import { PlaceFields } from './client-fields';
import { strings } from './strings';

interface DialogProps {
  client: ClientDetails;
  address?: Address;
  onClose(): void;
}

const blank = { kind: 'shipping', line1: '', postalCode: '', city: '', isDefault: false } as const;

function AddressDialog({ client: { id: clientId, country }, address, onClose }: DialogProps): ReactNode {
  const t = useStrings(strings);
  const words = useWords();
  const add = useWrite('addClientAddress');
  const edit = useWrite('editClientAddress');
  const form = useForm(addressFields, address ?? { ...blank, country });
  const submit = form.onSubmit((fields) =>
    address ? edit.run({ ...fields, clientId, id: address.id }, onClose) : add.run({ ...fields, clientId }, onClose),
  );
  return (
    <FormDialog
      title={address ? t.editAddress : t.addAddress}
      attempt={address ? edit : add}
      onSubmit={submit}
      onClose={onClose}
    >
      <Choice label={t.kind} options={words.addressKind} {...form.getInputProps('kind')} />
      <PlaceFields field={form.getInputProps} />
      <Choice label={t.country} options={words.country} {...form.getInputProps('country')} />
      <Switch
        label={t.isDefault}
        disabled={address?.isDefault}
        {...form.getInputProps('isDefault', { type: 'checkbox' })}
      />
    </FormDialog>
  );
}

export function Addresses({ client }: { client: ClientDetails }): ReactNode {
  const t = useStrings(strings);
  const common = useCommonStrings();
  const words = useWords();
  const opener = (label: string, address?: Address): ReactNode => (
    <DialogButton label={label}>
      {(close) => <AddressDialog client={client} address={address} onClose={close} />}
    </DialogButton>
  );
  return (
    <Section title={t.addresses} actions={opener(t.addAddress)}>
      <DataTable
        read={rowsAtHand(client.addresses)}
        empty={t.noAddresses}
        columns={[
          { title: t.line1, cell: (address) => describeAddress(address) },
          { title: t.country, cell: ({ country }) => words.country[country] },
          {
            title: t.kind,
            cell: ({ kind, isDefault }) => (
              <Group gap="xs">
                {words.addressKind[kind]}
                {isDefault && <Badge>{t.isDefault}</Badge>}
              </Group>
            ),
          },
        ]}
        actions={(address) => (
          <>
            {!isLastBillingAddress(address.id, client.addresses) && (
              <ActionButton
                danger
                label={t.delete}
                route="deleteClientAddress"
                input={{ clientId: client.id, id: address.id }}
                consequence={t.deleteConsequence(describeAddress(address))}
              />
            )}
            {opener(common.edit, address)}
          </>
        )}
      />
    </Section>
  );
}
