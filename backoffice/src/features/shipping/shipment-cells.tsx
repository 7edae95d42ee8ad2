import type { Shipment } from '@iol/contract';
import { shippingWords, statusOfShipment, type ReceivingDifferenceKind, type ShipmentOutcome } from '@iol/domain';
import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { Aside, RecordLink } from '../../ui';
import { strings } from './strings';

const colours = {
  in_transit: 'brand',
  received: 'green',
  cancelled: 'gray',
  damaged: 'red',
  missing: 'red',
  unexpected: 'yellow',
};

export function ShipmentLink({ id, document }: Pick<Shipment, 'id' | 'document'>): ReactNode {
  return <RecordLink to={`/shipments/${id}`}>{document}</RecordLink>;
}

export function OutcomeBadge({ outcome }: { outcome: ShipmentOutcome | ReceivingDifferenceKind }): ReactNode {
  return <Badge color={colours[outcome]}>{useStrings(shippingWords).outcome[outcome]}</Badge>;
}

export function ShipmentStatus({ shipment }: { shipment: Shipment }): ReactNode {
  const t = useStrings(strings);
  const { units, received, inTransit, cancelled } = shipment;
  const status = statusOfShipment(shipment);
  return (
    <>
      <Badge color={colours[status]}>{useStrings(shippingWords).status[status]}</Badge>
      {![received, inTransit, cancelled].includes(units) && <Aside>{t.received(received, units)}</Aside>}
    </>
  );
}
