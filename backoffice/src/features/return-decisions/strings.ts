import { counted, translations } from '@iol/domain';

export const strings = translations({
  es: {
    description: 'Lo que sus clientes piden devolver. Mientras no decida, no lo pueden implantar.',
    card: 'Devoluciones por decidir',
    views: { pending: 'Por decidir', closed: 'Cerradas' },
    empty: {
      pending: 'No hay devoluciones por decidir.',
      closed: 'Aquí verá las devoluciones decididas o canceladas.',
    },
    aReturn: 'Devolución',
    requested: 'Solicitada',
    reason: 'Motivo',
    decideLine: { accepted: 'Aceptar', rejected: 'Rechazar' },
    decideAll: { accepted: 'Aceptar lo pendiente', rejected: 'Rechazar lo pendiente' },
    fate: {
      saleable: (count: number) =>
        `${counted(count, 'unidad sale', 'unidades salen')} del depósito, con opción de reenvío.`,
      unsaleable: (count: number) =>
        `${counted(count, 'unidad sale', 'unidades salen')} del depósito, sin opción de reenvío por su envase o su caducidad.`,
      in_stock: (count: number) => `${counted(count, 'unidad vuelve', 'unidades vuelven')} al stock del cliente.`,
      damaged: (count: number) =>
        `${counted(count, 'unidad dañada pasa', 'unidades dañadas pasan')} a Pérdidas, para facturar o dar de baja.`,
    },
    comment: 'Comentario (opcional)',
    commentHint: 'El cliente lo verá en la aplicación, y sus gestores por correo.',
  },
  pt: {
    description: 'O que os seus clientes pedem para devolver. Enquanto não decidir, não o podem implantar.',
    card: 'Devoluções por decidir',
    views: { pending: 'Por decidir', closed: 'Encerradas' },
    empty: { pending: 'Não há devoluções por decidir.', closed: 'Aqui verá as devoluções decididas ou canceladas.' },
    aReturn: 'Devolução',
    requested: 'Pedida',
    reason: 'Motivo',
    decideLine: { accepted: 'Aceitar', rejected: 'Recusar' },
    decideAll: { accepted: 'Aceitar as pendentes', rejected: 'Recusar as pendentes' },
    fate: {
      saleable: (count) => `${counted(count, 'unidade sai', 'unidades saem')} da consignação, com opção de reenvio.`,
      unsaleable: (count) =>
        `${counted(count, 'unidade sai', 'unidades saem')} da consignação, sem opção de reenvio devido à embalagem ou à validade.`,
      in_stock: (count) => `${counted(count, 'unidade volta', 'unidades voltam')} ao stock do cliente.`,
      damaged: (count) =>
        `${counted(count, 'unidade danificada passa', 'unidades danificadas passam')} para Perdas, para faturar ou abater.`,
    },
    comment: 'Comentário (opcional)',
    commentHint: 'O cliente vê-o na aplicação, e os gestores recebem-no por e-mail.',
  },
});
