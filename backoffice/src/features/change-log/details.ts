import type { LoggedChange, LoggedField } from '@iol/contract';
import {
  formatDay,
  formatPower,
  importHeadings,
  importKindWords,
  invoiceWords,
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

const strings = translations({
  es: {
    yes: 'Sí',
    no: 'No',
    sector: { public: 'Público', private: 'Privado' },
    settlement: { billed: 'Facturar', written_off: 'Dar de baja' },
  },
  pt: {
    yes: 'Sim',
    no: 'Não',
    sector: { public: 'Público', private: 'Privado' },
    settlement: { billed: 'Faturar', written_off: 'Abater' },
  },
});

const codesIn = (language: Language): Partial<Record<LoggedField, Record<string, string>>> => ({
  modules: words[language].module,
  role: words[language].role,
  country: words[language].country,
  kind: { ...words[language].productKind, ...words[language].addressKind, ...importKindWords[language] },
  sector: strings[language].sector,
  settlement: strings[language].settlement,
  outcome: returnWords[language].status,
  status: invoiceWords[language].status,
});

export function describeValue(field: LoggedField, value: Detail['value'], language: Language): string {
  if (typeof value === 'boolean') return strings[language][value ? 'yes' : 'no'];
  const text = String(value ?? '');
  if (!text) return '';
  if (Array.isArray(value)) return value.map((each) => describeValue(field, each, language)).join(', ');
  if (field === 'dioptre' || field === 'cylinder') return formatPower(text);
  if (field === 'expiry') return formatDay(text);
  return codesIn(language)[field]?.[text] ?? text;
}
