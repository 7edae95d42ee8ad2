import { amendRecall, liftRecall, openRecall, previewRecall } from './change-recall';
import { listRecallUnits } from './list-recall-units';
import { listRecalledSurgeries } from './list-recalled-surgeries';
import { getRecallNotice, listRecallNotices } from './read-notices';
import { countRecalledStock, getRecall, listRecallableProducts, listRecalls } from './read-recalls';
import { returnRecalledUnits } from './return-recalled-units';

export const recallHandlers = {
  amendRecall,
  countRecalledStock,
  getRecall,
  getRecallNotice,
  liftRecall,
  listRecallableProducts,
  listRecalledSurgeries,
  listRecalledUnits: listRecallUnits,
  listRecallNotices,
  listRecalls,
  listRecallUnits,
  openRecall,
  previewRecall,
  returnRecalledUnits,
};
export { watchRecalls, watchRecallsOfReported } from './watch-recalls';
export { underOpenRecalls } from './reach';
