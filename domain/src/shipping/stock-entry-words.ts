import type { Translations } from '../language';
import { MAX_LOT_QTY, MAX_UNITS_ENTERED, type StockLineFault } from './stock-entry';

/** As the import files name them. */
export type StockLineColumn = 'gtin' | 'serial' | 'lot' | 'expiry' | 'qty' | 'document' | 'order';

export const stockLineFaults: Record<StockLineFault, Translations<string> & { column: StockLineColumn }> = {
  unidentified: { column: 'serial', es: 'Falta el número de serie o el lote', pt: 'Falta o número de série ou o lote' },
  serial_with_qty: {
    column: 'qty',
    es: 'Un número de serie es una sola unidad',
    pt: 'Um número de série é uma só unidade',
  },
  qty_out_of_range: {
    column: 'qty',
    es: `La cantidad debe ser un número entero entre 1 y ${MAX_LOT_QTY}`,
    pt: `A quantidade deve ser um número inteiro entre 1 e ${MAX_LOT_QTY}`,
  },
  document_required: {
    column: 'document',
    es: 'Falta el documento, que evita contar dos veces las mismas unidades',
    pt: 'Falta o documento, que evita contar duas vezes as mesmas unidades',
  },
  repeated_serial: {
    column: 'serial',
    es: 'Este número de serie está repetido',
    pt: 'Este número de série está repetido',
  },
  repeated_lot: {
    column: 'lot',
    es: 'Este lote está repetido con el mismo documento y almacén. Sume las cantidades en una línea.',
    pt: 'Este lote está repetido com o mesmo documento e armazém. Some as quantidades numa linha.',
  },
  qty_changed: {
    column: 'qty',
    es: 'Este lote ya se registró con este documento y otra cantidad. Use otro documento para añadir unidades.',
    pt: 'Este lote já foi registado com este documento e outra quantidade. Use outro documento para juntar unidades.',
  },
  other_client: {
    column: 'serial',
    es: 'Esta unidad está registrada en otro cliente',
    pt: 'Esta unidade está registada noutro cliente',
  },
  unsaleable: {
    column: 'serial',
    es: 'Esta unidad se devolvió como no apta para la venta',
    pt: 'Esta unidade foi devolvida como imprópria para venda',
  },
  other_expiry: {
    column: 'expiry',
    es: 'Esta unidad ya está registrada con otra fecha de caducidad',
    pt: 'Esta unidade já está registada com outro prazo de validade',
  },
  other_lot: {
    column: 'lot',
    es: 'Esta unidad ya está registrada con otro lote',
    pt: 'Esta unidade já está registada com outro lote',
  },
  expired: {
    column: 'expiry',
    es: 'No se puede enviar una unidad caducada',
    pt: 'Não é possível enviar uma unidade fora de validade',
  },
  recalled: {
    column: 'gtin',
    es: 'No se puede enviar una unidad retirada del mercado',
    pt: 'Não é possível enviar uma unidade em recolha',
  },
  unknown_order: {
    column: 'order',
    es: 'Este cliente no tiene ningún pedido con ese número',
    pt: 'Este cliente não tem nenhuma encomenda com esse número',
  },
  order_closed: {
    column: 'order',
    es: 'El pedido está cancelado o ya se entregó',
    pt: 'A encomenda foi cancelada ou já foi entregue',
  },
  order_without_address: {
    column: 'order',
    es: 'El pedido espera una dirección de entrega',
    pt: 'A encomenda aguarda uma morada de entrega',
  },
  not_ordered: { column: 'gtin', es: 'Este producto no es el del pedido', pt: 'Este produto não é o da encomenda' },
  more_than_ordered: {
    column: 'order',
    es: 'Son más unidades de las que quedan por enviar en el pedido',
    pt: 'São mais unidades do que as que falta enviar na encomenda',
  },
  too_many_units: {
    column: 'qty',
    es: `No se pueden registrar más de ${MAX_UNITS_ENTERED} unidades de una vez`,
    pt: `Não é possível registar mais de ${MAX_UNITS_ENTERED} unidades de uma vez`,
  },
};
