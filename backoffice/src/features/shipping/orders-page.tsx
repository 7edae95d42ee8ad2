import type { SupplierOrder } from '@iol/contract';
import { describeAddress, describeProduct, formatDay, unitWords } from '@iol/domain';
import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';
import { usePages } from '../../api';
import { useCommonStrings, useStrings, useWords } from '../../i18n';
import {
  ActionButton,
  Aside,
  ClientSelect,
  DataTable,
  DialogButton,
  Page,
  SearchInput,
  useFilters,
  useView,
} from '../../ui';
import { orderStrings } from './order-strings';
import { ShipDialog } from './ship-dialog';
import { DeliverButton } from './shipment-actions';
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

function OrderActions({ order }: { order: SupplierOrder }): ReactNode {
  const t = useStrings(orderStrings);
  const { ship } = useStrings(strings);
  const { id, number, status, deliveryDate, clientName, forSurgery } = order;
  return (
    <>
      {status === 'submitted' && <ActionButton label={t.confirm} route="confirmOrder" input={{ id, deliveryDate }} />}
      <DeliverButton route="deliverOrder" of={order} />
      {unitsOwed(order) > 0 && (
        <>
          <DialogButton variant="filled" disabled={!order.address} label={ship}>
            {(close) => <ShipDialog order={order} onClose={close} />}
          </DialogButton>
          <ActionButton
            danger
            label={status === 'shipped' ? t.cancelRest : t.cancel}
            title={status === 'shipped' ? t.cancelRest : t.cancelOrder}
            route="cancelUnshipped"
            input={{ id }}
            consequence={`${t.cancelConsequence(number, clientName)} ${forSurgery ? t.surgeryWarning : ''}`}
          />
        </>
      )}
    </>
  );
}

export function OrdersPage(): ReactNode {
  const [t, common, { orderOrigin }] = [useStrings(orderStrings), useCommonStrings(), useWords()];
  const [view, viewSwitch] = useView(t.views);
  const { filter, field } = useFilters('listSupplierOrders');
  const filters = (
    <>
      {viewSwitch}
      <SearchInput label={t.search} {...field('search')} />
      <ClientSelect {...field('clientId')} />
    </>
  );
  return (
    <Page title={t.title} description={t.description} filters={filters}>
      <DataTable
        read={usePages('listSupplierOrders', { ...filter, view })}
        empty={t.empty}
        columns={[
          { title: t.number, cell: ({ number }) => number },
          {
            title: common.client,
            cell: ({ clientName, address }) => (
              <>
                <div>{clientName}</div>
                {address ? <Aside>{describeAddress(address)}</Aside> : <Badge color="red">{t.noAddress}</Badge>}
              </>
            ),
          },
          {
            title: useStrings(unitWords).product,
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
                <Aside>{forSurgery ? t.forSurgery : orderOrigin[origin]}</Aside>
              </>
            ),
          },
          { title: common.status, cell: (order) => <OrderStatus order={order} /> },
        ]}
        actions={(order) => <OrderActions order={order} />}
      />
    </Page>
  );
}
