import { describeProduct, translations } from '@iol/domain';
import { anyOf, productOf } from '../../db/fragments';
import { mailMembers, mailSpecialist, type Compose } from '../../jobs/notify';
import type { ClientScope } from '../../scope';

const mails = translations({
  es: (client: string, products: string) => ({
    subject: `Producto descatalogado, sin reposición · ${client}`,
    text: `No se ha pedido la reposición de ${products}, porque ya no está en catálogo. El centro y su especialista pueden acordar un sustituto.`,
  }),
  pt: (client, products) => ({
    subject: `Produto descontinuado, sem reposição · ${client}`,
    text: `Não foi pedida a reposição de ${products}, porque já não está em catálogo. A instituição e o seu especialista podem combinar um substituto.`,
  }),
});

/** Those of the used products that can be restocked, in the same order. Both sides hear of the retired ones. */
export async function stillOffered(scope: ClientScope, productIds: string[]): Promise<string[]> {
  const retired = await scope.db
    .selectFrom('product as used')
    .select(['used.id', productOf('used.id').as('product')])
    .where('used.id', '=', anyOf(productIds))
    .where('retiredAt', 'is not', null)
    .execute();
  if (retired.length === 0) return productIds;

  const names = retired.map(({ product }) => describeProduct(product)).join(' + ');
  const compose: Compose = ({ language, clientName }) => mails[language](clientName, names);
  await mailSpecialist(scope, scope.client.id, compose);
  await mailMembers(scope, [scope.client.id], ['manager'], compose);
  return productIds.filter((id) => !retired.some((product) => product.id === id));
}
