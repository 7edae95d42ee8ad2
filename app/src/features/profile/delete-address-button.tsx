import type { Address } from '@iol/contract';
import { describeAddress } from '@iol/domain';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useWrite } from '../../api';
import { useStrings } from '../../i18n';
import { Button, ConfirmDialog, FailureNotice, Sheet, Text, useAppNavigation } from '../../ui';
import { strings } from './strings';

export function DeleteAddressButton({
  address,
  isLastBilling,
}: {
  address: Address;
  isLastBilling: boolean;
}): ReactNode {
  const t = useStrings(strings);
  const navigation = useAppNavigation();
  const deletion = useWrite('deleteAddress');
  const [isAsking, setAsking] = useState(false);

  function close(): void {
    setAsking(false);
    deletion.reset();
  }

  const dialog = isLastBilling ? (
    <Sheet title={t.cannotDelete} onClose={close}>
      <FailureNotice failure={{ code: 'billing_address_required' }} />
      <Text>{t.addAnotherFirst}</Text>
    </Sheet>
  ) : (
    <ConfirmDialog
      title={t.deleteTitle}
      message={t.deleteMessage(describeAddress(address))}
      confirmLabel={t.delete}
      attempt={deletion}
      onConfirm={async () => (await deletion.run({ id: address.id })).ok && navigation.popTo('Profile')}
      onClose={close}
    />
  );
  return (
    <>
      <Button look="plain" icon={Trash} label={t.deleteAddress} onPress={() => setAsking(true)} />
      {isAsking && dialog}
    </>
  );
}
