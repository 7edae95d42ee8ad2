import { formatDay } from '../dates';
import { counted, translations, type Language } from '../language';
import { describeProduct } from '../product';
import type { Unit } from './unit';

export const unitWords = translations({
  es: {
    product: 'Producto',
    serial: 'Serie',
    lot: 'Lote',
    expiry: 'Caducidad',
    qty: 'Unidades',
    units: (count: number) => counted(count, 'unidad', 'unidades'),
  },
  pt: {
    product: 'Produto',
    serial: 'Série',
    lot: 'Lote',
    expiry: 'Validade',
    qty: 'Unidades',
    units: (count) => counted(count, 'unidade', 'unidades'),
  },
});

type Box = Pick<Unit, 'product' | 'serial' | 'lot'>;

/** "Serie SN7K2", or "Lote L2301" for a unit with no serial. */
export function nameUnit({ serial, lot }: Omit<Box, 'product'>, language: Language): string {
  return serial ? `${unitWords[language].serial} ${serial}` : `${unitWords[language].lot} ${lot ?? ''}`;
}

/** A list for a mail. Units that read alike share a line. */
export function listUnitsInText<Each extends Box>(
  units: Each[],
  language: Language,
  remarkOn: (unit: Each) => string,
): string {
  const counts = new Map<string, number>();
  for (const unit of units) {
    const line = `${describeProduct(unit.product)} · ${nameUnit(unit, language)} · ${remarkOn(unit)}`;
    counts.set(line, (counts.get(line) ?? 0) + 1);
  }
  return [...counts].map(([line, count]) => `- ${count} × ${line}`).join('\n');
}

export type CorrectableLabel = Pick<Unit, 'lot' | 'expiry'>;

/** "Lote: L1 → L2" for each field that differs. */
export function describeCorrections(was: CorrectableLabel, now: CorrectableLabel, language: Language): string[] {
  const t = unitWords[language];
  return [
    ...(was.lot === now.lot ? [] : [`${t.lot}: ${was.lot ?? '—'} → ${now.lot ?? '—'}`]),
    ...(was.expiry === now.expiry ? [] : [`${t.expiry}: ${formatDay(was.expiry)} → ${formatDay(now.expiry)}`]),
  ];
}
