import { translations } from '@iol/domain';

export const strings = translations({
  es: {
    crashed: 'No se ha podido mostrar esta pantalla',
    crashedHint: 'Lo que ya estaba guardado no se ha perdido. Si vuelve a ocurrir, avise a su especialista.',
  },
  pt: {
    crashed: 'Não foi possível mostrar este ecrã',
    crashedHint: 'O que já estava guardado não se perdeu. Se voltar a acontecer, avise o seu especialista.',
  },
});
