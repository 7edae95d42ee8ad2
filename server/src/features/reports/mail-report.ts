import { describeKnownLens, translations, words, type FailedCheck } from '@iol/domain';
import { mailSpecialist } from '../../jobs/notify';
import type { ClientScope } from '../../scope';
import { deviceColumns } from '../implants';

const strings = translations({
  es: {
    subject: (client: string) => `Implante notificado · ${client}`,
    intro:
      'El centro ha notificado un implante que no superó las comprobaciones. No tendrá albarán hasta que se resuelva.',
  },
  pt: {
    subject: (client) => `Implante comunicado · ${client}`,
    intro:
      'A instituição comunicou um implante que não passou nas verificações. Não terá registo de consumo até ser resolvido.',
  },
});

export async function mailReport(scope: ClientScope, id: string, { reason, about }: FailedCheck): Promise<void> {
  const { lens } = await scope.db
    .selectFrom('implant')
    .select(deviceColumns)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  await mailSpecialist(scope, scope.client.id, ({ language, clientName }) => {
    const t = strings[language];
    const { title, label } = describeKnownLens(lens, language);
    const failure = `${words[language].productKind[about]}: ${words[language].reason[reason]}`;
    const parts = [t.intro, `${title}\n${label}`.trim(), failure, `${scope.settings.PUBLIC_URL}/admin/reports`];
    return { subject: t.subject(clientName), text: parts.join('\n\n') };
  });
}
