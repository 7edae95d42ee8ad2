import { clientRoutes, type ClientDetails } from '@iol/contract';
import { modules } from '@iol/domain';
import { TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { useWrite } from '../../api';
import { useLanguage, useStrings } from '../../i18n';
import { FormDialog, useForm } from '../../ui';
import { ClientFields, PlaceFields } from './client-fields';
import { strings } from './strings';

export function NewClientDialog({ onClose }: { onClose(): void }): ReactNode {
  const t = useStrings(strings);
  const navigate = useNavigate();
  const create = useWrite('createClient');
  const form = useForm(clientRoutes.createClient.input, {
    name: '',
    code: '',
    taxId: '',
    sector: 'private',
    country: useLanguage() === 'pt' ? 'PT' : 'ES',
    line1: '',
    postalCode: '',
    city: '',
    warehouse: t.mainWarehouse,
    specialistPhone: '',
    specialistEmail: '',
    modules: [...modules],
    autoRestock: false,
  });
  const submit = form.onSubmit((client) => create.run(client, ({ id }) => navigate(`/clients/${id}`)));
  return (
    <FormDialog wide title={t.create} attempt={create} onSubmit={submit} onClose={onClose}>
      <ClientFields field={form.getInputProps}>
        <PlaceFields field={form.getInputProps} />
        <TextInput label={t.firstWarehouse} {...form.getInputProps('warehouse')} />
      </ClientFields>
    </FormDialog>
  );
}

export function EditClientDialog({ client, onClose }: { client: ClientDetails; onClose(): void }): ReactNode {
  const edit = useWrite('editClient');
  const form = useForm(clientRoutes.editClient.input, { ...client, clientId: client.id });
  const submit = form.onSubmit((settings) => edit.run(settings, onClose));
  return (
    <FormDialog wide title={useStrings(strings).edit} attempt={edit} onSubmit={submit} onClose={onClose}>
      <ClientFields field={form.getInputProps} />
    </FormDialog>
  );
}
