import type { Shipment } from '@iol/contract';
import { unitWords } from '@iol/domain';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { ActionButton } from '../../ui';
import { strings } from './strings';

interface Delivery {
  route: 'deliverOrder' | 'deliverShipment';
  of: Pick<Shipment, 'id' | 'inTransit' | 'clientName'>;
  size?: 'sm';
}

export function DeliverButton({ route, of: { id, inTransit, clientName }, size }: Delivery): ReactNode {
  const t = useStrings(strings);
  const consequence = t.deliverConsequence(useStrings(unitWords).units(inTransit), clientName);
  return (
    inTransit > 0 && (
      <ActionButton size={size} label={t.deliver} route={route} input={{ id }} consequence={consequence} />
    )
  );
}

export function ShipmentActions({ shipment, size }: { shipment: Shipment; size?: 'sm' }): ReactNode {
  const t = useStrings(strings);
  const { id, inTransit } = shipment;
  const consequence = t.cancelConsequence(useStrings(unitWords).units(inTransit));
  return (
    <>
      <DeliverButton route="deliverShipment" of={shipment} size={size} />
      {inTransit > 0 && (
        <ActionButton
          size={size}
          danger
          label={t.cancelShipment}
          route="cancelShipment"
          input={{ id }}
          consequence={consequence}
        />
      )}
    </>
  );
}
