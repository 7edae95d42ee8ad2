import type { Order } from '@iol/contract';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { ConfirmWrite } from '../../ui';
import { strings } from './strings';

interface Props {
  order: Pick<Order, 'id' | 'number' | 'surgeryId'>;
  onClose(): void;
}

export function CancelOrderDialog({ order, onClose }: Props): ReactNode {
  const t = useStrings(strings);
  return (
    <ConfirmWrite
      name="cancelOrder"
      input={{ id: order.id }}
      title={t.cancelTitle(order.number)}
      message={order.surgeryId ? `${t.notSupplied} ${t.staysPlanned}` : t.notSupplied}
      confirmLabel={t.cancelOrder}
      onClose={onClose}
    />
  );
}
