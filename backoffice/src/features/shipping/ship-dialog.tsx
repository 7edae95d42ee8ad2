import { shippingRoutes, text, type Failure, type SupplierOrder } from '@iol/contract';
import { countUnits, describeAddress, describeProduct, unitWords } from '@iol/domain';
import { Alert, SimpleGrid, TextInput } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useWrite } from '../../api';
import { useCommonStrings, useStrings } from '../../i18n';
import { Aside, ClientSelect, FormDialog, useForm } from '../../ui';
import { LabelsField, splitLabels, type TypedLabel } from './labels-field';
import { strings } from './strings';
import { WarehouseField } from './warehouse-field';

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

export function ShipDialog({ order, onClose }: Props): ReactNode {
  const [t, common, { units }] = [useStrings(strings), useCommonStrings(), useStrings(unitWords)];
  const ship = useWrite('shipLabels');
  const [sent, setSent] = useState<TypedLabel[]>([]);

  const form = useForm(shape, {
    clientId: order?.clientId,
    orderId: order?.id,
    warehouse: '',
    document: '',
    labels: '',
  });
  const { clientId } = form.values;
  const labels = splitLabels(form.values.labels);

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
      {order ? <Owed order={order} /> : <ClientSelect label={common.client} {...form.getInputProps('clientId')} />}
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextInput data-autofocus={order && true} label={t.dispatchDocument} {...form.getInputProps('document')} />
        <WarehouseField key={clientId} clientId={clientId} {...form.getInputProps('warehouse')} />
      </SimpleGrid>
      <LabelsField {...form.getInputProps('labels')} />
    </FormDialog>
  );
}
