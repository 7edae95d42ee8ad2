import { createSurgery } from './create-surgery';
import { cancelSurgery, closeSurgery, reopenSurgery } from './end-surgery';
import { getSurgery, listSurgeries } from './read-surgeries';
import { listSurgeons } from './surgeons';
import { updateSurgery } from './update-surgery';

export const surgeryHandlers = {
  cancelSurgery,
  closeSurgery,
  createSurgery,
  getSurgery,
  listSurgeons,
  listSurgeries,
  reopenSurgery,
  updateSurgery,
};
export { changeSurgery, heldUnitIds, lockOpenSurgery, lockSurgery } from './change-surgery';
export { finishSurgery, reopenIfEmpty } from './follow-implants';
export { findSurgery, findSurgeryToCheck, readSurgeries } from './read-surgeries';
export { readSurgeons } from './surgeons';
export { giveUpLenses, releaseUnits } from './give-up-lenses';
