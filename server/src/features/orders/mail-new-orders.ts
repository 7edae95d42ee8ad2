import type { Order } from '@iol/contract';
import { describeProduct, formatDay, translations } from '@iol/domain';
import { productOf } from '../../db/fragments';
import { mailSpecialist } from '../../jobs/notify';
import type { ClientScope } from '../../scope';

const strings = translations({
  es: {
    subject: (client: string, number: number) => `Nuevo pedido n.º ${number} · ${client}`,
    subjectOfMany: (client: string, count: number) => `${count} pedidos nuevos · ${client}`,
    asks: (client: string) => `${client} ha pedido:`,
    due: (day: string) => `Entrega solicitada: ${day}`,
    noAddress: 'El pedido espera a que el centro añada una dirección de entrega.',
  },
  pt: {
    subject: (client, number) => `Nova encomenda n.º ${number} · ${client}`,
    subjectOfMany: (client, count) => `${count} novas encomendas · ${client}`,
    asks: (client) => `${client} encomendou:`,
    due: (day) => `Entrega pretendida: ${day}`,
    noAddress: 'A encomenda aguarda que a instituição adicione uma morada de entrega.',
  },
});

type News = Pick<Order, 'number' | 'product' | 'injector' | 'qty' | 'deliveryDate' | 'address'>;

export const newsColumns = [
  'number',
  'qty',
  'deliveryDate',
  'address',
  productOf('productId').as('product'),
  productOf('injectorProductId').as('injector'),
] as const;

/** One mail for orders that share their delivery. */
export async function mailNewOrders(scope: ClientScope, orders: News[]): Promise<void> {
  const [order, another] = orders;
  if (!order) return;
  const goods = orders.flatMap(({ product, injector, qty }) =>
    [product, injector].flatMap((each) => (each ? `${qty} × ${describeProduct(each)}` : [])),
  );
  await mailSpecialist(scope, scope.client.id, ({ language, clientName }) => {
    const t = strings[language];
    const delivery = order.address ? t.due(formatDay(order.deliveryDate)) : t.noAddress;
    const text = [
      [t.asks(clientName), ...goods].join('\n- '),
      delivery,
      `${scope.settings.PUBLIC_URL}/admin/orders`,
    ].join('\n\n');
    return {
      subject: another ? t.subjectOfMany(clientName, orders.length) : t.subject(clientName, order.number),
      text,
    };
  });
}
