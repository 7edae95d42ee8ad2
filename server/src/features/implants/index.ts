import { checkScan } from './check-scan';
import { confirmImplant } from './confirm-implant';

export const implantHandlers = { checkScan, confirmImplant };
