import { translations, words, type Language, type Translations } from '@iol/domain';
import { useSession } from '../api';

const commonStrings = translations({
  es: {
    title: 'Administración',
    language: 'Idioma',
    menu: 'Menú',
    signOut: 'Cerrar sesión',
    save: 'Guardar',
    back: 'Volver',
    close: 'Cerrar',
    clear: 'Borrar',
    edit: 'Editar',
    actions: 'Acciones',
    noMatch: 'Sin resultados',
    warehouse: 'Almacén',
    serialOrLot: 'Serie o lote',
    downloadPdf: 'Descargar PDF',
    andMore: (count: number) => `y ${count} más`,
    client: 'Cliente',
    status: 'Estado',
    loading: 'Cargando',
    loadMore: 'Mostrar más',
    tryAgain: 'Reintentar',
    lastUpdated: (when: string) => `Última actualización: ${when}`,
    toFirstPage: 'Ir a la página inicial',
  },
  pt: {
    title: 'Administração',
    language: 'Idioma',
    menu: 'Menu',
    signOut: 'Terminar sessão',
    save: 'Guardar',
    back: 'Voltar',
    close: 'Fechar',
    clear: 'Limpar',
    edit: 'Editar',
    actions: 'Ações',
    noMatch: 'Sem resultados',
    warehouse: 'Armazém',
    serialOrLot: 'Série ou lote',
    downloadPdf: 'Descarregar PDF',
    andMore: (count) => `e mais ${count}`,
    client: 'Cliente',
    status: 'Estado',
    loading: 'A carregar',
    loadMore: 'Mostrar mais',
    tryAgain: 'Tentar novamente',
    lastUpdated: (when) => `Última atualização: ${when}`,
    toFirstPage: 'Ir para a página inicial',
  },
});

export const useLanguage = (): Language => useSession().language;

export const useStrings = <Strings>(tables: Translations<Strings>): Strings => tables[useLanguage()];

export const useWords = (): (typeof words)[Language] => useStrings(words);

export const useCommonStrings = (): (typeof commonStrings)[Language] => useStrings(commonStrings);
