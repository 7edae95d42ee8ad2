import { translations } from '@iol/domain';

export const strings = translations({
  es: { title: 'Pendiente', description: 'Lo que espera una acción suya.' },
  pt: { title: 'Pendentes', description: 'O que aguarda uma ação sua.' },
});
