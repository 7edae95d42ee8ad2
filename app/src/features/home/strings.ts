import { translations } from '@iol/domain';

export const strings = translations({
  es: {
    menu: 'Menú',
    contact: 'Contacto',
    specialist: 'Su especialista',
    call: 'Llamar al especialista',
    write: 'Escribir al especialista',
  },
  pt: {
    menu: 'Menu',
    contact: 'Contacto',
    specialist: 'O seu especialista',
    call: 'Telefonar ao especialista',
    write: 'Escrever ao especialista',
  },
});
