import { counted, translations } from '@iol/domain';

export const strings = translations({
  es: {
    outbox: 'Bandeja de salida',
    unsent: (count: number) => `${count} sin enviar`,
    allSent: 'Todo enviado',
    emptyHint: 'Las cirugías y los pedidos que guarde sin conexión esperan aquí.',
    sendsByItself: 'Sin conexión. Lo pendiente se enviará cuando vuelva, con la aplicación abierta.',
    forgetSent: 'Quitar lo enviado de la lista',
    kind: { surgery: 'Cirugía', order: 'Pedido' },
    state: { waiting: 'En espera', sent: 'Enviado', refused: 'Rechazado' },
    noLongerThere: {
      surgery: 'Quien iba a operar ya no figura como cirujano/a del centro.',
      order: 'La dirección de entrega o la lente prevista ya no existe.',
    },
    alreadyArrived:
      'El pedido ya se había enviado sin estos cambios. Descarte el borrador y revíselo en «Pedidos por fecha».',
    forShelf: 'Para el almacén',
    waitsForSurgery: 'Se enviará después de su cirugía.',
    edit: 'Editar',
    discardTitle: '¿Descartar este borrador?',
    discardMessage: (orders: number) =>
      `No se enviará.${orders ? ` Esto también descarta ${counted(orders, 'pedido', 'pedidos')}.` : ''}`,
  },
  pt: {
    outbox: 'Caixa de saída',
    unsent: (count) => `${count} por enviar`,
    allSent: 'Tudo enviado',
    emptyHint: 'As cirurgias e as encomendas que guardar sem ligação aguardam aqui.',
    sendsByItself: 'Sem ligação. O que está pendente será enviado quando voltar, com a aplicação aberta.',
    forgetSent: 'Retirar da lista o que foi enviado',
    kind: { surgery: 'Cirurgia', order: 'Encomenda' },
    state: { waiting: 'Em espera', sent: 'Enviada', refused: 'Recusada' },
    noLongerThere: {
      surgery: 'Quem ia operar já não consta como cirurgião/ã da instituição.',
      order: 'A morada de entrega ou a lente prevista já não existe.',
    },
    alreadyArrived:
      'A encomenda já tinha sido enviada sem estas alterações. Descarte o rascunho e reveja-a em «Encomendas por data».',
    forShelf: 'Para o armazém',
    waitsForSurgery: 'Será enviada depois da sua cirurgia.',
    edit: 'Editar',
    discardTitle: 'Descartar este rascunho?',
    discardMessage: (orders) =>
      `Não será enviado.${orders ? ` Isto também descarta ${counted(orders, 'encomenda', 'encomendas')}.` : ''}`,
  },
});
