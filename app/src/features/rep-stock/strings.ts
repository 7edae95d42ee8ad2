import { counted, translations } from '@iol/domain';

export const strings = translations({
  es: {
    title: 'Stock del delegado',
    assigned: (count: number) => counted(count, 'centro asignado', 'centros asignados'),
    byNeed: 'Primero, los centros que más necesitan una visita.',
    nextVisit: 'Próxima visita',
    short: (count: number) => `${count} bajo el objetivo`,
    counted(days: number | null): string {
      if (days === null) return 'Nunca se ha contado';
      return days === 0 ? 'Contado hoy' : `Contado hace ${counted(days, 'día', 'días')}`;
    },
    adjust: 'Ajustar',
    finding: 'Resultado del recuento',
    findings: { found: 'Encontrada', missing: 'No localizada', damaged: 'Dañada' },
    outcome: {
      found: 'Volverá a estar en stock.',
      missing: 'Dejará de contar en el stock y no se podrá implantar hasta que se encuentre.',
      damaged: 'Dejará de contar en el stock y no se podrá implantar.',
    },
    losesHold: 'Está asignada a una cirugía, que se quedará sin esta unidad. Avise al centro.',
    quantity: 'Cantidad',
    comment: 'Comentario',
    optionalComment: 'Comentario (opcional)',
    commentHint: 'Lo verán este centro y el proveedor. No escriba datos de pacientes.',
    saveAdjustment: 'Guardar ajuste',
    transfer: 'Traspasar',
    scanTransfer: 'Traspasar unidades',
    resumeTransfer: 'Continuar el traspaso',
    notTransferable: 'No se puede traspasar',
    blocked: (count: number) =>
      `Quite ${counted(count, 'línea que no puede', 'líneas que no pueden')} ir a ese destino.`,
    origin: 'Origen',
    destination: 'Destino',
    noDestination: 'No tiene otro almacén asignado',
    leavesClient: (client: string) => `Dejará de figurar en el inventario de ${client}.`,
    confirmTransfer: 'Confirmar traspaso',
    transferred: (count: number, place: string) =>
      `${counted(count, 'unidad traspasada', 'unidades traspasadas')} a ${place}`,
  },
  pt: {
    title: 'Stock do delegado',
    assigned: (count) => counted(count, 'instituição atribuída', 'instituições atribuídas'),
    byNeed: 'Primeiro, as instituições que mais precisam de uma visita.',
    nextVisit: 'Próxima visita',
    short: (count) => `${count} abaixo do objetivo`,
    counted(days) {
      if (days === null) return 'Nunca foi contado';
      return days === 0 ? 'Contado hoje' : `Contado há ${counted(days, 'dia', 'dias')}`;
    },
    adjust: 'Acertar',
    finding: 'Resultado da contagem',
    findings: { found: 'Encontrada', missing: 'Em falta', damaged: 'Danificada' },
    outcome: {
      found: 'Volta a estar em stock.',
      missing: 'Deixa de contar no stock e não pode ser implantada até ser encontrada.',
      damaged: 'Deixa de contar no stock e não pode ser implantada.',
    },
    losesHold: 'Está atribuída a uma cirurgia, que fica sem esta unidade. Avise a instituição.',
    quantity: 'Quantidade',
    comment: 'Comentário',
    optionalComment: 'Comentário (opcional)',
    commentHint: 'Fica visível para esta instituição e o fornecedor. Não escreva dados de doentes.',
    saveAdjustment: 'Guardar acerto',
    transfer: 'Transferir',
    scanTransfer: 'Transferir unidades',
    resumeTransfer: 'Continuar a transferência',
    notTransferable: 'Não é possível transferir',
    blocked: (count) => `Remova ${counted(count, 'linha que não pode', 'linhas que não podem')} ir para esse destino.`,
    origin: 'Origem',
    destination: 'Destino',
    noDestination: 'Não tem outro armazém atribuído',
    leavesClient: (client) => `Deixa de constar do inventário de ${client}.`,
    confirmTransfer: 'Confirmar transferência',
    transferred: (count, place) => `${counted(count, 'unidade transferida', 'unidades transferidas')} para ${place}`,
  },
});
