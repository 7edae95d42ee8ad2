import { listUnitsInText, translations, words } from '@iol/domain';
import { anyOf, productOf } from '../../db/fragments';
import { linkAt, mailMembers } from '../../jobs/notify';
import type { Scope } from '../../scope';

const strings = translations({
  es: {
    subject: 'Unidades del depósito que se van a facturar',
    billed: (client: string) => `Se ha emitido a ${client} un albarán de consumo por cada unidad de esta lista:`,
    ifFound: 'Si una unidad aparece, avise a su delegado/a comercial: al volver al depósito se anula su albarán.',
  },
  pt: {
    subject: 'Unidades em consignação que vão ser faturadas',
    billed: (client) => `Foi emitido em nome de ${client} um registo de consumo por cada unidade desta lista:`,
    ifFound: 'Se uma unidade aparecer, avise o/a delegado/a comercial: ao voltar ao stock, o registo é anulado.',
  },
});

/** Nobody at the clinic confirmed these notes, so its managers hear of them before the invoice comes. */
export async function mailBilledLosses(scope: Scope, lossIds: string[]): Promise<void> {
  const losses = await scope.db
    .selectFrom('loss')
    .innerJoin('deliveryNote as note', 'note.id', 'loss.deliveryNoteId')
    .innerJoin('stockItem as unit', 'unit.id', 'loss.stockItemId')
    .select(['loss.clientId', 'loss.kind', 'note.number', 'serial', 'lot', productOf('unit.productId').as('product')])
    .where('loss.id', '=', anyOf(lossIds))
    .orderBy('loss.eventId')
    .execute();

  const clientIds = losses.map(({ clientId }) => clientId);
  await mailMembers(scope, clientIds, ['manager'], ({ language, clientId, clientName }) => {
    const t = strings[language];
    const own = losses.filter((loss) => loss.clientId === clientId);
    const list = listUnitsInText(
      own,
      language,
      ({ kind, number }) => `${words[language].unitStatus[kind]} · ${number}`,
    );
    const link = linkAt(scope, clientId, '/delivery-notes');
    return { subject: t.subject, text: [t.billed(clientName), list, t.ifFound, link].join('\n\n') };
  });
}
