import { counted, translations } from '@iol/domain';

export const collectorStrings = translations({
  es: {
    first: 'Escanee el código de la caja',
    next: 'Escanee la siguiente caja',
    checking: 'Comprobando…',
    duplicate: (serial: string) => `La serie ${serial} ya está en la lista`,
    duplicateLot: 'Este lote ya está en la lista. Indique abajo cuántas unidades son.',
    full: 'La lista está llena. Envíela y empiece otra.',
    understood: 'Entendido',
    noneOfThese: 'No es ninguna de estas',
    unchecked: (count: number) => `${counted(count, 'código', 'códigos')} sin comprobar.`,
    connectionNeeded: 'Se necesita conexión para validar.',
  },
  pt: {
    first: 'Leia o código da caixa',
    next: 'Leia a caixa seguinte',
    checking: 'A verificar…',
    duplicate: (serial) => `A série ${serial} já está na lista`,
    duplicateLot: 'Este lote já está na lista. Indique abaixo quantas unidades são.',
    full: 'A lista está cheia. Envie-a e comece outra.',
    understood: 'Entendido',
    noneOfThese: 'Não é nenhuma destas',
    unchecked: (count) => `${counted(count, 'código', 'códigos')} por verificar.`,
    connectionNeeded: 'É necessária ligação para validar.',
  },
});
