import { deliveryNoteWords, translations } from '@iol/domain';

export const strings = translations({
  es: {
    status: 'Estado',
    patient: 'Código de paciente',
    eye: 'Ojo',
    room: 'Quirófano',
    endedAt: 'Fecha de explante o anulación',
    endedBy: 'Explante o anulación registrados por',
    deliveryNote: deliveryNoteWords.es.title,
    disclaimer: 'Contiene datos de salud. No sustituye a la tarjeta de implante del fabricante.',
  },
  pt: {
    status: 'Estado',
    patient: 'Código do doente',
    eye: 'Olho',
    room: 'Sala',
    endedAt: 'Data de explante ou anulação',
    endedBy: 'Explante ou anulação registados por',
    deliveryNote: deliveryNoteWords.pt.title,
    disclaimer: 'Contém dados de saúde. Não substitui o cartão de implante do fabricante.',
  },
});
