import type { Order } from '@iol/contract';
import { describeProduct, firstOfMonth, lastOfMonth, spellDay, type Day, type OrderStatus } from '@iol/domain';
import Truck from 'lucide-react-native/icons/truck';
import { Fragment, type ReactNode } from 'react';
import { useRead, type Read } from '../../api';
import { useLanguage, useStrings, useWords } from '../../i18n';
import { Badge, Card, EmptyState, ListRow, Loaded, MonthSwitch, Text, type Tone } from '../../ui';
import { strings } from './strings';

const tones: Record<OrderStatus, Tone> = {
  submitted: 'brand',
  confirmed: 'brand',
  shipped: 'amber',
  delivered: 'green',
  cancelled: 'neutral',
};

export function useOrdersOfMonth(month: Day): Read<{ items: Order[] }> {
  return useRead('listOrders', { from: firstOfMonth(month), to: lastOfMonth(month) });
}

function OrderRow({ order }: { order: Order }): ReactNode {
  const t = useStrings(strings);
  const facts = [
    t.order(order.number),
    t.units(order.qty),
    order.origin === 'restock' && t.restock,
    !order.address && t.waitsForAddress,
  ];
  const status = <Badge tone={tones[order.status]} label={useWords().orderStatus[order.status]} />;
  return (
    <Card flush>
      <ListRow title={describeProduct(order.product)} subtitle={facts.filter(Boolean).join(' · ')} trailing={status} />
    </Card>
  );
}

interface Props {
  month: Day;
  onMonthChange(month: Day): void;
  orders: Read<{ items: Order[] }>;
}

export function OrdersByDate({ orders, ...month }: Props): ReactNode {
  const t = useStrings(strings);
  const language = useLanguage();
  return (
    <>
      <Card flush>
        <MonthSwitch {...month} />
      </Card>
      <Loaded read={orders}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon={Truck} title={t.noOrders} hint={t.noOrdersHint} />
          ) : (
            items.map((order, index) => (
              <Fragment key={order.id}>
                {order.deliveryDate !== items[index - 1]?.deliveryDate && (
                  <Text variant="label">{spellDay(order.deliveryDate, language)}</Text>
                )}
                <OrderRow order={order} />
              </Fragment>
            ))
          )
        }
      </Loaded>
    </>
  );
}
