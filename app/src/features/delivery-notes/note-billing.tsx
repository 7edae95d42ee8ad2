import type { DeliveryNote } from '@iol/contract';
import { formatDay, invoiceWords, permissions } from '@iol/domain';
import Hash from 'lucide-react-native/icons/hash';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactNode } from 'react';
import { useIsAllowed } from '../../api';
import { useStrings } from '../../i18n';
import { ListCard, ListRow, useAppNavigation } from '../../ui';
import { PurchaseOrderSheet } from './purchase-order-sheet';
import { strings } from './strings';

export function NoteBilling({ note }: { note: DeliveryNote }): ReactNode {
  const t = useStrings(strings);
  const words = useStrings(invoiceWords);
  const navigation = useAppNavigation();
  const mayEdit = useIsAllowed(permissions.purchaseOrders) && !note.voidedAt;
  const [isEditing, setEditing] = useState(false);
  const close = (): void => setEditing(false);
  return (
    <>
      <ListCard>
        <ListRow
          icon={Hash}
          title={note.purchaseOrder ?? t.noOrder}
          subtitle={note.purchaseOrder ? t.purchaseOrder : undefined}
          onPress={mayEdit ? () => setEditing(true) : undefined}
        />
        {note.invoices.map(({ id, type, number, issuedAt, isReplaced }) => (
          <ListRow
            key={id}
            icon={ReceiptText}
            title={`${words.type[type]} ${number}`}
            subtitle={isReplaced ? words.replaced : formatDay(issuedAt)}
            onPress={() => navigation.push('Invoice', { id })}
          />
        ))}
      </ListCard>
      {isEditing && (
        <PurchaseOrderSheet noteIds={[note.id]} current={note.purchaseOrder} onSaved={close} onClose={close} />
      )}
    </>
  );
}
