import { checkScan } from './check-scan';
import { confirmImplant } from './confirm-implant';

export const implantHandlers = { checkScan, confirmImplant };
export { lockToExplant, recordExplant } from './explant';
export { deviceColumns, reportSummary } from './implant-columns';
export { lockImplant, type LockedImplant } from './lock-implant';
export { copyOfLens, keepTypedReason, recordImplant, type LensCopy } from './record-implant';
export { giveBackOrder, restockLens } from './restock-lens';
