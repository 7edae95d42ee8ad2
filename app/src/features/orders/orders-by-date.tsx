import type { ListedOrder } from '@iol/contract';
import { firstOfMonth, lastOfMonth, spellDay, type Day } from '@iol/domain';
import Truck from 'lucide-react-native/icons/truck';
import { useState, type ReactNode } from 'react';
import { usePages, type PagedRead } from '../../api';
import { useLanguage, useStrings } from '../../i18n';
import { Card, EmptyState, Loaded, LongList, MonthSwitch, Stack, Subheading } from '../../ui';
import { CancelOrderDialog } from './cancel-order-dialog';
import { OrderCard } from './order-card';
import { strings } from './strings';

type Orders = PagedRead<{ items: ListedOrder[] }>;

export function useOrdersOfMonth(month: Day): Orders {
  return usePages('listOrders', { from: firstOfMonth(month), to: lastOfMonth(month) });
}

interface Props {
  month: Day;
  onMonthChange(month: Day): void;
  orders: Orders;
}

export function OrdersByDate({ orders, ...month }: Props): ReactNode {
  const t = useStrings(strings);
  const language = useLanguage();
  const [cancelling, setCancelling] = useState<ListedOrder>();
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
            <LongList key={month.month} items={items} rowHeight={190} read={orders}>
              {(order, index) => (
                <Stack gap="s">
                  {order.deliveryDate !== items[index - 1]?.deliveryDate && (
                    <Subheading>{spellDay(order.deliveryDate, language)}</Subheading>
                  )}
                  <OrderCard order={order} onCancel={() => setCancelling(order)} />
                </Stack>
              )}
            </LongList>
          )
        }
      </Loaded>
      {cancelling && <CancelOrderDialog order={cancelling} onClose={() => setCancelling(undefined)} />}
    </>
  );
}
