import type { Routes, WriteName } from '@iol/contract';
import type { Translations } from '@iol/domain';

type SupplierWrite = {
  [Name in WriteName]: Routes[Name]['access'] extends 'supplier' | 'administrator' ? Name : never;
}[WriteName];

/** Every supplier write needs a line here to compile. Keep a removed route's line: its entries remain. */
export const actions: Record<SupplierWrite, Translations<string>> & Record<string, Translations<string>> = {
  createToken: { es: 'Creó una clave de API', pt: 'Criou uma chave de API' },
  revokeToken: { es: 'Revocó una clave de API', pt: 'Revogou uma chave de API' },

  createClient: { es: 'Creó un cliente', pt: 'Criou um cliente' },
  editClient: { es: 'Editó un cliente', pt: 'Editou um cliente' },
  addWarehouse: { es: 'Añadió un almacén', pt: 'Adicionou um armazém' },
  renameWarehouse: { es: 'Cambió el nombre de un almacén', pt: 'Mudou o nome de um armazém' },
  addClientAddress: { es: 'Añadió una dirección', pt: 'Adicionou uma morada' },
  editClientAddress: { es: 'Editó una dirección', pt: 'Editou uma morada' },
  deleteClientAddress: { es: 'Eliminó una dirección', pt: 'Eliminou uma morada' },

  saveMembership: { es: 'Dio o cambió un acceso', pt: 'Concedeu ou alterou um acesso' },
  removeMembership: { es: 'Quitó un acceso', pt: 'Retirou um acesso' },
  editUser: { es: 'Editó un usuario', pt: 'Editou um utilizador' },
  resendInvitation: { es: 'Reenvió una invitación', pt: 'Reenviou um convite' },
  disableUser: { es: 'Desactivó un usuario', pt: 'Desativou um utilizador' },
  enableUser: { es: 'Reactivó un usuario', pt: 'Reativou um utilizador' },
  inviteAdministrator: { es: 'Invitó a un administrador', pt: 'Convidou um administrador' },
  removeAdministrator: { es: 'Quitó a un administrador', pt: 'Removeu um administrador' },

  createProduct: { es: 'Creó un producto', pt: 'Criou um produto' },
  editProduct: { es: 'Editó un producto', pt: 'Editou um produto' },
  retireProduct: { es: 'Descatalogó un producto', pt: 'Descontinuou um produto' },
  restoreProduct: { es: 'Devolvió un producto al catálogo', pt: 'Repôs um produto no catálogo' },

  confirmOrder: { es: 'Confirmó un pedido', pt: 'Confirmou uma encomenda' },
  cancelUnshipped: { es: 'Canceló lo pendiente de un pedido', pt: 'Cancelou o que faltava de uma encomenda' },
  deliverOrder: { es: 'Dio por entregado un pedido', pt: 'Deu uma encomenda por entregue' },
  shipLabels: { es: 'Envió unidades', pt: 'Enviou unidades' },
  deliverShipment: { es: 'Dio por entregado un envío', pt: 'Deu um envio por entregue' },
  cancelShipment: { es: 'Canceló un envío', pt: 'Cancelou um envio' },
  reviewReceivingDifference: { es: 'Revisó una diferencia de recepción', pt: 'Reviu uma diferença de receção' },

  decideReturn: { es: 'Resolvió una devolución', pt: 'Decidiu uma devolução' },
  settleReport: { es: 'Resolvió un implante notificado', pt: 'Resolveu um implante comunicado' },
  settleLosses: { es: 'Resolvió pérdidas', pt: 'Resolveu perdas' },
  collectUnits: { es: 'Recogió unidades', pt: 'Levantou unidades' },
  correctUnit: { es: 'Corrigió una unidad', pt: 'Corrigiu uma unidade' },

  publishInvoice: { es: 'Publicó una factura', pt: 'Publicou uma fatura' },
  withdrawInvoice: { es: 'Despublicó una factura', pt: 'Retirou a publicação de uma fatura' },
  attachInvoicePdf: { es: 'Adjuntó el PDF de una factura', pt: 'Anexou o PDF de uma fatura' },
  markInvoicePaid: { es: 'Marcó una factura como pagada', pt: 'Marcou uma fatura como paga' },
  markInvoiceUnpaid: { es: 'Marcó una factura como pendiente', pt: 'Marcou uma fatura como por pagar' },
  linkNotes: { es: 'Vinculó albaranes a una factura', pt: 'Associou registos de consumo a uma fatura' },
  unlinkNote: { es: 'Desvinculó un albarán de una factura', pt: 'Desassociou um registo de consumo de uma fatura' },

  openRecall: { es: 'Abrió una retirada del mercado', pt: 'Abriu uma recolha' },
  amendRecall: { es: 'Modificó una retirada del mercado', pt: 'Alterou uma recolha' },
  liftRecall: { es: 'Levantó una retirada del mercado', pt: 'Levantou uma recolha' },

  importFile: { es: 'Importó un archivo', pt: 'Importou um ficheiro' },
};
