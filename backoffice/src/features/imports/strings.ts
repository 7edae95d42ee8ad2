import { MAX_IMPORT_ERRORS, MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS, translations } from '@iol/domain';

export const strings = translations({
  es: {
    title: 'Importar',
    description: 'Un archivo entra entero o no entra, y repetirlo no cambia nada. Antes verá una vista previa.',
    about: {
      clients:
        'Una fila por cliente, identificado por su código. Separe los módulos con «|». Un cliente nuevo recibe esta dirección para entregas y facturas.',
      users:
        'Una fila por persona y cliente. «Cliente» es su código. Las personas nuevas reciben una invitación por correo.',
      products:
        'Una fila por GTIN, de tipo lente o inyector. Una lente lleva dioptría, y es precargada o indica los GTIN de sus inyectores, separados por «|».',
      stock:
        'Lo que ya está en las clínicas: una fila por número de serie, o por lote con su cantidad y documento. «Cliente» es su código. Los almacenes nuevos se crean.',
      shipments:
        'Lo que va de camino: una fila por número de serie, o por lote con su cantidad. Las filas de un mismo cliente y documento forman un envío.',
      invoices:
        'Una fila por línea de factura, con los datos y el total de la factura repetidos en cada una. También admite Facturae y UBL en XML.',
    },
    required: 'Columnas obligatorias',
    optional: 'Opcionales',
    template: (format: string) => `Plantilla ${format}`,
    choose: 'Elegir archivo',
    limits: `CSV o XLSX, hasta ${MAX_IMPORT_MEGABYTES} MB y ${MAX_IMPORT_ROWS.toLocaleString('es-ES')} filas`,
    xmlClient: 'Cliente de la factura',
    stage: {
      sending: 'Enviando el archivo',
      waiting: 'Esperando a que termine otra importación',
      reading: 'Leyendo las filas',
      checking: 'Comprobando los datos',
      storing: 'Guardando',
    },
    preview: 'Vista previa: aún no se ha guardado nada',
    nothingToDo: 'Este archivo no cambia nada',
    done: 'Importación terminada',
    counts: { created: 'Nuevos', updated: 'Modificados', unchanged: 'Sin cambios' },
    ignored: 'Estas columnas no se importan',
    confirm: 'Confirmar la importación',
    sample: 'Así se han leído las primeras filas',
    row: 'Fila',
    column: 'Columna',
    problem: 'Problema',
    fixIt: 'Corríjalo y elíjalo de nuevo.',
    firstErrors: `Se muestran los ${MAX_IMPORT_ERRORS} primeros errores.`,
  },
  pt: {
    title: 'Importar',
    description:
      'Um ficheiro entra inteiro ou não entra, e repeti-lo não altera nada. Antes verá uma pré-visualização.',
    about: {
      clients:
        'Uma linha por cliente, identificado pelo código. Separe os módulos com «|». Um cliente novo fica com esta morada para entregas e faturas.',
      users:
        'Uma linha por pessoa e cliente. «Cliente» é o respetivo código. As pessoas novas recebem um convite por e-mail.',
      products:
        'Uma linha por GTIN, do tipo lente ou injetor. Uma lente tem dioptria, e é pré-carregada ou indica os GTIN dos seus injetores, separados por «|».',
      stock:
        'O que já está nas clínicas: uma linha por número de série, ou por lote com quantidade e documento. «Cliente» é o respetivo código. Os armazéns novos são criados.',
      shipments:
        'O que vai a caminho: uma linha por número de série, ou por lote com a quantidade. As linhas do mesmo cliente e documento formam um envio.',
      invoices:
        'Uma linha por artigo faturado, com os dados e o total da fatura repetidos em cada uma. Também aceita Facturae e UBL em XML.',
    },
    required: 'Colunas obrigatórias',
    optional: 'Opcionais',
    template: (format) => `Modelo ${format}`,
    choose: 'Escolher ficheiro',
    limits: `CSV ou XLSX, até ${MAX_IMPORT_MEGABYTES} MB e ${MAX_IMPORT_ROWS.toLocaleString('pt-PT')} linhas`,
    xmlClient: 'Cliente da fatura',
    stage: {
      sending: 'A enviar o ficheiro',
      waiting: 'A aguardar o fim de outra importação',
      reading: 'A ler as linhas',
      checking: 'A verificar os dados',
      storing: 'A guardar',
    },
    preview: 'Pré-visualização: ainda nada foi guardado',
    nothingToDo: 'Este ficheiro não altera nada',
    done: 'Importação concluída',
    counts: { created: 'Novos', updated: 'Alterados', unchanged: 'Sem alterações' },
    ignored: 'Estas colunas não são importadas',
    confirm: 'Confirmar a importação',
    sample: 'As primeiras linhas foram lidas assim',
    row: 'Linha',
    column: 'Coluna',
    problem: 'Problema',
    fixIt: 'Corrija-o e escolha-o de novo.',
    firstErrors: `São mostrados os primeiros ${MAX_IMPORT_ERRORS} erros.`,
  },
});
