import { translations } from '@iol/domain';
import { MAX_XML_MEGABYTES } from './parse-xml';

export const strings = translations({
  es: {
    malformed: 'El XML está incompleto o mal formado',
    doctype: 'Un XML con DOCTYPE o entidades propias no se admite',
    too_large: `Un XML no puede superar los ${MAX_XML_MEGABYTES} MB`,
    too_complex: 'El XML tiene demasiados elementos o niveles. Si es un lote, divídalo.',
    unknown_format: 'El XML no es una factura Facturae 3.2 ni una factura o un abono UBL 2.1',
    unknownCode: (code: string) => `Ningún cliente tiene el código ${code}`,
    noTaxId: 'La factura no trae el NIF del comprador. Indique el cliente.',
    unknownTaxId: (taxId: string) => `Ningún cliente tiene el NIF ${taxId}. Indique el cliente.`,
    sharedTaxId: (taxId: string, codes: string) =>
      `Varios clientes tienen el NIF ${taxId} (${codes}). Indique el cliente.`,
  },
  pt: {
    malformed: 'O XML está incompleto ou mal formado',
    doctype: 'Um XML com DOCTYPE ou entidades próprias não é aceite',
    too_large: `Um XML não pode exceder ${MAX_XML_MEGABYTES} MB`,
    too_complex: 'O XML tem demasiados elementos ou níveis. Se for um lote, divida-o.',
    unknown_format: 'O XML não é uma fatura Facturae 3.2 nem uma fatura ou nota de crédito UBL 2.1',
    unknownCode: (code) => `Nenhum cliente tem o código ${code}`,
    noTaxId: 'A fatura não traz o NIF do comprador. Indique o cliente.',
    unknownTaxId: (taxId) => `Nenhum cliente tem o NIF ${taxId}. Indique o cliente.`,
    sharedTaxId: (taxId, codes) => `Vários clientes têm o NIF ${taxId} (${codes}). Indique o cliente.`,
  },
});
