import { abandonCount } from './abandon-count';
import { closeCount } from './close-count';
import { getCountPdf } from './get-count-pdf';
import { getCountSheet } from './get-count-sheet';
import { getCountReport, listCounts } from './read-counts';
import { getCountReview } from './review';
import { listCountScans, saveCountScans } from './scans';
import { startCount } from './start-count';

export const countHandlers = {
  abandonCount,
  closeCount,
  getCountPdf,
  getCountReport,
  getCountReview,
  getCountSheet,
  listCounts,
  listCountScans,
  saveCountScans,
  startCount,
};
