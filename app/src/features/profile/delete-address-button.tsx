import type { Address } from '@iol/contract';
import { describeAddress } from '@iol/domain';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { ConfirmWrite, FailureNotice, Sheet, SheetButton, Text, useAppNavigation } from '../../ui';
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
  return (
    <SheetButton look="plain" icon={Trash} label={t.deleteAddress}>
      {(close) =>
        isLastBilling ? (
          <Sheet title={t.cannotDelete} onClose={close}>
            <FailureNotice failure={{ code: 'billing_address_required' }} />
            <Text>{t.addAnotherFirst}</Text>
          </Sheet>
        ) : (
          <ConfirmWrite
            name="deleteAddress"
            input={{ id: address.id }}
            title={t.deleteTitle}
            message={t.deleteMessage(describeAddress(address))}
            confirmLabel={t.delete}
            onDone={() => navigation.popTo('Profile')}
            onClose={close}
          />
        )
      }
    </SheetButton>
  );
}
