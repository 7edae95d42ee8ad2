import { translations } from './language';

export type PasskeyMishap = 'dismissed' | 'alreadyHeld' | 'failed';

// For privacy's sake, a browser with no passkey answers as if the user had cancelled.
const browserMishaps: Record<string, PasskeyMishap> = {
  NotAllowedError: 'dismissed',
  AbortError: 'dismissed',
  InvalidStateError: 'alreadyHeld',
};

export const mishapInBrowser = ({ name }: Error): PasskeyMishap => browserMishaps[name] ?? 'failed';

export const passkeyWords = translations({
  es: {
    title: 'Llaves de acceso',
    none: 'Aún no tiene llaves de acceso',
    purpose: 'Entre con su huella, su cara o el PIN de su dispositivo, sin esperar un código.',
    unsupported: 'Este dispositivo no admite llaves de acceso.',
    addedOn: (day: string) => `Añadida el ${day}`,
    lastUsed: (when: string) => `Último uso: ${when}`,
    neverUsed: 'Aún sin usar',
    add: 'Añadir llave de acceso',
    name: 'Nombre',
    nameHint: 'Para reconocerla después. Por ejemplo, «Mi móvil».',
    ownDeviceOnly: 'No la guarde en un dispositivo compartido: quien pueda desbloquearlo entrará en su nombre.',
    create: 'Crear llave',
    added: 'Llave de acceso añadida',
    mishap: {
      dismissed: 'No se ha creado la llave. Puede intentarlo de nuevo.',
      alreadyHeld: 'Este dispositivo ya tiene una llave de acceso para su cuenta.',
      failed: 'El dispositivo no ha podido crear la llave. Compruebe que tiene bloqueo de pantalla.',
    },
    remove: 'Eliminar llave',
    removeNamed: (name: string) => `Eliminar «${name}»`,
    removeTitle: (name: string) => `¿Eliminar «${name}»?`,
    removeMessage:
      'Esta llave dejará de funcionar y se cerrarán sus demás sesiones. Podrá seguir entrando con un código por correo.',
  },
  pt: {
    title: 'Chaves de acesso',
    none: 'Ainda não tem chaves de acesso',
    purpose: 'Entre com a impressão digital, o rosto ou o PIN do seu dispositivo, sem esperar por um código.',
    unsupported: 'Este dispositivo não suporta chaves de acesso.',
    addedOn: (day) => `Adicionada a ${day}`,
    lastUsed: (when) => `Último uso: ${when}`,
    neverUsed: 'Ainda por usar',
    add: 'Adicionar chave de acesso',
    name: 'Nome',
    nameHint: 'Para a reconhecer depois. Por exemplo, «O meu telemóvel».',
    ownDeviceOnly: 'Não a guarde num dispositivo partilhado: quem o puder desbloquear entrará em seu nome.',
    create: 'Criar chave',
    added: 'Chave de acesso adicionada',
    mishap: {
      dismissed: 'A chave não foi criada. Pode tentar novamente.',
      alreadyHeld: 'Este dispositivo já tem uma chave de acesso para a sua conta.',
      failed: 'O dispositivo não conseguiu criar a chave. Verifique se tem bloqueio de ecrã.',
    },
    remove: 'Remover chave',
    removeNamed: (name) => `Remover «${name}»`,
    removeTitle: (name) => `Remover «${name}»?`,
    removeMessage:
      'Esta chave deixa de funcionar e as suas outras sessões são terminadas. Pode continuar a entrar com um código por e-mail.',
  },
});
