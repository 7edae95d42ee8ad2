import { warehouseFields, type ClientDetails } from '@iol/contract';
import { TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { useWrite } from '../../api';
import { useStrings } from '../../i18n';
import { DataTable, DialogButton, FormDialog, rowsAtHand, Section, useForm } from '../../ui';
import { strings } from './strings';

interface DialogProps {
  clientId: string;
  warehouse?: ClientDetails['warehouses'][number];
  onClose(): void;
}

function WarehouseDialog({ clientId, warehouse, onClose }: DialogProps): ReactNode {
  const t = useStrings(strings);
  const add = useWrite('addWarehouse');
  const rename = useWrite('renameWarehouse');
  const form = useForm(warehouseFields, warehouse ?? { name: '' });
  const submit = form.onSubmit(({ name }) =>
    warehouse ? rename.run({ id: warehouse.id, name }, onClose) : add.run({ clientId, name }, onClose),
  );
  return (
    <FormDialog
      title={warehouse ? t.rename : t.addWarehouse}
      attempt={warehouse ? rename : add}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextInput data-autofocus label={t.name} {...form.getInputProps('name')} />
    </FormDialog>
  );
}

export function Warehouses({ client }: { client: ClientDetails }): ReactNode {
  const t = useStrings(strings);
  const opener = (label: string, warehouse?: DialogProps['warehouse']): ReactNode => (
    <DialogButton label={label}>
      {(close) => <WarehouseDialog clientId={client.id} warehouse={warehouse} onClose={close} />}
    </DialogButton>
  );
  return (
    <Section title={t.warehouses} actions={opener(t.addWarehouse)}>
      <DataTable
        read={rowsAtHand(client.warehouses)}
        empty={t.noWarehouses}
        columns={[{ title: t.name, cell: ({ name }) => name }]}
        actions={(warehouse) => opener(t.rename, warehouse)}
      />
    </Section>
  );
}
