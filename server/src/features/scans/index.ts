import { identifyScan } from './identify-scan';

export const scanHandlers = { identifyScan };
export { identifyAsGiven } from './identify-as-given';
export { identify } from './identify-scan';
