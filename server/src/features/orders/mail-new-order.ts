import type { Order } from '@iol/contract';
import { describeProduct, formatDay, translations } from '@iol/domain';
import { mailSpecialist } from '../../jobs/notify';
import type { ClientScope } from '../../scope';

const strings = translations({
  es: {
    subject: (client: string, number: number) => `${client}: nuevo pedido n.º ${number}`,
    due: (day: string) => `Entrega solicitada: ${day}`,
    noAddress: 'El pedido espera a que el centro añada una dirección de entrega.',
  },
  pt: {
    subject: (client, number) => `${client}: nova encomenda n.º ${number}`,
    due: (day) => `Entrega pedida: ${day}`,
    noAddress: 'A encomenda aguarda que a instituição adicione uma morada de entrega.',
  },
});

type News = Pick<Order, 'number' | 'product' | 'injector' | 'qty' | 'deliveryDate' | 'address'>;

export function mailNewOrder(scope: ClientScope, order: News): Promise<void> {
  const goods = [order.product, order.injector].flatMap((each) =>
    each ? `${order.qty} × ${describeProduct(each)}` : [],
  );
  return mailSpecialist(scope, scope.client.id, ({ language, clientName }) => {
    const t = strings[language];
    const delivery = order.address ? t.due(formatDay(order.deliveryDate)) : t.noAddress;
    const text = [goods.join('\n'), delivery, `${scope.settings.PUBLIC_URL}/admin/orders`].join('\n\n');
    return { subject: t.subject(clientName, order.number), text };
  });
}
