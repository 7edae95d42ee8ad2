import { counted, translations } from '@iol/domain';

export const collectorStrings = translations({
  es: {
    first: 'Escanee el código de la caja',
    next: 'Escanee la siguiente caja',
    checking: 'Comprobando…',
    duplicate: (serial: string) => `La serie ${serial} ya está en la lista`,
    duplicateLot: 'Este lote ya está en la lista. Indique abajo cuántas unidades son.',
    remove: (box: string) => `Quitar ${box}`,
    full: 'La lista está llena. Envíela y empiece otra.',
    unchecked: (count: number) => `${counted(count, 'código', 'códigos')} sin comprobar.`,
    unsent: (count: number) => `${counted(count, 'escaneo', 'escaneos')} sin enviar`,
    resumed: 'La lista incluye lo que dejó sin enviar.',
  },
  pt: {
    first: 'Leia o código da caixa',
    next: 'Leia a caixa seguinte',
    checking: 'A verificar…',
    duplicate: (serial) => `A série ${serial} já está na lista`,
    duplicateLot: 'Este lote já está na lista. Indique abaixo quantas unidades são.',
    remove: (box) => `Remover ${box}`,
    full: 'A lista está cheia. Envie-a e comece outra.',
    unchecked: (count) => `${counted(count, 'código', 'códigos')} por verificar.`,
    unsent: (count) => `${counted(count, 'leitura', 'leituras')} por enviar`,
    resumed: 'A lista inclui o que deixou por enviar.',
  },
});
