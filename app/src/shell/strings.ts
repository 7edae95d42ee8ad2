import { translations } from '@iol/domain';

export const strings = translations({
  es: {
    crashed: 'No se ha podido mostrar esta pantalla',
    crashedHint: 'Lo que ya estaba guardado no se ha perdido. Si vuelve a ocurrir, avise a su especialista.',
    linkOf: (client: string) => `Este enlace es de otro de sus centros: ${client}`,
    changeAndOpen: 'Cambiar de centro y abrir',
  },
  pt: {
    crashed: 'Não foi possível mostrar este ecrã',
    crashedHint: 'O que já estava guardado não se perdeu. Se voltar a acontecer, avise o seu especialista.',
    linkOf: (client) => `Esta ligação é de outra das suas instituições: ${client}`,
    changeAndOpen: 'Mudar de instituição e abrir',
  },
});
