import { unitWords } from '@iol/domain';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { usePages } from '../../api';
import { useStrings } from '../../i18n';
import { Card, ListRow, useAppNavigation } from '../../ui';
import { useForgetArrived } from './shipment-piles';
import { strings } from './strings';

/** The way to receiving, while something is on its way. */
export function IncomingCard(): ReactNode {
  const t = useStrings(strings);
  const { units } = useStrings(unitWords);
  const navigation = useAppNavigation();
  const shipments = usePages('listIncomingShipments', {});
  useForgetArrived(shipments);
  const { items = [], next } = shipments.data ?? {};
  const [first, second] = items;
  if (!first) return null;

  const atLeast = next ? '+' : '';
  return (
    <Card flush>
      <ListRow
        icon={Truck}
        title={atLeast + t.incoming(items.length)}
        subtitle={atLeast + t.toReceive(units(items.reduce((sum, { inTransit }) => sum + inTransit, 0)))}
        onPress={() => (second ? navigation.navigate('Shipments') : navigation.navigate('Shipment', { id: first.id }))}
      />
    </Card>
  );
}
