import { invoiceWords } from '../invoices/words';
import { translations, type Language } from '../language';
import { words } from '../words';

export type ChoiceColumn =
  'sector' | 'country' | 'modules' | 'autoRestock' | 'role' | 'kind' | 'preloaded' | 'type' | 'status';

const answers = translations({ es: { true: 'Sí', false: 'No' }, pt: { true: 'Sim', false: 'Não' } });

/** The word for each value that a column allows. */
export function importChoicesIn(language: Language): Record<ChoiceColumn, Record<string, string>> {
  const { sector, country, module, role, productKind } = words[language];
  const { type, status } = invoiceWords[language];
  const answer = answers[language];
  return {
    sector,
    country,
    modules: module,
    autoRestock: answer,
    role,
    kind: productKind,
    preloaded: answer,
    type,
    status,
  };
}

/** What else people write for a value. */
export const otherWordsFor: Record<string, string[]> = {
  true: ['yes', 'verdadero', 'verdadeiro', '1', 's', 'y', 'x'],
  false: ['falso', '0', 'n'],
  public: ['pública'],
  private: ['privada'],
  ES: ['ESP', 'Spain'],
  PT: ['PRT'],
  implants: ['implantes'],
  surgeon: ['cirujano', 'cirujana', 'cirurgião', 'cirurgiã'],
  nurse: ['enfermero', 'enfermera', 'enfermeiro', 'enfermeira'],
  manager: ['gestor', 'gestora'],
  rep: ['delegado', 'delegada', 'delegado comercial', 'delegada comercial', 'comercial'],
  lens: ['LIO', 'lente intraocular'],
  credit: ['abono', 'rectificativa', 'factura rectificativa', 'crédito', 'credit note'],
  open: ['pendente', 'abierta', 'em aberto'],
  paid: ['pagado', 'pago', 'cobrada'],
  overdue: ['vencido'],
};
