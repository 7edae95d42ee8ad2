import type { LoggedChange, LoggedField } from '@iol/contract';
import {
  formatDay,
  formatPower,
  importChoicesIn,
  importHeadings,
  importKindWords,
  returnWords,
  translations,
  words,
  type Language,
  type Translations,
} from '@iol/domain';

type Detail = LoggedChange['details'][number];

export const fieldLabels: Record<LoggedField, Translations<string>> = {
  ...importHeadings,
  deliveryNotes: importHeadings.deliveryNote,
  isDefault: { es: 'Predeterminada', pt: 'Predefinida' },
  count: { es: 'Unidades', pt: 'Unidades' },
  outcome: { es: 'Decisión', pt: 'Decisão' },
  settlement: { es: 'Decisión', pt: 'Decisão' },
  created: { es: 'Nuevos', pt: 'Novos' },
  updated: { es: 'Actualizados', pt: 'Atualizados' },
  unchanged: { es: 'Sin cambios', pt: 'Sem alterações' },
};

const settlements = translations({
  es: { billed: 'Facturar', written_off: 'Dar de baja' },
  pt: { billed: 'Faturar', written_off: 'Abater' },
});

const codesIn = (language: Language): Partial<Record<LoggedField, Record<string, string>>> => ({
  ...importChoicesIn(language),
  kind: { ...words[language].productKind, ...words[language].addressKind, ...importKindWords[language] },
  isDefault: importChoicesIn(language).autoRestock,
  settlement: settlements[language],
  outcome: returnWords[language].status,
});

export function describeValue(field: LoggedField, value: Detail['value'], language: Language): string {
  const text = String(value ?? '');
  if (!text) return '';
  if (Array.isArray(value)) return value.map((each) => describeValue(field, each, language)).join(', ');
  if (field === 'dioptre' || field === 'cylinder') return formatPower(text);
  if (field === 'expiry') return formatDay(text);
  return codesIn(language)[field]?.[text] ?? text;
}
