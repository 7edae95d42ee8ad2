import { getUnitToReturn } from './get-unit-to-return';
import { countPendingReturns, getReturn, listReturns } from './read-returns';
import { requestReturn } from './request-return';
import { withdrawReturn } from './withdraw-return';

export const returnHandlers = {
  countPendingReturns,
  getReturn,
  getUnitToReturn,
  listReturns,
  requestReturn,
  withdrawReturn,
};
export { closeReturnLines, type ClosedUnit } from './close-return-lines';
export { openReturn } from './request-return';
