import { countReportsToSettle, listReports } from './list-reports';
import { reportImplant } from './report-implant';
import { settleReport } from './settle-report';

export const reportHandlers = { countReportsToSettle, listReports, reportImplant, settleReport };
