import { identifyScan } from './identify-scan';

export const scanHandlers = { identifyScan };
export { identify } from './identify-scan';
