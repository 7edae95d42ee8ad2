import { addressFields } from '@iol/contract';
import type { ReactNode } from 'react';
import { useClient, useWrite } from '../../api';
import { useStrings } from '../../i18n';
import { useForm } from '../../ui';
import { AddressInputs } from './address-inputs';
import { FormScreen } from './form-screen';
import { strings } from './strings';

export function NewAddressScreen(): ReactNode {
  const { country } = useClient();
  const form = useForm(addressFields, {
    kind: 'shipping',
    line1: '',
    postalCode: '',
    city: '',
    country,
    isDefault: false,
  });

  return (
    <FormScreen title={useStrings(strings).addAddress} form={form} save={useWrite('addAddress')}>
      <AddressInputs form={form} />
    </FormScreen>
  );
}
