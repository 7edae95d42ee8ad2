import type { Module, Role } from './access';
import type { AddressKind, Country } from './address';
import type { sectors } from './client';
import type { Reason } from './implants/verdict';
import type { Translations } from './language';
import type { orderOrigins, OrderStatus } from './orders';
import type { ProductKind } from './product';
import type { StockEventType } from './stock/transitions';
import type { UnitStatus } from './stock/unit';
import type { Eye, SurgeryStatus } from './surgery';

interface Words {
  appName: string;
  role: Record<Role, string>;
  module: Record<Module, string>;
  country: Record<Country, string>;
  sector: Record<(typeof sectors)[number], string>;
  orderOrigin: Record<(typeof orderOrigins)[number], string>;
  addressKind: Record<AddressKind, string>;
  eye: Record<Eye, string>;
  eyeShort: Record<Eye, string>;
  productKind: Record<ProductKind, string>;
  surgeryStatus: Record<SurgeryStatus, string>;
  orderStatus: Record<OrderStatus, string>;
  unitStatus: Record<UnitStatus, string>;
  stockEvent: Record<StockEventType, string>;
  reason: Record<Reason, string>;
}

/** The trade's words, shared by the app, the back office, the mails and the PDFs. */
export const words: Translations<Words> = {
  es: {
    appName: 'Gestión de LIO',
    role: { surgeon: 'Cirujano/a', nurse: 'Enfermero/a', manager: 'Gestor/a', rep: 'Delegado/a comercial' },
    module: {
      surgeries: 'Cirugías',
      implants: 'Lentes implantadas',
      inventory: 'Inventario',
      returns: 'Devoluciones',
      invoices: 'Facturas',
      profile: 'Perfil',
    },
    country: { ES: 'España', PT: 'Portugal' },
    sector: { private: 'Privado', public: 'Público' },
    orderOrigin: { manual: 'Para el almacén', restock: 'Reposición' },
    addressKind: { shipping: 'Entrega', billing: 'Facturación' },
    eye: { OD: 'Ojo derecho', OS: 'Ojo izquierdo' },
    eyeShort: { OD: 'OD', OS: 'OI' },
    productKind: { lens: 'Lente', injector: 'Inyector' },
    surgeryStatus: { scheduled: 'Programada', done: 'Realizada', cancelled: 'Cancelada' },
    orderStatus: {
      submitted: 'Solicitado',
      confirmed: 'Confirmado',
      shipped: 'En camino',
      delivered: 'Entregado',
      cancelled: 'Cancelado',
    },
    unitStatus: {
      in_stock: 'En stock',
      reserved: 'Asignada',
      in_transit: 'En camino',
      pending_return: 'Devolución pendiente',
      missing: 'No localizada',
      damaged: 'Dañada',
      wasted: 'Abierta y no implantada',
      returned: 'Devuelta',
      implanted: 'Implantada',
      explanted: 'Explantada',
    },
    stockEvent: {
      shipped: 'Envío',
      shipment_cancelled: 'Envío cancelado',
      received: 'Recepción',
      reserved: 'Asignación a una cirugía',
      released: 'Fin de la asignación',
      transferred: 'Traspaso',
      implanted: 'Implante',
      wasted: 'Abierta y no implantada',
      reported: 'Implante notificado',
      adjusted: 'Ajuste',
      voided: 'Anulación',
      explanted: 'Explante',
      return_requested: 'Devolución solicitada',
      returned: 'Devolución aceptada',
      return_rejected: 'Devolución rechazada',
      return_withdrawn: 'Devolución cancelada',
      collected: 'Recogida por el proveedor',
      corrected: 'Corrección de datos',
    },
    reason: {
      unreadable: 'No se puede leer el código',
      ambiguous: 'Elija la unidad',
      unknown_product: 'Producto desconocido',
      not_in_stock: 'No está en su stock',
      not_received: 'Aún no se ha recibido',
      already_used: 'Ya implantada o devuelta',
      expired: 'Producto caducado',
      recalled: 'Retirada del mercado',
      label_mismatch: 'La etiqueta no coincide con el registro',
      wrong_kind: 'No es el tipo de producto esperado',
      lens_differs: 'El tipo de lente difiere del pedido',
      reserved_elsewhere: 'Asignada a otra cirugía',
      injector_required: 'Falta el inyector',
      injector_incompatible: 'Inyector no compatible',
      surgery_closed: 'La cirugía ya está cerrada',
    },
  },
  pt: {
    appName: 'Gestão de LIO',
    role: { surgeon: 'Cirurgião/ã', nurse: 'Enfermeiro/a', manager: 'Gestor/a', rep: 'Delegado/a comercial' },
    module: {
      surgeries: 'Cirurgias',
      implants: 'Lentes implantadas',
      inventory: 'Inventário',
      returns: 'Devoluções',
      invoices: 'Faturas',
      profile: 'Perfil',
    },
    country: { ES: 'Espanha', PT: 'Portugal' },
    sector: { private: 'Privado', public: 'Público' },
    orderOrigin: { manual: 'Para o armazém', restock: 'Reposição' },
    addressKind: { shipping: 'Entrega', billing: 'Faturação' },
    eye: { OD: 'Olho direito', OS: 'Olho esquerdo' },
    eyeShort: { OD: 'OD', OS: 'OE' },
    productKind: { lens: 'Lente', injector: 'Injetor' },
    surgeryStatus: { scheduled: 'Agendada', done: 'Realizada', cancelled: 'Cancelada' },
    orderStatus: {
      submitted: 'Submetida',
      confirmed: 'Confirmada',
      shipped: 'A caminho',
      delivered: 'Entregue',
      cancelled: 'Cancelada',
    },
    unitStatus: {
      in_stock: 'Em stock',
      reserved: 'Atribuída',
      in_transit: 'A caminho',
      pending_return: 'Devolução pendente',
      missing: 'Em falta',
      damaged: 'Danificada',
      wasted: 'Aberta e não implantada',
      returned: 'Devolvida',
      implanted: 'Implantada',
      explanted: 'Explantada',
    },
    stockEvent: {
      shipped: 'Envio',
      shipment_cancelled: 'Envio cancelado',
      received: 'Receção',
      reserved: 'Atribuição a uma cirurgia',
      released: 'Fim da atribuição',
      transferred: 'Transferência',
      implanted: 'Implante',
      wasted: 'Aberta e não implantada',
      reported: 'Implante comunicado',
      adjusted: 'Acerto',
      voided: 'Anulação',
      explanted: 'Explante',
      return_requested: 'Devolução pedida',
      returned: 'Devolução aceite',
      return_rejected: 'Devolução recusada',
      return_withdrawn: 'Devolução cancelada',
      collected: 'Levantada pelo fornecedor',
      corrected: 'Correção de dados',
    },
    reason: {
      unreadable: 'Não é possível ler o código',
      ambiguous: 'Escolha a unidade',
      unknown_product: 'Produto desconhecido',
      not_in_stock: 'Não está no seu stock',
      not_received: 'Ainda não foi recebida',
      already_used: 'Já implantada ou devolvida',
      expired: 'Produto fora de validade',
      recalled: 'Produto em recolha',
      label_mismatch: 'O rótulo não coincide com o registo',
      wrong_kind: 'Não é o tipo de produto esperado',
      lens_differs: 'O tipo de lente difere da encomenda',
      reserved_elsewhere: 'Atribuída a outra cirurgia',
      injector_required: 'Falta o injetor',
      injector_incompatible: 'Injetor não compatível',
      surgery_closed: 'A cirurgia já está encerrada',
    },
  },
};
