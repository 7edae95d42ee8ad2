import { translations, type Translations } from '../language';
import type { BillingRefusal, InvoiceFault } from './bill-notes';

export const invoiceWords = translations({
  es: {
    type: { invoice: 'Factura', credit: 'Factura rectificativa (abono)' },
    status: { open: 'Pendiente', paid: 'Pagada', overdue: 'Vencida' },
    replaced: 'Sustituida',
    relation: {
      replaces: 'Sustituye a',
      corrects: 'Rectifica a',
      replaced_by: 'Sustituida por',
      corrected_by: 'Rectificada por',
    },
    issuedAt: 'Fecha de emisión',
    dueAt: 'Vencimiento',
    lines: 'Líneas',
    tax: 'Impuesto',
    netTotal: 'Base imponible',
    taxOn: (tax: string, base: string) => `${tax} sobre ${base}`,
    taxIncluded: 'Impuestos incluidos',
    total: 'Total',
    payable: 'Importe a pagar',
    deliveryNote: (number: string, isVoid: boolean) => `Albarán ${number}${isVoid ? ' (anulado)' : ''}`,
  },
  pt: {
    type: { invoice: 'Fatura', credit: 'Nota de crédito' },
    status: { open: 'Por pagar', paid: 'Paga', overdue: 'Vencida' },
    replaced: 'Substituída',
    relation: {
      replaces: 'Substitui',
      corrects: 'Retifica',
      replaced_by: 'Substituída por',
      corrected_by: 'Retificada por',
    },
    issuedAt: 'Data de emissão',
    dueAt: 'Vencimento',
    lines: 'Linhas',
    tax: 'IVA',
    netTotal: 'Base tributável',
    taxOn: (tax, base) => `${tax} sobre ${base}`,
    taxIncluded: 'IVA incluído',
    total: 'Total',
    payable: 'Valor a pagar',
    deliveryNote: (number, isVoid) => `Registo ${number}${isVoid ? ' (anulado)' : ''}`,
  },
});

type Wording = (about: Pick<BillingRefusal, 'note' | 'billedOn'>) => string;

export const invoiceFaultWords: Record<InvoiceFault, Translations<Wording>> = {
  unknown_client: { es: () => 'El cliente no existe', pt: () => 'O cliente não existe' },
  repeated_number: { es: () => 'El número de factura está repetido', pt: () => 'O número da fatura está repetido' },
  number_taken: {
    es: () => 'Este número ya pertenece a un documento de otro tipo del mismo año',
    pt: () => 'Este número já pertence a um documento de outro tipo do mesmo ano',
  },
  replaces_itself: {
    es: () => 'Una factura no puede sustituirse a sí misma ni a la que la sustituye',
    pt: () => 'Uma fatura não pode substituir-se a si própria nem à que a substitui',
  },
  unknown_note: {
    es: ({ note }) => `Este cliente no tiene el albarán ${note}`,
    pt: ({ note }) => `Este cliente não tem o registo de consumo ${note}`,
  },
  note_void: {
    es: ({ note }) => `El albarán ${note} está anulado`,
    pt: ({ note }) => `O registo de consumo ${note} está anulado`,
  },
  more_lines_than_units: {
    es: ({ note }) => `El albarán ${note} se cobra en más líneas que unidades tiene`,
    pt: ({ note }) => `O registo de consumo ${note} é cobrado em mais linhas do que as unidades que tem`,
  },
  note_already_billed: {
    es: ({ note, billedOn }) => `El albarán ${note} ya está facturado en ${billedOn}`,
    pt: ({ note, billedOn }) => `O registo de consumo ${note} já está faturado em ${billedOn}`,
  },
  unit_already_billed: {
    es: ({ note, billedOn }) =>
      `Una unidad de ${note} ya se facturó en ${billedOn} con un albarán anulado. Abónela antes.`,
    pt: ({ note, billedOn }) =>
      `Uma unidade de ${note} já foi faturada em ${billedOn} com um registo anulado. Credite-a antes.`,
  },
  revives_charge: {
    es: ({ note }) => `Con este cambio, el albarán ${note} quedaría facturado dos veces`,
    pt: ({ note }) => `Com esta alteração, o registo de consumo ${note} ficaria faturado duas vezes`,
  },
};
