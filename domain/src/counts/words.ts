import { formatInstant } from '../dates';
import { translations, type Language } from '../language';
import { nameBoxProduct } from '../shipping';
import { nameUnit } from '../stock/unit-words';
import { words } from '../words';
import { isAdjustable, type CountDifference, type CountDifferenceKind, type ReportedDifference } from './differences';

export const countWords = translations({
  es: {
    count: 'Recuento',
    counts: 'Recuentos',
    report: 'Informe de recuento',
    warehouse: 'Almacén',
    unit: 'Unidad',
    adjustment: 'Ajuste',
    models: 'Modelos',
    allModels: 'Todos los modelos',
    started: 'Inicio',
    closed: 'Cierre',
    counted: 'Unidades contadas',
    progress: (counted: number, expected: number) => `${counted} de ${expected}`,
    noDifferences: 'Sin diferencias',
    unidentified: 'Producto sin identificar',
    adjusted: (comment: string) => `Ajustada: ${comment}`,
    unadjusted: 'Sin ajustar',
    kind: {
      missing: 'No localizadas',
      found: 'Encontradas de nuevo',
      elsewhere: 'De otro almacén',
      unexpected: 'No previstas',
      unknown: 'Sin registro en este centro',
      implanted: 'Constan como implantadas',
      recalled: 'Retiradas del mercado',
      expired: 'Caducadas',
      mislabelled: 'Etiqueta distinta del registro',
    } satisfies Record<CountDifferenceKind, string>,
  },
  pt: {
    count: 'Contagem',
    counts: 'Contagens',
    report: 'Relatório de contagem',
    warehouse: 'Armazém',
    unit: 'Unidade',
    adjustment: 'Acerto',
    models: 'Modelos',
    allModels: 'Todos os modelos',
    started: 'Início',
    closed: 'Fecho',
    counted: 'Unidades contadas',
    progress: (counted, expected) => `${counted} de ${expected}`,
    noDifferences: 'Sem diferenças',
    unidentified: 'Produto por identificar',
    adjusted: (comment) => `Acertada: ${comment}`,
    unadjusted: 'Sem acerto',
    kind: {
      missing: 'Em falta',
      found: 'Reencontradas',
      elsewhere: 'De outro armazém',
      unexpected: 'Não previstas',
      unknown: 'Sem registo nesta instituição',
      implanted: 'Registadas como implantadas',
      recalled: 'Em recolha',
      expired: 'Fora de validade',
      mislabelled: 'Rótulo diferente do registo',
    },
  },
});

export const nameCountedModels = (models: string[], language: Language): string =>
  models.join(', ') || countWords[language].allModels;

interface ClosedCount extends Record<
  'warehouseName' | 'startedAt' | 'startedByName' | 'closedAt' | 'closedByName',
  string
> {
  models: string[];
  counted: number;
  expected: number;
}

export function describeCount(
  count: ClosedCount,
  timeZone: string,
  language: Language,
): { label: string; value: string }[] {
  const t = countWords[language];
  return [
    { label: t.warehouse, value: count.warehouseName },
    { label: t.models, value: nameCountedModels(count.models, language) },
    { label: t.counted, value: t.progress(count.counted, count.expected) },
    { label: t.started, value: `${formatInstant(count.startedAt, timeZone)} · ${count.startedByName}` },
    { label: t.closed, value: `${formatInstant(count.closedAt, timeZone)} · ${count.closedByName}` },
  ];
}

export function nameDifference(difference: CountDifference, language: Language): string {
  const product = difference.gtin ? nameBoxProduct(difference) : countWords[language].unidentified;
  return difference.serial ? product : `${difference.qty} × ${product}`;
}

/** "Serie SN7K2 · Asignada · Almacén central": the record is told only where the kind does not tell it. */
export function detailDifference(difference: CountDifference, language: Language): string {
  const { kind, status, otherWarehouse } = difference;
  const statusWord = status && (kind === 'unexpected' || status === 'reserved') && words[language].unitStatus[status];
  const box = (difference.serial ?? difference.lot) && nameUnit(difference, language);
  return [box, statusWord, otherWarehouse].filter(Boolean).join(' · ');
}

export function describeAdjustment(difference: ReportedDifference, language: Language): string {
  if (difference.comment) return countWords[language].adjusted(difference.comment);
  return isAdjustable(difference) ? countWords[language].unadjusted : '';
}
