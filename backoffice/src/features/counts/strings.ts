import { countWords, translations } from '@iol/domain';

export const strings = translations({
  es: {
    ...countWords.es,
    description: 'Lo que sus delegados encontraron al contar cada almacén, y lo que ajustaron.',
    empty: 'No hay recuentos cerrados. Sus delegados los hacen desde la aplicación.',
    differences: 'Diferencias',
  },
  pt: {
    ...countWords.pt,
    description: 'O que os seus delegados encontraram ao contar cada armazém, e os acertos que fizeram.',
    empty: 'Não há contagens fechadas. Os seus delegados fazem-nas na aplicação.',
    differences: 'Diferenças',
  },
});
