import { translations, words, type Language, type Translations } from '@iol/domain';
import { useSession } from '../api';

const commonStrings = translations({
  es: {
    title: 'Administración',
    language: 'Idioma',
    menu: 'Menú',
    signOut: 'Cerrar sesión',
    save: 'Guardar',
    saved: 'Guardado',
    back: 'Volver',
    close: 'Cerrar',
    clear: 'Borrar',
    edit: 'Editar',
    actions: 'Acciones',
    search: 'Buscar',
    client: 'Cliente',
    status: 'Estado',
    loading: 'Cargando',
    loadMore: 'Mostrar más',
    tryAgain: 'Reintentar',
  },
  pt: {
    title: 'Administração',
    language: 'Idioma',
    menu: 'Menu',
    signOut: 'Terminar sessão',
    save: 'Guardar',
    saved: 'Guardado',
    back: 'Voltar',
    close: 'Fechar',
    clear: 'Limpar',
    edit: 'Editar',
    actions: 'Ações',
    search: 'Pesquisar',
    client: 'Cliente',
    status: 'Estado',
    loading: 'A carregar',
    loadMore: 'Mostrar mais',
    tryAgain: 'Tentar novamente',
  },
});

export const useLanguage = (): Language => useSession().language;

export const useStrings = <Strings>(tables: Translations<Strings>): Strings => tables[useLanguage()];

export const useWords = (): (typeof words)[Language] => useStrings(words);

export const useCommonStrings = (): (typeof commonStrings)[Language] => useStrings(commonStrings);
