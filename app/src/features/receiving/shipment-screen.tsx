import type { Shipment } from '@iol/contract';
import { shippingWords, statusOfShipment } from '@iol/domain';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Truck from 'lucide-react-native/icons/truck';
import { useState, type ReactNode } from 'react';
import { useRead, useWrite } from '../../api';
import { useStrings } from '../../i18n';
import {
  Button,
  FailureNotice,
  Loaded,
  LongList,
  Notice,
  Screen,
  Sheet,
  Text,
  useAppNavigation,
  type ScreenProps,
} from '../../ui';
import { LineRow } from './line-row';
import { strings } from './strings';

function Standing({ shipment }: { shipment: Shipment }): ReactNode {
  const t = useStrings(strings);
  const words = useStrings(shippingWords);
  const { units, inTransit, received, cancelled } = shipment;
  const status = statusOfShipment(shipment);
  if (status === 'in_transit')
    return <Notice tone="brand" icon={Truck} message={t.toReceive(words.units(inTransit))} />;
  if (status === 'cancelled') return <Notice tone="neutral" message={words.status.cancelled} />;
  if (received + cancelled === units) return <Notice tone="green" message={t.inStock(received, units)} />;
  return <Notice tone="amber" message={`${t.inStock(received, units)}. ${t.supplierKnows}`} />;
}

function ReceiveFooter({ shipment: { id, inTransit } }: { shipment: Shipment }): ReactNode {
  const t = useStrings(strings);
  const words = useStrings(shippingWords);
  const navigation = useAppNavigation();
  const write = useWrite('receiveShipment');
  const [isAsking, setAsking] = useState(false);
  const receiveWhole = async (): Promise<void> => setAsking(!(await write.run({ id, inTransit, rest: 'received' })).ok);
  return (
    <>
      <Button look="plain" label={t.whole} onPress={() => setAsking(true)} />
      <Button icon={ScanLine} label={t.byScanning} onPress={() => navigation.navigate('ScanShipment', { id })} />
      {isAsking && (
        <Sheet title={t.whole} onClose={() => setAsking(false)}>
          <Text>{t.wholeConsequence(words.units(inTransit))}</Text>
          <FailureNotice failure={write.failure} />
          <Button label={t.confirm} busy={write.isPending} onPress={receiveWhole} />
        </Sheet>
      )}
    </>
  );
}

export function ShipmentScreen({ id }: ScreenProps<'Shipment'>): ReactNode {
  const t = useStrings(strings);
  const words = useStrings(shippingWords);
  const read = useRead('getIncomingShipment', { id });
  return (
    <Screen
      fixed
      title={read.data ? words.shipment(read.data.document) : t.title}
      read={read}
      footer={read.data?.inTransit ? <ReceiveFooter shipment={read.data} /> : undefined}
    >
      <Loaded read={read}>
        {(shipment) => (
          <>
            <Standing shipment={shipment} />
            <LongList joined items={shipment.lines} rowHeight={72} read={read}>
              {(line) => <LineRow line={line} />}
            </LongList>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
