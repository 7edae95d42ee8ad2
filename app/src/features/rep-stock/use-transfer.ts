import { repStockRoutes, type Failure, type RepWarehouse, type UnitQty } from '@iol/contract';
import { checkTransfer, type TransferRefusal, type Unit } from '@iol/domain';
import { useState } from 'react';
import type * as z from 'zod';
import { useClient, useRead, useToday, useWrite, type Read } from '../../api';
import { useStrings } from '../../i18n';
import { useForm, type Collector, type Form } from '../../ui';
import { strings } from './strings';

const shape = repStockRoutes.transferStock.input.omit({ lines: true });

export const placeOf = ({ clientName, name }: RepWarehouse): string => `${clientName} · ${name}`;

export interface Transfer {
  form: Form<z.input<typeof shape>, z.output<typeof shape>>;
  warehouses: Read<{ items: RepWarehouse[] }>;
  toOtherClient: boolean;
  check(unit: Unit): TransferRefusal | null;
  send(lines: UnitQty[]): Promise<unknown>;
  isPending: boolean;
  failure: Failure | undefined;
  /** What was done, in words. */
  outcome: string | undefined;
}

export function useTransfer(scanned?: Collector): Transfer {
  const t = useStrings(strings);
  const today = useToday();
  const { clientId } = useClient();
  const warehouses = useRead('listRepWarehouses', {});
  const { run, isPending, failure } = useWrite('transferStock', scanned?.sendKey);
  const form = useForm(shape, { toWarehouseId: '', comment: '' });
  const [outcome, setOutcome] = useState<string>();

  const { toWarehouseId } = form.values;
  const destination = warehouses.data?.items.find(({ id }) => id === toWarehouseId);
  const toOtherClient = destination !== undefined && destination.clientId !== clientId;

  return {
    form,
    warehouses,
    toOtherClient,
    isPending,
    failure,
    outcome,
    check: (unit) => checkTransfer(unit, { toOtherClient, today }),
    send: (lines) =>
      form.submit(async (details) => {
        const result = await run({ ...details, lines });
        if (!result.ok) return;
        scanned?.forget();
        if (destination) setOutcome(t.transferred(result.value.count, placeOf(destination)));
      })(),
  };
}
