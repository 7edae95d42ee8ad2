import {
  listUnitsInText,
  returnWords,
  statusWhenKept,
  translations,
  unitWords,
  words,
  type ReturnDecision,
} from '@iol/domain';
import { mailMembers } from '../../jobs/notify';
import type { Scope } from '../../scope';
import type { ClosedUnit } from '../returns';

const strings = translations({
  es: {
    subject: 'respuesta del proveedor',
    accepted: (units: string, client: string) => `Se ha aceptado la devolución de ${units} de ${client}.`,
    rejected: (units: string, client: string) => `Se ha rechazado la devolución de ${units} de ${client}.`,
    now: (status: string) => `Estado actual: ${status}`,
  },
  pt: {
    subject: 'resposta do fornecedor',
    accepted: (units, client) => `Foi aceite a devolução de ${units} de ${client}.`,
    rejected: (units, client) => `Foi recusada a devolução de ${units} de ${client}.`,
    now: (status) => `Estado atual: ${status}`,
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
    const statusOf = ({ reason }: ClosedUnit): string =>
      t.now(words[language].unitStatus[outcome === 'accepted' ? 'returned' : statusWhenKept(reason)]);
    const paragraphs = [
      t[outcome](unitWords[language].units(units.length), clientName),
      listUnitsInText(units, language, statusOf),
      supplierComment && returnWords[language].supplierComment(supplierComment),
      new URL(`/returns/${id}`, scope.settings.PUBLIC_URL).href,
    ];
    return {
      subject: `${returnWords[language].numbered(number)}: ${t.subject}`,
      text: paragraphs.filter(Boolean).join('\n\n'),
    };
  });
}
