import { createSurgery } from './create-surgery';
import { getSurgery, listSurgeries } from './read-surgeries';

export const surgeryHandlers = { createSurgery, getSurgery, listSurgeries };
export { changeSurgery, heldUnitIds, lockSurgery } from './change-surgery';
export { findSurgery, findSurgeryToCheck } from './read-surgeries';
