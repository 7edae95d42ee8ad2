import { translations } from '@iol/domain';

export const strings = translations({
  es: {
    menu: 'Menú',
    contact: 'Contacto',
    specialist: 'Su especialista',
    call: 'Llamar al especialista',
    write: 'Escribir al especialista',
    cannot: {
      call: 'Este dispositivo no puede llamar. Marque el número desde un teléfono.',
      write: 'Este dispositivo no tiene aplicación de correo. Copie la dirección.',
    },
  },
  pt: {
    menu: 'Menu',
    contact: 'Contacto',
    specialist: 'O seu especialista',
    call: 'Telefonar ao especialista',
    write: 'Escrever ao especialista',
    cannot: {
      call: 'Este dispositivo não faz chamadas. Marque o número num telefone.',
      write: 'Este dispositivo não tem aplicação de e-mail. Copie o endereço.',
    },
  },
});
