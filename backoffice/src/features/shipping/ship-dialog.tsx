import { shippingRoutes, text, type Failure, type SupplierOrder } from '@iol/contract';
import { countUnits, describeAddress, describeProduct, shippingWords } from '@iol/domain';
import { Alert, Select, SimpleGrid, TextInput } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useRead, useWrite } from '../../api';
import { useCommonStrings, useStrings } from '../../i18n';
import { Aside, ClientSelect, FormDialog, Loaded, useForm } from '../../ui';
import { LabelsField, splitLabels, type TypedLabel } from './labels-field';
import { strings } from './strings';

const { input, maxBodyBytes } = shippingRoutes.shipLabels;
const shape = input.extend({ labels: text(maxBodyBytes) });

interface Props {
  order?: SupplierOrder;
  onClose(): void;
}

function Owed({
  order: { clientName, address, product, owed, injector, injectorsOwed },
}: {
  order: SupplierOrder;
}): ReactNode {
  return (
    <Alert title={useStrings(strings).owed}>
      {owed > 0 && <div>{`${owed} × ${describeProduct(product)}`}</div>}
      {injector && injectorsOwed > 0 && <div>{`${injectorsOwed} × ${injector.model}`}</div>}
      {address && <Aside>{`${clientName} · ${describeAddress(address)}`}</Aside>}
    </Alert>
  );
}

function ShipForm({ order, onClose, warehousesOf }: Props & { warehousesOf(clientId?: string): string[] }): ReactNode {
  const t = { ...useCommonStrings(), ...useStrings(strings) };
  const { units } = useStrings(shippingWords);
  const ship = useWrite('shipLabels');
  const [sent, setSent] = useState<TypedLabel[]>([]);

  function destination(clientId = ''): { clientId: string; warehouse: string } {
    const [only = '', ...others] = warehousesOf(clientId);
    return { clientId, warehouse: others.length > 0 ? '' : only };
  }
  const form = useForm(shape, { ...destination(order?.clientId), orderId: order?.id, document: '', labels: '' });
  const { clientId } = form.values;
  const labels = splitLabels(form.values.labels);
  const warehouses = warehousesOf(clientId);

  const failure: Failure | undefined = ship.failure && {
    ...ship.failure,
    errors: ship.failure.errors?.map(({ field, message }) => {
      const label = sent[Number(field?.split('.')[1])];
      return { message: label ? `${t.line(label.line)} · ${label.code}: ${message}` : message };
    }),
  };
  const submit = form.onSubmit((values) => {
    setSent(labels);
    ship.run({ ...values, labels: labels.map(({ code, qty }) => ({ code, qty })) }, onClose);
  });

  return (
    <FormDialog
      wide
      title={order ? t.shipOrder(order.number) : t.newShipment}
      submitLabel={labels.length > 0 ? `${t.ship} ${units(countUnits(labels))}` : t.ship}
      attempt={{ isPending: ship.isPending, failure }}
      onSubmit={submit}
      onClose={onClose}
    >
      {order ? (
        <Owed order={order} />
      ) : (
        <ClientSelect
          label={t.client}
          value={clientId}
          error={form.errors.clientId}
          onChange={(id) => form.setValues(destination(id))}
        />
      )}
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextInput data-autofocus={order && true} label={t.dispatchDocument} {...form.getInputProps('document')} />
        {clientId && warehouses.length === 0 ? (
          <TextInput label={t.warehouse} description={t.newWarehouse} {...form.getInputProps('warehouse')} />
        ) : (
          <Select
            key={clientId}
            label={t.warehouse}
            data={warehouses}
            allowDeselect={false}
            {...form.getInputProps('warehouse')}
          />
        )}
      </SimpleGrid>
      <LabelsField
        value={form.values.labels}
        error={form.errors.labels}
        onChange={(typed) => form.setFieldValue('labels', typed)}
      />
    </FormDialog>
  );
}

export function ShipDialog(props: Props): ReactNode {
  return (
    <Loaded read={useRead('listClients', {})}>
      {({ items }) => (
        <ShipForm
          {...props}
          warehousesOf={(clientId) => items.find(({ id }) => id === clientId)?.warehouses.map(({ name }) => name) ?? []}
        />
      )}
    </Loaded>
  );
}
