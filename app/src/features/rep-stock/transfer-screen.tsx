import { repStockRoutes, type RepWarehouse, type StockEntry } from '@iol/contract';
import { checkTransfer } from '@iol/domain';
import { useState, type ReactNode } from 'react';
import { useClient, useRead, useToday, useWrite } from '../../api';
import { useCommonStrings, useStrings } from '../../i18n';
import {
  Button,
  FailureNotice,
  LeaveGuard,
  Loaded,
  Notice,
  Screen,
  SelectField,
  Sheet,
  TextField,
  useAppNavigation,
  useForm,
  type ScreenProps,
} from '../../ui';
import { UnitCard } from '../inventory';
import { strings } from './strings';
import { QuantityField, quantityShape, WithUnit } from './unit-form';

const shape = repStockRoutes.transferStock.input.omit({ lines: true }).extend(quantityShape);

const placeOf = ({ clientName, name }: RepWarehouse): string => `${clientName} · ${name}`;

/** It leads back to the tree, because the unit may no longer be this client's. */
function Transferred({ message }: { message: string }): ReactNode {
  const { done, continue: carryOn } = useCommonStrings();
  const navigation = useAppNavigation();
  const { clientId } = useClient();
  const leave = (): void => navigation.popTo('ClientStock', { clientId });
  return (
    <Sheet title={done} onClose={leave} footer={<Button label={carryOn} onPress={leave} />}>
      <Notice tone="green" message={message} />
    </Sheet>
  );
}

function TransferForm({ unit }: { unit: StockEntry }): ReactNode {
  const t = useStrings(strings);
  const today = useToday();
  const { clientId, clientName } = useClient();
  const warehouses = useRead('listRepWarehouses', {});
  const transfer = useWrite('transferStock');
  const form = useForm(shape, { toWarehouseId: '', comment: '', qty: 1 });
  const [origin] = useState(unit.warehouseId);
  const [outcome, setOutcome] = useState<string>();

  const destinations = warehouses.data?.items.filter(({ id }) => id !== origin) ?? [];
  const destination = destinations.find(({ id }) => id === form.values.toWarehouseId);
  const toOtherClient = destination !== undefined && destination.clientId !== clientId;
  const refusal = checkTransfer(unit, { toOtherClient, today });

  const send = form.submit(async ({ qty, ...details }) => {
    const result = await transfer.run({ ...details, lines: [{ stockItemId: unit.id, qty }] });
    if (result.ok && destination) setOutcome(t.transferred(result.value.count, placeOf(destination)));
  });

  const footer = (
    <>
      <FailureNotice failure={refusal ? { code: refusal } : transfer.failure} />
      <Button
        label={t.confirmTransfer}
        disabled={refusal !== null || destinations.length === 0}
        busy={transfer.isPending}
        onPress={send}
      />
    </>
  );
  return (
    <Screen overline={clientName} title={t.transfer} footer={footer}>
      <UnitCard unit={unit} />
      <Loaded read={warehouses}>
        {() =>
          destinations.length === 0 ? (
            <Notice message={t.noDestination} />
          ) : (
            <SelectField
              label={t.destination}
              hint={toOtherClient ? t.leavesClient(clientName) : undefined}
              options={destinations.map((each) => ({ value: each.id, label: placeOf(each) }))}
              {...form.field('toWarehouseId')}
            />
          )
        }
      </Loaded>
      <QuantityField unit={unit} {...form.field('qty')} />
      <TextField label={t.optionalComment} hint={t.commentHint} kind="paragraph" {...form.field('comment')} />
      <LeaveGuard when={form.isDirty && !outcome} />
      {outcome ? <Transferred message={outcome} /> : null}
    </Screen>
  );
}

export function TransferScreen({ id }: ScreenProps<'TransferUnit'>): ReactNode {
  return (
    <WithUnit id={id} title={useStrings(strings).transfer}>
      {(unit) => <TransferForm unit={unit} />}
    </WithUnit>
  );
}
