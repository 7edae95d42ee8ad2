import { translations } from '@iol/domain';

export const mishapStrings = translations({
  es: {
    doneSurgeries: 'Ya realizadas · Toque una para ver o corregir',
    seeSurgery: 'Ver cirugía',
    heldForOtherEye: 'Asignada al otro ojo de este paciente',
    plannedForOtherEye: 'Es la lente prevista para el otro ojo de este paciente',
    inAddition: 'Otra lente, además de lo ya registrado en esta cirugía',
    inPlaceOf: (lens: string) => `Al confirmar, quedará como explantada: ${lens}`,
    previousLens: 'la lente anterior',
    report: 'Ya está implantada: notificar',
    reportTitle: 'Notificar implante',
    reportReason: '¿Qué ha pasado?',
    reportHint: 'El proveedor no verá este texto ni el código de paciente.',
    reportResult:
      'Notifíquelo solo si la lente ya está en el ojo. Entra en el registro de implantes y la cirugía se cierra. El albarán, si procede, lo emitirá el proveedor.',
    move: 'Mover implante',
    moveTo: '¿En qué cirugía se implantó?',
    noOtherSurgery: 'No hay otra cirugía este día',
    noOtherSurgeryHint: 'Elija otro día, o cree antes la cirugía.',
    moveHere: 'Mover a esta cirugía',
    fitsPlan: 'Coincide con la lente prevista',
    unknownLens: 'Potencia sin comprobar: la lente no está identificada',
    hasImplant: 'Esta cirugía ya tiene una lente registrada. Esta se añadirá a ella.',
    moveResult:
      'Conserva su albarán, su factura y su reposición. La cirugía en la que estaba se reabre si no tiene otra lente.',
  },
  pt: {
    doneSurgeries: 'Já realizadas · Toque numa para ver ou corrigir',
    seeSurgery: 'Ver cirurgia',
    heldForOtherEye: 'Atribuída ao outro olho deste doente',
    plannedForOtherEye: 'É a lente prevista para o outro olho deste doente',
    inAddition: 'Outra lente, além do que já está registado nesta cirurgia',
    inPlaceOf: (lens) => `Ao confirmar, fica como explantada: ${lens}`,
    previousLens: 'a lente anterior',
    report: 'Já está implantada: comunicar',
    reportTitle: 'Comunicar implante',
    reportReason: 'O que aconteceu?',
    reportHint: 'O fornecedor não vê este texto nem o código do doente.',
    reportResult:
      'Comunique apenas se a lente já estiver no olho. Entra no registo de implantes e a cirurgia é encerrada. O registo de consumo, se for devido, é emitido pelo fornecedor.',
    move: 'Mover implante',
    moveTo: 'Em que cirurgia foi implantada?',
    noOtherSurgery: 'Não há outra cirurgia neste dia',
    noOtherSurgeryHint: 'Escolha outro dia, ou crie primeiro a cirurgia.',
    moveHere: 'Mover para esta cirurgia',
    fitsPlan: 'Coincide com a lente prevista',
    unknownLens: 'Potência por verificar: a lente não está identificada',
    hasImplant: 'Esta cirurgia já tem uma lente registada. Esta é acrescentada a ela.',
    moveResult:
      'Mantém o registo de consumo, a fatura e a reposição. A cirurgia onde estava é reaberta se não tiver outra lente.',
  },
});
