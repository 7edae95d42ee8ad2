import { describeProduct, formatDay, translations, type Day, type OrderStatus, type Product } from '@iol/domain';
import { sql } from 'kysely';
import { productOf } from '../../db/fragments';
import type { Answer, Given } from '../../http/handler';
import { linkAt, mailMembers } from '../../jobs/notify';
import { accept, refuse, type Scope } from '../../scope';
import { lockOrders, owesUnits, settleOrders } from './order-progress';

interface LockedOrder {
  number: number;
  clientId: string;
  status: OrderStatus;
  deliveryDate: Day;
  product: Product;
  owesUnits: boolean;
}

const cancellationMail = translations({
  es: ({ number, product, deliveryDate }: LockedOrder, client: string) => ({
    subject: `Cancelación en el pedido n.º ${number}`,
    text: `El proveedor ha cancelado lo que quedaba por enviar del pedido n.º ${number} de ${client}: ${describeProduct(product)}, para el ${formatDay(deliveryDate)}.\n\nSi era para una cirugía, asígnele otra lente o hable con su especialista.`,
  }),
  pt: ({ number, product, deliveryDate }, client) => ({
    subject: `Cancelamento na encomenda n.º ${number}`,
    text: `O fornecedor cancelou o que faltava enviar da encomenda n.º ${number} de ${client}: ${describeProduct(product)}, para ${formatDay(deliveryDate)}.\n\nSe era para uma cirurgia, atribua-lhe outra lente ou fale com o seu especialista.`,
  }),
});

async function lockOrder(scope: Scope, id: string): Promise<LockedOrder | undefined> {
  await lockOrders(scope, sql`id = ${id}`);
  return scope.db
    .selectFrom('lensOrder')
    .select(['number', 'clientId', 'status', 'deliveryDate'])
    .select([productOf('productId').as('product'), owesUnits.as('owesUnits')])
    .where('id', '=', id)
    .executeTakeFirst();
}

export async function confirmOrder(scope: Scope, { id, deliveryDate }: Given<'confirmOrder'>): Answer<'confirmOrder'> {
  const order = await lockOrder(scope, id);
  if (!order) return refuse('not_found');
  if (order.status === 'cancelled' || (deliveryDate && deliveryDate !== order.deliveryDate))
    return refuse('order_changed');

  if (order.status === 'submitted') {
    await scope.db.updateTable('lensOrder').set({ status: 'confirmed' }).where('id', '=', id).execute();
  }
  return accept({});
}

export async function cancelUnshipped(scope: Scope, { id }: Given<'cancelUnshipped'>): Answer<'cancelUnshipped'> {
  const order = await lockOrder(scope, id);
  if (!order) return refuse('not_found');
  if (!order.owesUnits) return refuse('nothing_to_ship');

  await scope.db.updateTable('lensOrder').set({ restCancelled: true }).where('id', '=', id).execute();
  await settleOrders(scope, [id]);
  await mailMembers(scope, [order.clientId], ['manager'], ({ language, clientName }) => {
    const { subject, text } = cancellationMail[language](order, clientName);
    const link = linkAt(scope, order.clientId, `/surgeries?tab=orders&day=${order.deliveryDate}`);
    return { subject, text: `${text}\n\n${link}` };
  });
  return accept({});
}
