import { abandonCount } from './abandon-count';
import { closeCount } from './close-count';
import { getCountPdf } from './get-count-pdf';
import { getCountSheet } from './get-count-sheet';
import { getClientCount, getClientCountPdf, listClientCounts } from './read-client-counts';
import { getCountReport, listCounts } from './read-counts';
import { getCountReview } from './review';
import { listCountScans, saveCountScans } from './scans';
import { startCount } from './start-count';

export const countHandlers = {
  abandonCount,
  closeCount,
  getClientCount,
  getClientCountPdf,
  getCountPdf,
  getCountReport,
  getCountReview,
  getCountSheet,
  listClientCounts,
  listCounts,
  listCountScans,
  saveCountScans,
  startCount,
};
