import { accountRoutes } from '@iol/contract';
import type { ReactNode } from 'react';
import { useMe, useProfileWrite } from '../../api';
import { useStrings } from '../../i18n';
import { Text, TextField, useForm } from '../../ui';
import { FormScreen } from './form-screen';
import { strings } from './strings';

export function EditProfileScreen(): ReactNode {
  const t = useStrings(strings);
  const { fullName, licenceNo, specialty } = useMe();
  const form = useForm(accountRoutes.updateMe.input, { fullName, licenceNo, specialty });

  return (
    <FormScreen title={t.record} form={form} save={useProfileWrite('updateMe')}>
      <TextField label={t.fullName} {...form.field('fullName')} />
      <TextField label={t.licenceNo} kind="reference" {...form.field('licenceNo')} />
      <TextField label={t.specialty} {...form.field('specialty')} />
      <Text variant="caption">{t.setBySupplier}</Text>
    </FormScreen>
  );
}
