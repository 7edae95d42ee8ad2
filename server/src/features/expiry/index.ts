import { countExpiring, listExpiring } from './read-expiring';
import { returnExpiring } from './return-expiring';

export const expiryHandlers = { countExpiring, listExpiring, returnExpiring };
export { mailExpiring } from './mail-expiring';
