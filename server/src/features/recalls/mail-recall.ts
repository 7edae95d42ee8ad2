import type { ReachedClient } from '@iol/contract';
import { describeRecall, describeTally, isAffected, recallWords, roles, translations } from '@iol/domain';
import { linkAt, mailMembers } from '../../jobs/notify';
import type { Scope } from '../../scope';
import { selectRecalls } from './read-recalls';

const strings = translations({
  es: {
    urgent: 'Aviso de seguridad',
    reach: 'Producto retirado',
    affects: (client: string) => `Esta retirada afecta a ${client}. Sus unidades afectadas, a día de hoy:`,
    act: 'No las use: apártelas y devuélvalas. En la aplicación verá cuáles son y en qué cirugías se usó alguna:',
    subject: { lifted: 'levantada', narrowed: 'ya no le afecta' },
    lifted: (client: string) => `El proveedor ha levantado esta retirada, que afectaba a ${client}.`,
    narrowed: (client: string) => `El proveedor ha modificado esta retirada, que ya no afecta a ${client}.`,
    usable: 'Sus unidades ya no están bloqueadas por esta retirada. Las devoluciones solicitadas siguen su curso.',
  },
  pt: {
    urgent: 'Aviso de segurança',
    reach: 'Produto em recolha',
    affects: (client) => `Esta recolha afeta ${client}. As suas unidades afetadas, à data de hoje:`,
    act: 'Não as use: separe-as e devolva-as. Na aplicação, pode ver quais são e em que cirurgias foi usada alguma:',
    subject: { lifted: 'levantada', narrowed: 'já não se aplica' },
    lifted: (client) => `O fornecedor levantou esta recolha, que afetava ${client}.`,
    narrowed: (client) => `O fornecedor alterou esta recolha, que já não afeta ${client}.`,
    usable: 'As suas unidades já não estão bloqueadas por esta recolha. As devoluções pedidas mantêm-se.',
  },
});

export async function mailAffected(scope: Scope, id: string, clients: ReachedClient[]): Promise<void> {
  const recall = await selectRecalls(scope).where('id', '=', id).executeTakeFirstOrThrow();
  const tallies = new Map(clients.filter(({ tally }) => isAffected(tally)).map((client) => [client.id, client.tally]));
  await mailMembers(scope, [...tallies.keys()], [...roles], ({ language, clientId, clientName }) => {
    const [t, words] = [strings[language], recallWords[language]];
    const counts = describeTally(tallies.get(clientId) ?? {}, language);
    const paragraphs = [
      `${t.reach}: ${describeRecall(recall, language)}`,
      [t.affects(clientName), ...counts].join('\n- '),
      recall.instruction && `${words.instruction}:\n${recall.instruction}`,
      `${t.act}\n${linkAt(scope, clientId, `/recalls/${id}`)}`,
    ];
    return { subject: `${t.urgent}: ${words.named(recall.reference)}`, text: paragraphs.filter(Boolean).join('\n\n') };
  });
}

export async function mailCleared(
  scope: Scope,
  id: string,
  clientIds: string[],
  why: 'lifted' | 'narrowed',
): Promise<void> {
  const { reference } = await selectRecalls(scope).where('id', '=', id).executeTakeFirstOrThrow();
  await mailMembers(scope, clientIds, [...roles], ({ language, clientName }) => ({
    subject: `${recallWords[language].named(reference)}: ${strings[language].subject[why]}`,
    text: `${strings[language][why](clientName)}\n\n${strings[language].usable}`,
  }));
}
