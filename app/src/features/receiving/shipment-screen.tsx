import type { Shipment } from '@iol/contract';
import { shippingWords, statusOfShipment, unitWords } from '@iol/domain';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useRead } from '../../api';
import { useStrings } from '../../i18n';
import {
  Button,
  ConfirmWrite,
  Loaded,
  LongList,
  Notice,
  ResumePile,
  Screen,
  SheetButton,
  useAppNavigation,
  type ScreenProps,
} from '../../ui';
import { LineRow } from './line-row';
import { pileOfShipment } from './shipment-piles';
import { strings } from './strings';

function Standing({ shipment }: { shipment: Shipment }): ReactNode {
  const t = useStrings(strings);
  const words = useStrings(shippingWords);
  const inUnits = useStrings(unitWords).units;
  const { units, inTransit, received, cancelled } = shipment;
  const status = statusOfShipment(shipment);
  if (status === 'in_transit') return <Notice tone="brand" icon={Truck} message={t.toReceive(inUnits(inTransit))} />;
  if (status === 'cancelled') return <Notice tone="neutral" message={words.status.cancelled} />;
  if (received + cancelled === units) return <Notice tone="green" message={t.inStock(received, units)} />;
  return <Notice tone="amber" message={`${t.inStock(received, units)}. ${t.supplierKnows}`} />;
}

function ReceiveFooter({ shipment: { id, inTransit } }: { shipment: Shipment }): ReactNode {
  const t = useStrings(strings);
  const inUnits = useStrings(unitWords).units;
  const navigation = useAppNavigation();
  return (
    <>
      <SheetButton look="plain" label={t.whole}>
        {(close) => (
          <ConfirmWrite
            isHarmless
            name="receiveShipment"
            input={{ id, inTransit, rest: 'received' }}
            title={t.whole}
            message={t.wholeConsequence(inUnits(inTransit))}
            confirmLabel={t.confirm}
            onClose={close}
          />
        )}
      </SheetButton>
      <Button icon={ScanLine} label={t.byScanning} onPress={() => navigation.navigate('ScanShipment', { id })} />
    </>
  );
}

export function ShipmentScreen({ id }: ScreenProps<'Shipment'>): ReactNode {
  const t = useStrings(strings);
  const words = useStrings(shippingWords);
  const navigation = useAppNavigation();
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
            {shipment.inTransit > 0 && (
              <ResumePile
                id={pileOfShipment(id)}
                title={t.resume}
                onPress={() => navigation.navigate('ScanShipment', { id })}
              />
            )}
            <LongList joined items={shipment.lines} rowHeight={72} read={read}>
              {(line) => <LineRow line={line} />}
            </LongList>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
