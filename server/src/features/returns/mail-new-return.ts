import { listUnitsInText, returnWords, translations, unitWords } from '@iol/domain';
import { mailSpecialist } from '../../jobs/notify';
import type { ClientScope } from '../../scope';
import type { UnitToReturn } from './insert-return';

const strings = translations({
  es: { asks: (client: string, units: string) => `${client} pide devolver ${units}:` },
  pt: { asks: (client, units) => `${client} pede para devolver ${units}:` },
});

/** It gives reason codes only: the typed text may name a patient. */
export async function mailNewReturn(scope: ClientScope, id: string, units: UnitToReturn[]): Promise<void> {
  const request = scope.db.selectFrom('returnRequest').select('number').where('id', '=', id);
  const { number } = await request.executeTakeFirstOrThrow();
  await mailSpecialist(scope, scope.client.id, ({ language, clientName }) => ({
    subject: `${returnWords[language].numbered(number)} · ${clientName}`,
    text: [
      strings[language].asks(clientName, unitWords[language].units(units.length)),
      listUnitsInText(units, language, ({ reason }) => returnWords[language].reason[reason]),
      `${scope.settings.PUBLIC_URL}/admin/returns/${id}`,
    ].join('\n\n'),
  }));
}
