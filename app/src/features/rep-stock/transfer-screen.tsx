import type { StockEntry } from '@iol/contract';
import { useState, type ReactNode } from 'react';
import { useClient, useRead } from '../../api';
import { useStrings } from '../../i18n';
import { Button, FailureNotice, LoadedScreen, Screen, type ScreenProps } from '../../ui';
import { UnitCard } from '../inventory';
import { QuantityField } from './quantity-field';
import { strings } from './strings';
import { DestinationField, TransferEnding } from './transfer-parts';
import { useTransfer } from './use-transfer';

function TransferForm({ unit }: { unit: StockEntry }): ReactNode {
  const t = useStrings(strings);
  const transfer = useTransfer();
  const [origin] = useState(unit.warehouseId);
  const [qty, setQty] = useState(1);
  const refusal = transfer.check(unit);

  const footer = (
    <>
      <FailureNotice failure={refusal ? { code: refusal } : transfer.failure} />
      <Button
        label={t.confirmTransfer}
        disabled={refusal !== null || transfer.warehouses.data?.items.length === 1}
        busy={transfer.isPending}
        onPress={() => transfer.send([{ stockItemId: unit.id, qty }])}
      />
    </>
  );
  return (
    <Screen overline={useClient().clientName} title={t.transfer} footer={footer}>
      <UnitCard unit={unit} />
      <DestinationField transfer={transfer} except={origin} />
      <QuantityField unit={unit} value={qty} onChange={setQty} />
      <TransferEnding transfer={transfer} />
    </Screen>
  );
}

export function TransferScreen({ id }: ScreenProps<'TransferUnit'>): ReactNode {
  return (
    <LoadedScreen read={useRead('getUnit', { id })} title={useStrings(strings).transfer}>
      {(unit) => <TransferForm unit={unit} />}
    </LoadedScreen>
  );
}
