import { counted, translations } from '@iol/domain';

export const sentences = (parts: (string | false)[]): string => parts.filter(Boolean).join(' ');

/** The acts that change a surgery or its plan, and what follows from each. */
export const changeStrings = translations({
  es: {
    changedMeanwhile: 'La cirugía ha cambiado mientras la editaba',
    lenses: 'Lentes',
    review: 'Revisar',
    inputKept: 'Lo que ha escrito se conserva, pero aún no se ha guardado.',
    planNeedsConfirming: 'Tendrá que confirmar de nuevo las lentes previstas.',
    ordersFollow: (count: number, day: string) =>
      `La entrega de ${counted(count, 'pedido', 'pedidos')} pasa al ${day}.`,
    shipmentComesLate: 'Un pedido que ya está en camino llega después de ese día.',
    unitExpiresFirst: 'Una lente asignada caduca antes de ese día.',
    confirmQuestion: (eye: string) => `Ha cambiado el ojo o el paciente. ¿Son estas las lentes para ${eye}?`,
    confirmPlan: 'Confirmar las lentes',
    cancelSurgery: {
      action: 'Cancelar cirugía',
      title: '¿Cancelar la cirugía?',
      result: 'Quedará en el calendario como cancelada.',
    },
    closeSurgery: {
      action: 'Cerrar sin implante',
      title: '¿Cerrar sin implante?',
      result: 'Quedará como realizada, sin ninguna lente implantada.',
    },
    cancelsOrders: (count: number) => `Esto también cancela ${counted(count, 'pedido', 'pedidos')}.`,
    releasesUnits: (count: number) =>
      `${counted(count, 'lente asignada vuelve', 'lentes asignadas vuelven')} al stock.`,
    keepsShipments: (count: number) =>
      `${counted(count, 'pedido ya está en camino y no se puede', 'pedidos ya están en camino y no se pueden')} cancelar.`,
    reopen: 'Reabrir cirugía',
    ended: { done: 'Cerrada sin implante.', cancelled: 'Cirugía cancelada.' },
    reopenHint: 'Si la reabre, tendrá que volver a asignar o pedir sus lentes.',
    lensOptions: (lens: string) => `Opciones de ${lens}`,
    supply: 'Asignar o pedir',
    reserve: 'Tomar del almacén',
    makePrimary: 'Usar como lente prevista',
    makePrimaryHint: 'La prevista actual pasa a ser de reserva.',
    cancelOrder: 'Cancelar pedido',
    remove: 'Quitar de la cirugía',
    removeTitle: (lens: string) => `¿Quitar ${lens}?`,
    removeResult: 'Dejará de estar prevista para esta cirugía.',
  },
  pt: {
    changedMeanwhile: 'A cirurgia foi alterada enquanto a editava',
    lenses: 'Lentes',
    review: 'Rever',
    inputKept: 'O que escreveu mantém-se, mas ainda não foi guardado.',
    planNeedsConfirming: 'Terá de voltar a confirmar as lentes previstas.',
    ordersFollow: (count, day) => `A entrega de ${counted(count, 'encomenda', 'encomendas')} passa para ${day}.`,
    shipmentComesLate: 'Uma encomenda que já está a caminho chega depois desse dia.',
    unitExpiresFirst: 'A validade de uma lente atribuída termina antes desse dia.',
    confirmQuestion: (eye) => `O olho ou o doente foi alterado. São estas as lentes para ${eye}?`,
    confirmPlan: 'Confirmar as lentes',
    cancelSurgery: {
      action: 'Cancelar cirurgia',
      title: 'Cancelar a cirurgia?',
      result: 'Ficará no calendário como cancelada.',
    },
    closeSurgery: {
      action: 'Encerrar sem implante',
      title: 'Encerrar sem implante?',
      result: 'Ficará como realizada, sem nenhuma lente implantada.',
    },
    cancelsOrders: (count) => `Isto também cancela ${counted(count, 'encomenda', 'encomendas')}.`,
    releasesUnits: (count) => `${counted(count, 'lente atribuída volta', 'lentes atribuídas voltam')} ao stock.`,
    keepsShipments: (count) =>
      `${counted(count, 'encomenda já está a caminho e não se pode', 'encomendas já estão a caminho e não se podem')} cancelar.`,
    reopen: 'Reabrir cirurgia',
    ended: { done: 'Encerrada sem implante.', cancelled: 'Cirurgia cancelada.' },
    reopenHint: 'Se a reabrir, terá de voltar a atribuir ou encomendar as lentes.',
    lensOptions: (lens) => `Opções de ${lens}`,
    supply: 'Atribuir ou encomendar',
    reserve: 'Retirar do armazém',
    makePrimary: 'Usar como lente prevista',
    makePrimaryHint: 'A prevista atual passa a ser de reserva.',
    cancelOrder: 'Cancelar encomenda',
    remove: 'Remover da cirurgia',
    removeTitle: (lens) => `Remover ${lens}?`,
    removeResult: 'Deixará de estar prevista para esta cirurgia.',
  },
});
