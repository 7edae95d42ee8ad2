import { formatDay, plusDays, type Day } from './dates';
import { counted, translations, type Language } from './language';
import { describeProduct, type Optics } from './product';
import { shelfStatuses, unitStatuses, type UnitStatus } from './stock/unit';

/** How many of a recall's units are in each status. */
export type RecallTally = Partial<Record<UnitStatus, number>>;

export const recallStages = ['onShelf', 'inTransit', 'used', 'missing', 'toCollect', 'returned'] as const;
export type RecallStage = (typeof recallStages)[number];

const statusesAt: Record<RecallStage, readonly UnitStatus[]> = {
  onShelf: shelfStatuses,
  inTransit: ['in_transit'],
  used: ['implanted', 'explanted'],
  missing: ['missing'],
  toCollect: ['pending_return', 'damaged', 'wasted'],
  returned: ['returned'],
};

export const countRecalled = (tally: RecallTally, stage?: RecallStage): number =>
  (stage ? statusesAt[stage] : unitStatuses).reduce((sum, status) => sum + (tally[status] ?? 0), 0);

export const isAffected = (tally: RecallTally): boolean => countRecalled(tally) > countRecalled(tally, 'returned');

export const hasUnitsToPull = (tally: RecallTally): boolean =>
  countRecalled(tally, 'onShelf') + countRecalled(tally, 'inTransit') > 0;

const BANNER_DAYS = 30;

/** A recall may stay open for good, and a banner that never leaves stops being read. */
export const needsBanner = ({ tally, changedAt }: { tally: RecallTally; changedAt: string }, today: Day): boolean =>
  hasUnitsToPull(tally) || changedAt >= plusDays(today, -BANNER_DAYS);

/** A pasted column, row or list of lots or serials. An imported lot may hold a space. */
export const splitCodes = (pasted: string): string[] => [
  ...new Set(pasted.split(/[\n\t,;]/).flatMap((code) => code.trim() || [])),
];

export const recallWords = translations({
  es: {
    title: 'Retiradas del mercado',
    named: (reference: string) => `Retirada del mercado ${reference}`,
    instruction: 'Instrucciones del proveedor',
    lots: 'Lotes',
    serials: (count: number) => counted(count, 'número de serie', 'números de serie'),
    expiryFrom: 'Caducidad desde',
    expiryTo: 'Caducidad hasta',
    lotUnknown: 'Lote desconocido',
    reported: 'Implante notificado, sin unidad identificada',
    stage: {
      onShelf: 'En el almacén',
      inTransit: 'En camino',
      used: 'Usadas en cirugía',
      missing: 'No localizadas',
      toCollect: 'Por recoger',
      returned: 'Devueltas',
    },
  },
  pt: {
    title: 'Recolhas',
    named: (reference) => `Recolha ${reference}`,
    instruction: 'Instruções do fornecedor',
    lots: 'Lotes',
    serials: (count) => counted(count, 'número de série', 'números de série'),
    expiryFrom: 'Validade desde',
    expiryTo: 'Validade até',
    lotUnknown: 'Lote desconhecido',
    reported: 'Implante notificado, sem unidade identificada',
    stage: {
      onShelf: 'No armazém',
      inTransit: 'A caminho',
      used: 'Usadas em cirurgia',
      missing: 'Em falta',
      toCollect: 'Por levantar',
      returned: 'Devolvidas',
    },
  },
});

/** "En el almacén: 3" for each stage that has units. */
export const describeTally = (tally: RecallTally, language: Language): string[] =>
  recallStages
    .filter((stage) => countRecalled(tally, stage) > 0)
    .map((stage) => `${recallWords[language].stage[stage]}: ${countRecalled(tally, stage)}`);

interface RecallCriteria {
  products: Optics[];
  lots: string[];
  serialCount: number;
  expiryFrom: Day | null;
  expiryTo: Day | null;
}

const NAMES_SHOWN = 8;
const firstOf = (names: string[]): string =>
  names.slice(0, NAMES_SHOWN).join(', ') + (names.length > NAMES_SHOWN ? ` (+${names.length - NAMES_SHOWN})` : '');

export function describeRecall(recall: RecallCriteria, language: Language): string {
  const t = recallWords[language];
  const parts = [
    firstOf(recall.products.map(describeProduct)),
    recall.lots.length > 0 && `${t.lots}: ${firstOf(recall.lots).toUpperCase()}`,
    recall.serialCount > 0 && t.serials(recall.serialCount),
    recall.expiryFrom && `${t.expiryFrom} ${formatDay(recall.expiryFrom)}`,
    recall.expiryTo && `${t.expiryTo} ${formatDay(recall.expiryTo)}`,
  ];
  return parts.filter(Boolean).join(' · ');
}
