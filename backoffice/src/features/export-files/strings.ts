import { translations } from '@iol/domain';

export const strings = translations({
  es: {
    title: 'Exportar',
    description: 'Excel para leer y CSV para su ERP. Sin filtros se exporta todo. Nunca incluyen datos de pacientes.',
    download: (kind: string, format: string) => `Descargar ${kind} en ${format}`,
    contents: {
      stock: 'Cada unidad, con su almacén y su estado actual. Las fechas filtran por su último cambio.',
      orders: 'Cada pedido, con su estado y su dirección de entrega, por la fecha en que se hizo.',
      'delivery-notes': 'Cada unidad consumida y su factura, si ya la tiene, por fecha de emisión o de anulación.',
      returns: 'Cada unidad, con su motivo y su estado, por fecha de solicitud o de decisión.',
      'stock-events': 'Todo lo que le ha ocurrido a cada unidad, con su fecha y su autor.',
    },
  },
  pt: {
    title: 'Exportar',
    description: 'Excel para ler e CSV para o seu ERP. Sem filtros, exporta-se tudo. Nunca incluem dados de doentes.',
    download: (kind, format) => `Descarregar ${kind} em ${format}`,
    contents: {
      stock: 'Cada unidade, com o armazém e o estado atual. As datas filtram pela última alteração.',
      orders: 'Cada encomenda, com o estado e a morada de entrega, pela data em que foi feita.',
      'delivery-notes': 'Cada unidade consumida e a sua fatura, se já a tiver, por data de emissão ou de anulação.',
      returns: 'Cada unidade, com o motivo e o estado, por data do pedido ou da decisão.',
      'stock-events': 'Tudo o que aconteceu a cada unidade, com a data e o autor.',
    },
  },
});
