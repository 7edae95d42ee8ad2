import {
  counted,
  listUnitsInText,
  returnWords,
  statusWhenKept,
  translations,
  unitWords,
  type ReturnDecision,
} from '@iol/domain';
import { linkAt, mailMembers } from '../../jobs/notify';
import type { Scope } from '../../scope';
import type { ClosedUnit } from '../returns';

const strings = translations({
  es: {
    subject: {
      accepted: (count: number) => counted(count, 'unidad aceptada', 'unidades aceptadas'),
      rejected: (count: number) => counted(count, 'unidad rechazada', 'unidades rechazadas'),
    },
    accepted: (units: string, client: string) => `Se ha aceptado la devolución de ${units} de ${client}.`,
    rejected: (units: string, client: string) => `Se ha rechazado la devolución de ${units} de ${client}.`,
  },
  pt: {
    subject: {
      accepted: (count) => counted(count, 'unidade aceite', 'unidades aceites'),
      rejected: (count) => counted(count, 'unidade recusada', 'unidades recusadas'),
    },
    accepted: (units, client) => `Foi aceite a devolução de ${units} de ${client}.`,
    rejected: (units, client) => `Foi recusada a devolução de ${units} de ${client}.`,
  },
});

interface Decision {
  id: string;
  number: number;
  clientId: string;
  outcome: ReturnDecision;
  supplierComment?: string;
  units: ClosedUnit[];
}

export function mailDecision(scope: Scope, decision: Decision): Promise<void> {
  const { id, number, clientId, outcome, supplierComment, units } = decision;
  return mailMembers(scope, [clientId], ['manager'], ({ language, clientName }) => {
    const t = strings[language];
    const words = returnWords[language];
    const remarkOn = ({ reason }: ClosedUnit): string =>
      outcome === 'accepted' ? words.reason[reason] : words.kept[statusWhenKept(reason)];
    const paragraphs = [
      t[outcome](unitWords[language].units(units.length), clientName),
      listUnitsInText(units, language, remarkOn),
      supplierComment && words.supplierComment(supplierComment),
      linkAt(scope, clientId, `/returns/${id}`),
    ];
    return {
      subject: `${words.numbered(number)}: ${t.subject[outcome](units.length)}`,
      text: paragraphs.filter(Boolean).join('\n\n'),
    };
  });
}
