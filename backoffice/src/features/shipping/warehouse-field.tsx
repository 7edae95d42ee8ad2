import { Select, TextInput } from '@mantine/core';
import type { GetInputPropsReturnType } from '@mantine/form';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useRead } from '../../api';
import { useStrings } from '../../i18n';
import { Loaded } from '../../ui';
import { strings } from './strings';

/** A client's only warehouse chooses itself, and a client with none gets the one that is typed. */
export function WarehouseField({ clientId, ...field }: GetInputPropsReturnType & { clientId?: string }): ReactNode {
  const t = useStrings(strings);
  const clients = useRead('listClients', {});
  const names = clients.data?.items.find(({ id }) => id === clientId)?.warehouses.map(({ name }) => name);

  const only = names?.length === 1 ? names[0] : '';
  const choose = useEffectEvent((name?: string) => field.onChange(name));
  useEffect(() => void choose(only), [only]);

  return (
    <Loaded read={clients}>
      {() =>
        names?.length === 0 ? (
          <TextInput label={t.warehouse} description={t.newWarehouse} {...field} />
        ) : (
          <Select label={t.warehouse} data={names} disabled={!names} allowDeselect={false} {...field} />
        )
      }
    </Loaded>
  );
}
