import { dayIn, formatDay, shippingWords, unitWords } from '@iol/domain';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useClient, usePages } from '../../api';
import { useStrings } from '../../i18n';
import { EmptyState, ListRow, Loaded, LongList, Screen, useAppNavigation } from '../../ui';
import { strings } from './strings';

export function ShipmentsScreen(): ReactNode {
  const t = useStrings(strings);
  const words = useStrings(shippingWords);
  const { units } = useStrings(unitWords);
  const { timeZone } = useClient();
  const navigation = useAppNavigation();
  const shipments = usePages('listIncomingShipments', {});
  return (
    <Screen fixed title={t.title} read={shipments}>
      <Loaded read={shipments}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon={Truck} title={t.empty} hint={t.emptyHint} />
          ) : (
            <LongList joined items={items} rowHeight={72} read={shipments}>
              {({ id, document, shippedAt, inTransit }) => (
                <ListRow
                  icon={Truck}
                  title={words.shipment(document)}
                  subtitle={`${units(inTransit)} · ${t.shippedOn(formatDay(dayIn(shippedAt, timeZone)))}`}
                  onPress={() => navigation.navigate('Shipment', { id })}
                />
              )}
            </LongList>
          )
        }
      </Loaded>
    </Screen>
  );
}
