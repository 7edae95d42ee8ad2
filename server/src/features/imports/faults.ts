import { MAX_IMPORT_ROWS, type Translations } from '@iol/domain';

export type Fault = Translations<string>;

/** Thrown by whatever reads a file or a cell, with the cause in the user's words. */
export class Unreadable extends Error {
  constructor(
    readonly fault: Fault,
    readonly row: number | null = null,
  ) {
    super('Unreadable input');
  }
}

export const fileFaults = {
  notATable: {
    es: 'El archivo no es un CSV ni un libro XLSX, o está dañado. Guárdelo de nuevo como XLSX, sin contraseña.',
    pt: 'O ficheiro não é um CSV nem um livro XLSX, ou está danificado. Guarde-o de novo como XLSX, sem palavra-passe.',
  },
  unpacksTooLarge: {
    es: 'El libro ocupa demasiado al descomprimirse. Divídalo o guárdelo como CSV.',
    pt: 'O livro é demasiado grande depois de descomprimido. Divida-o ou guarde-o como CSV.',
  },
  tooManyRows: {
    es: `El archivo tiene más de ${MAX_IMPORT_ROWS.toLocaleString('es-ES')} filas. Divídalo en varios.`,
    pt: `O ficheiro tem mais de ${MAX_IMPORT_ROWS.toLocaleString('pt-PT')} linhas. Divida-o em vários.`,
  },
  brokenQuotes: {
    es: 'Esta fila abre unas comillas que no se cierran bien, o es demasiado larga',
    pt: 'Esta linha abre aspas que não fecham corretamente, ou é demasiado longa',
  },
  noHeadings: {
    es: 'No se encuentra la fila de encabezados. Compruebe el tipo de importación y use los de su plantilla.',
    pt: 'Não foi encontrada a linha de cabeçalhos. Verifique o tipo de importação e use os do respetivo modelo.',
  },
  severalSheets: {
    es: 'Varias hojas del libro tienen estos encabezados. Deje solo la que quiere importar.',
    pt: 'Várias folhas do livro têm estes cabeçalhos. Deixe apenas a que pretende importar.',
  },
  missingColumn: ({ es, pt }: Translations<string>): Fault => ({
    es: `Falta la columna «${es}»`,
    pt: `Falta a coluna «${pt}»`,
  }),
  repeatedColumn: { es: 'Esta columna está repetida', pt: 'Esta coluna está repetida' },
  misspeltColumn: ({ es, pt }: Translations<string>): Fault => ({
    es: `Encabezado desconocido. Si es «${es}», escríbalo así; si no, quite la columna.`,
    pt: `Cabeçalho desconhecido. Se for «${pt}», escreva-o assim; caso contrário, retire a coluna.`,
  }),
  extraCells: {
    es: 'La fila tiene más celdas que encabezados. Un valor que contiene el separador debe ir entre comillas.',
    pt: 'A linha tem mais células do que cabeçalhos. Um valor que contém o separador deve ficar entre aspas.',
  },
  otherInvoiceValue: {
    es: 'Otra línea de la misma factura da otro valor. Este dato es de toda la factura y se repite en cada línea.',
    pt: 'Outra linha da mesma fatura dá outro valor. Este dado é de toda a fatura e repete-se em cada linha.',
  },
};

export const cellFaults = {
  lostDigits: {
    es: 'Excel lo ha pasado a notación científica y ha perdido cifras. Dé formato de texto a la columna y escríbalo de nuevo.',
    pt: 'O Excel converteu-o em notação científica e perdeu algarismos. Formate a coluna como texto e escreva-o de novo.',
  },
  becameDate: {
    es: 'Excel lo ha convertido en una fecha. Dé formato de texto a la columna y escríbalo de nuevo.',
    pt: 'O Excel converteu-o numa data. Formate a coluna como texto e escreva-o de novo.',
  },
  formulaError: {
    es: 'La celda tiene una fórmula con error o sin calcular',
    pt: 'A célula tem uma fórmula com erro ou por calcular',
  },
  lostLetters: {
    es: 'Hay letras dañadas. Corríjalas y guarde el archivo como CSV UTF-8.',
    pt: 'Há letras danificadas. Corrija-as e guarde o ficheiro como CSV UTF-8.',
  },
  notANumber: { es: 'No es un número. Ejemplo: 21,50.', pt: 'Não é um número. Exemplo: 21,50.' },
  notWhole: { es: 'Debe ser un número entero', pt: 'Deve ser um número inteiro' },
  notCents: { es: 'Redondee el importe a dos decimales', pt: 'Arredonde o valor a duas casas decimais' },
  ambiguousNumber: {
    es: 'Es ambiguo: el signo puede separar miles o decimales. Escríbalo sin separador de miles (1234) o con un decimal más (1,2340).',
    pt: 'É ambíguo: o sinal pode separar milhares ou decimais. Escreva-o sem separador de milhares (1234) ou com mais uma casa decimal (1,2340).',
  },
  ambiguousRate: {
    es: 'Es ambiguo: puede ser un porcentaje o una fracción. Escríbalo con su signo, como 21 %.',
    pt: 'É ambíguo: pode ser uma percentagem ou uma fração. Escreva-o com o sinal, como 23 %.',
  },
  notADay: { es: 'No es una fecha válida. Ejemplo: 31/05/2029.', pt: 'Não é uma data válida. Exemplo: 31/05/2029.' },
  monthFirst: {
    es: 'La fecha tiene el mes delante del día. Escriba toda la columna como día/mes/año.',
    pt: 'A data tem o mês antes do dia. Escreva toda a coluna como dia/mês/ano.',
  },
  noDayOfMonth: {
    es: 'A la fecha le falta el día. Ejemplo: 31/05/2029.',
    pt: 'Falta o dia na data. Exemplo: 31/05/2029.',
  },
  unformattedDay: {
    es: 'Es un número y no una fecha. Dé formato de fecha a la columna.',
    pt: 'É um número e não uma data. Formate a coluna como data.',
  },
  universalTime: {
    es: 'Con una hora UTC, el día depende de la zona horaria. Escriba solo la fecha.',
    pt: 'Com uma hora UTC, o dia depende do fuso horário. Escreva apenas a data.',
  },
  notAGtin: {
    es: 'No es un GTIN válido. Revise sus cifras y el dígito de control.',
    pt: 'Não é um GTIN válido. Reveja os algarismos e o dígito de controlo.',
  },
  notAChoice: ({ es, pt }: Translations<string>): Fault => ({
    es: `Use uno de estos valores: ${es}`,
    pt: `Use um destes valores: ${pt}`,
  }),
  unknownProduct: { es: 'Este GTIN no está en el catálogo', pt: 'Este GTIN não está no catálogo' },
  unknownClient: { es: 'No hay ningún cliente con este código', pt: 'Não há nenhum cliente com este código' },
  lookalikeClient: (code: string): Fault => ({
    es: `Solo difiere del cliente «${code}» en mayúsculas o ceros iniciales. Escríbalo igual.`,
    pt: `Só difere do cliente «${code}» em maiúsculas ou zeros à esquerda. Escreva-o da mesma forma.`,
  }),
};
