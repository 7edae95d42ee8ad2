import type { SupplierOrder } from '@iol/contract';
import { describeAddress, describeProduct, formatDay } from '@iol/domain';
import { Badge, Button, Group } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { usePages } from '../../api';
import { useCommonStrings, useStrings, useWords } from '../../i18n';
import { ActionButton, Aside, DataTable, Page, useFilters } from '../../ui';
import { orderStrings } from './order-strings';
import { DeliverButton } from './parts';
import { ShipDialog } from './ship-dialog';
import { strings } from './strings';

const colours = { submitted: 'yellow', confirmed: 'brand', shipped: 'brand', delivered: 'green', cancelled: 'gray' };

const unitsOwed = ({ owed, injectorsOwed }: SupplierOrder): number => owed + injectorsOwed;

function OrderStatus({ order }: { order: SupplierOrder }): ReactNode {
  const t = useStrings(orderStrings);
  const { status, restCancelled } = order;
  return (
    <>
      <Badge color={colours[status]}>{useWords().orderStatus[status]}</Badge>
      {status === 'shipped' && unitsOwed(order) > 0 && <Aside>{t.owed(unitsOwed(order))}</Aside>}
      {status !== 'cancelled' && restCancelled && <Aside>{t.restCancelled}</Aside>}
    </>
  );
}

function OrderActions({ order, onShip }: { order: SupplierOrder; onShip(): void }): ReactNode {
  const t = useStrings(orderStrings);
  const { ship } = useStrings(strings);
  const { id, number, status, deliveryDate, clientName, forSurgery } = order;
  return (
    <Group gap={6} justify="flex-end" maw={260}>
      {status === 'submitted' && <ActionButton label={t.confirm} route="confirmOrder" input={{ id, deliveryDate }} />}
      <DeliverButton route="deliverOrder" of={order} />
      {unitsOwed(order) > 0 && (
        <>
          <Button size="compact-sm" disabled={!order.address} onClick={onShip}>
            {ship}
          </Button>
          <ActionButton
            danger
            label={status === 'shipped' ? t.cancelRest : t.cancel}
            route="cancelUnshipped"
            input={{ id }}
            consequence={`${t.cancelConsequence(number, clientName)} ${forSurgery ? t.surgeryWarning : ''}`}
          />
        </>
      )}
    </Group>
  );
}

export function OrdersPage(): ReactNode {
  const t = { ...useCommonStrings(), ...useStrings(strings), ...useStrings(orderStrings) };
  const { input, controls } = useFilters(t.views, t.search);
  const [shipping, setShipping] = useState<SupplierOrder>();
  return (
    <Page title={t.orders} description={t.ordersHint} filters={controls}>
      <DataTable
        read={usePages('listSupplierOrders', input)}
        empty={t.empty}
        columns={[
          { title: t.number, cell: ({ number }) => number },
          {
            title: t.client,
            cell: ({ clientName, address }) => (
              <>
                <div>{clientName}</div>
                {address ? <Aside>{describeAddress(address)}</Aside> : <Badge color="red">{t.noAddress}</Badge>}
              </>
            ),
          },
          {
            title: t.product,
            cell: ({ qty, product, injector }) => (
              <>
                {qty} × {describeProduct(product)}
                {injector && <Aside>{`${qty} × ${injector.model}`}</Aside>}
              </>
            ),
          },
          {
            title: t.delivery,
            cell: ({ deliveryDate, forSurgery, origin }) => (
              <>
                {formatDay(deliveryDate)}
                <Aside>{forSurgery ? t.forSurgery : t.origin[origin]}</Aside>
              </>
            ),
          },
          { title: t.status, cell: (order) => <OrderStatus order={order} /> },
        ]}
        actions={(order) => <OrderActions order={order} onShip={() => setShipping(order)} />}
      />
      {shipping && <ShipDialog order={shipping} onClose={() => setShipping(undefined)} />}
    </Page>
  );
}
