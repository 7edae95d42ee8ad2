import { addressRoutes, describeFailure, type Address } from '@iol/contract';
import { isLastBillingAddress } from '@iol/domain';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useRead, useWrite } from '../../api';
import { useLanguage, useStrings } from '../../i18n';
import { EmptyState, Loaded, Screen, useForm, type ScreenProps } from '../../ui';
import { AddressInputs } from './address-inputs';
import { DeleteAddressButton } from './delete-address-button';
import { FormScreen } from './form-screen';
import { strings } from './strings';

function AddressEditor({ address, isLastBilling }: { address: Address; isLastBilling: boolean }): ReactNode {
  // A default stays one by itself. Sending `true` would also make it the default of a new kind.
  const form = useForm(addressRoutes.editAddress.input, { ...address, isDefault: false });
  return (
    <FormScreen title={useStrings(strings).editAddress} form={form} save={useWrite('editAddress')}>
      <AddressInputs form={form} staysDefault={address.isDefault && form.values.kind === address.kind} />
      <DeleteAddressButton address={address} isLastBilling={isLastBilling} />
    </FormScreen>
  );
}

export function EditAddressScreen({ id }: ScreenProps<'EditAddress'>): ReactNode {
  const t = useStrings(strings);
  const language = useLanguage();
  const read = useRead('listAddresses', {});
  const addresses = read.data?.items ?? [];
  const address = addresses.find((each) => each.id === id);

  if (address) return <AddressEditor address={address} isLastBilling={isLastBillingAddress(id, addresses)} />;
  return (
    <Screen title={t.editAddress} read={read}>
      <Loaded read={read}>
        {() => <EmptyState icon={MapPinOff} title={describeFailure({ code: 'not_found' }, language)} />}
      </Loaded>
    </Screen>
  );
}
