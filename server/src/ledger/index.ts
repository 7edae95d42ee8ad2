export { correctUnits } from './correct-unit';
export { createUnits, reshipUnits, type NewUnit } from './create-units';
export { holdUnits, type Hold } from './hold-units';
export { lockStockEntry } from './lock-stock-entry';
export { lockTwins, lockUnits, lockUnitsOrTwins } from './lock-units';
export { moveUnits, releaseHolds } from './move-units';
export { isAvailable, selectUnits } from './select-units';
export { transferUnits } from './transfer-units';
