import { translations } from '@iol/domain';

export const strings = translations({
  es: {
    torch: 'Luz',
    zoom: 'Ampliar',
    type: 'Escribir serie',
    serial: 'Número de serie',
    serialHint: 'Como figura en la caja. Si solo tiene lote, escriba el lote.',
    check: 'Comprobar',
    denied: 'La cámara no tiene permiso',
    whyCamera: 'La necesitamos solo para leer el código de las cajas. No se guarda ninguna imagen.',
    allowInBrowser: 'Permítala en los ajustes del sitio, junto a la barra de direcciones.',
    openSettings: 'Abrir ajustes',
    unavailable: 'No hay ninguna cámara disponible',
    useKeyboard: 'Use un lector de códigos o escriba el número de serie.',
    oneAtATime: 'Muestre una sola etiqueta',
    pickHint:
      'Este código no señala una sola unidad. Elija la que figura en la caja o escanee el DataMatrix (el código cuadrado).',
  },
  pt: {
    torch: 'Luz',
    zoom: 'Ampliar',
    type: 'Escrever série',
    serial: 'Número de série',
    serialHint: 'Tal como consta na caixa. Se só tiver lote, escreva o lote.',
    check: 'Verificar',
    denied: 'A câmara não tem autorização',
    whyCamera: 'Só precisamos dela para ler o código das caixas. Nenhuma imagem é guardada.',
    allowInBrowser: 'Autorize-a nas definições do site, junto à barra de endereço.',
    openSettings: 'Abrir definições',
    unavailable: 'Não há nenhuma câmara disponível',
    useKeyboard: 'Use um leitor de códigos ou escreva o número de série.',
    oneAtATime: 'Mostre um só rótulo',
    pickHint:
      'Este código não indica uma só unidade. Escolha a que consta na caixa ou leia o DataMatrix (o código quadrado).',
  },
});
