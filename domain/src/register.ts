import { translations } from './language';

/** A reported lens is in the eye too, but failed its checks. */
export const registerStates = ['implanted', 'reported', 'explanted', 'void'] as const;
export type RegisterState = (typeof registerStates)[number];

export const registerWords = translations({
  es: {
    title: 'Registro de implantes',
    record: 'Ficha de implante',
    state: { implanted: 'Implantada', reported: 'Notificada', explanted: 'Explantada', void: 'Anulada' },
    ending: { explanted: 'Lente explantada', void: 'Registro anulado: esta lente no se implantó' },
    unknownLens: 'Lente sin identificar',
    implantedAt: 'Fecha del implante',
    scannedBy: 'Escaneado por',
    reportReason: 'Notificada sin superar la comprobación',
    lensCode: 'Código leído en la lente',
    injectorCode: 'Código leído en el inyector',
    udi: 'Identificador único (UDI)',
  },
  pt: {
    title: 'Registo de implantes',
    record: 'Ficha de implante',
    state: { implanted: 'Implantada', reported: 'Comunicada', explanted: 'Explantada', void: 'Anulada' },
    ending: { explanted: 'Lente explantada', void: 'Registo anulado: esta lente não foi implantada' },
    unknownLens: 'Lente não identificada',
    implantedAt: 'Data do implante',
    scannedBy: 'Lido por',
    reportReason: 'Comunicada sem passar na verificação',
    lensCode: 'Código lido na lente',
    injectorCode: 'Código lido no injetor',
    udi: 'Identificador único (UDI)',
  },
});
