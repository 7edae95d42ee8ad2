import type { ExpiryCounts } from '@iol/contract';
import { expiryWindows, expiryWindowWords, permissions, translations, unitWords, type Language } from '@iol/domain';
import { clientToday, grants } from '../../db/fragments';
import { asSupplier } from '../../jobs/as-supplier';
import { languageOfCountry, linkAt } from '../../jobs/notify';
import { queueMails } from '../../jobs/queue';
import type { ScheduledJob } from '../../jobs/run-jobs';
import type { Mail } from '../../ports';
import type { Scope } from '../../scope';
import { expiryCountsOf } from './read-expiring';

const strings = translations({
  es: {
    subject: 'Resumen semanal de caducidades',
    seeUnits: 'Vea las unidades en Inventario, en la pestaña Caducidad.',
    turnOff: 'Puede desactivar este correo en Ajustes.',
  },
  pt: {
    subject: 'Resumo semanal de prazos de validade',
    seeUnits: 'Veja as unidades em Inventário, no separador Validade.',
    turnOff: 'Pode desativar este e-mail nas Definições.',
  },
});

function describeClient({ name, counts }: { name: string; counts: ExpiryCounts }, language: Language): string {
  const lines = expiryWindows
    .filter((window) => counts[window].units > 0)
    .map((window) => `- ${expiryWindowWords[language][window]}: ${unitWords[language].units(counts[window].units)}`);
  return [name, ...lines].join('\n');
}

async function composeMails({ db, now, settings }: Scope): Promise<Mail[]> {
  const clients = await db
    .selectFrom('client')
    .select((eb) => ['id', 'name', 'country', expiryCountsOf(eb.ref('client.id'), clientToday(now)).as('counts')])
    .orderBy('name')
    .execute();
  const readers = await db
    .selectFrom('appUser')
    .innerJoin('membership', 'membership.userId', 'appUser.id')
    .innerJoin('client', 'client.id', 'membership.clientId')
    .select((eb) => ['email', 'locale', eb.fn.agg<string[]>('json_agg', ['client.id']).as('clientIds')])
    .where(grants(permissions.expiryMail))
    .where('expiryMail', '=', true)
    .where('disabledAt', 'is', null)
    .groupBy('appUser.id')
    .execute();

  const withNews = clients.filter(({ counts }) => expiryWindows.some((window) => counts[window].units > 0));
  return readers.flatMap(({ email, locale, clientIds }) => {
    const theirs = withNews.filter(({ id }) => clientIds.includes(id));
    if (!theirs[0]) return [];
    const language = locale ?? languageOfCountry[theirs[0].country];
    const { subject, seeUnits, turnOff } = strings[language];
    const linkOf = (clientId: string): string => linkAt({ settings }, clientId, '/inventory?view=expiry');
    const parts = [
      ...theirs.map((client) => `${describeClient(client, language)}\n${linkOf(client.id)}`),
      seeUnits,
      turnOff,
    ];
    return { to: email, subject, text: parts.join('\n\n') };
  });
}

/** Early on Monday, one mail for each reader whose clients have something to tell. */
export const mailExpiring: ScheduledJob = {
  cron: '0 6 * * 1',
  run: (runtime) => asSupplier(runtime, async (scope) => queueMails(scope, await composeMails(scope))),
};
