import { translations } from '@iol/domain';

export const strings = translations({
  es: {
    title: 'Pendiente',
    description: 'Lo que espera una acción suya.',
    firstSteps: 'Primeros pasos',
    steps: {
      products: 'Añada sus lentes e inyectores',
      clients: 'Cree su primer cliente',
      users: 'Invite al personal del cliente',
      stock: 'Importe lo que ya tiene en depósito',
    },
  },
  pt: {
    title: 'Pendentes',
    description: 'O que aguarda uma ação sua.',
    firstSteps: 'Primeiros passos',
    steps: {
      products: 'Adicione as suas lentes e injetores',
      clients: 'Crie o seu primeiro cliente',
      users: 'Convide o pessoal do cliente',
      stock: 'Importe o que já tem à consignação',
    },
  },
});
