import { words, type Language, type Translations } from '@iol/domain';
import { useSession } from '../api';
import { commonStrings } from './common-strings';

export const useLanguage = (): Language => useSession(({ language }) => language);

export const useStrings = <Strings>(tables: Translations<Strings>): Strings => tables[useLanguage()];

export const useWords = (): (typeof words)[Language] => useStrings(words);

export const useCommonStrings = (): (typeof commonStrings)[Language] => useStrings(commonStrings);

export { sentences } from './sentences';
