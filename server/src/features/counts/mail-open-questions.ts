import type { CountHeading } from '@iol/contract';
import {
  byDifferenceKind,
  countWords,
  detailDifference,
  nameDifference,
  needsSupplier,
  translations,
  type CountDifference,
  type Language,
} from '@iol/domain';
import { mailSpecialist } from '../../jobs/notify';
import type { ClientScope } from '../../scope';

const strings = translations({
  es: {
    subject: (client: string) => `Diferencias de recuento por resolver · ${client}`,
    intro: (rep: string, warehouse: string) =>
      `${rep} ha cerrado el recuento de «${warehouse}». Estas cajas están allí y un ajuste no las resuelve:`,
  },
  pt: {
    subject: (client) => `Diferenças de contagem por resolver · ${client}`,
    intro: (rep, warehouse) =>
      `${rep} fechou a contagem de «${warehouse}». Estas caixas estão lá e um acerto não as resolve:`,
  },
});

/** A code with no GTIN could be anything, even a patient's label, so its text stays out of the mail. */
function listLine(difference: CountDifference, language: Language): string {
  const name = `- ${nameDifference(difference, language)}`;
  return difference.gtin ? `${name} · ${detailDifference(difference, language)}` : name;
}

export async function mailOpenQuestions(
  scope: ClientScope,
  { id, warehouseName }: CountHeading,
  differences: CountDifference[],
): Promise<void> {
  const groups = byDifferenceKind(differences.filter(needsSupplier));
  if (groups.length === 0) return;
  await mailSpecialist(scope, scope.client.id, ({ language, clientName }) => ({
    subject: strings[language].subject(clientName),
    text: [
      strings[language].intro(scope.actor.name, warehouseName),
      ...groups.map(({ kind, lines }) =>
        [countWords[language].kind[kind], ...lines.map((line) => listLine(line, language))].join('\n'),
      ),
      `${scope.settings.PUBLIC_URL}/admin/counts/${id}`,
    ].join('\n\n'),
  }));
}
