import type { Language } from '@iol/domain';
import type { Finding } from './audit-ledger';
import type { Fault } from './checks';

/** The command line speaks English. */
type Reader = Language | 'en';

const faultWords: Record<Fault, Record<Reader, string>> = {
  unit_differs_from_events: {
    en: 'Units whose status or place differs from their last event',
    es: 'Unidades cuyo estado o almacén no coincide con su último movimiento',
    pt: 'Unidades cujo estado ou armazém não coincide com o último movimento',
  },
  events_do_not_chain: {
    en: 'Units with an event that does not start where the one before ended',
    es: 'Unidades con un movimiento que no parte de donde acabó el anterior',
    pt: 'Unidades com um movimento que não parte de onde terminou o anterior',
  },
  unit_differs_from_implant: {
    en: 'Units whose status differs from the implant register',
    es: 'Unidades cuyo estado no coincide con el registro de implantes',
    pt: 'Unidades cujo estado não coincide com o registo de implantes',
  },
  unit_differs_from_return: {
    en: 'Units whose status differs from the open returns',
    es: 'Unidades cuyo estado no coincide con las devoluciones pendientes',
    pt: 'Unidades cujo estado não coincide com as devoluções pendentes',
  },
  unit_differs_from_shipment: {
    en: 'Units whose status differs from the shipments in transit',
    es: 'Unidades cuyo estado no coincide con los envíos en camino',
    pt: 'Unidades cujo estado não coincide com os envios a caminho',
  },
  unit_held_for_closed_surgery: {
    en: 'Units reserved for a surgery that is not open at their client',
    es: 'Unidades asignadas a una cirugía que no está abierta en su centro',
    pt: 'Unidades atribuídas a uma cirurgia que não está em aberto no seu centro',
  },
  implant_differs_from_note: {
    en: 'Implants that lack their delivery note, or should have none',
    es: 'Implantes a los que les falta o les sobra el albarán de consumo',
    pt: 'Implantes com o registo de consumo em falta ou a mais',
  },
  unit_differs_from_note: {
    en: 'Units missing from their delivery note, or wrongly on one',
    es: 'Unidades que faltan o sobran en un albarán de consumo',
    pt: 'Unidades em falta ou a mais num registo de consumo',
  },
  note_numbers_break: {
    en: "Breaks in the delivery notes' numbers",
    es: 'Saltos en la numeración de los albaranes de consumo',
    pt: 'Falhas na numeração dos registos de consumo',
  },
};

export function describeFindings(findings: Finding[], reader: Reader): string {
  const describe = ({ fault, count, records }: Finding): string[] => [
    `${faultWords[fault][reader]}: ${count}`,
    ...records.map(({ id, name }) => `- ${name} (${id})`),
    ...(count > records.length ? ['- …'] : []),
  ];
  return findings.map((finding) => describe(finding).join('\n')).join('\n\n');
}
