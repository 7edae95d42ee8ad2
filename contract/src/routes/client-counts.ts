import * as z from 'zod';
import { acrossClients, ofClient, pageOf, pdfFile } from '../fields';
import { defineRoutes } from '../route';
import { countRoutes } from './counts';

const { input: theCount, output: countReport } = countRoutes.getCountReport;
const clientCount = countReport.extend(ofClient);

export const clientCountRoutes = defineRoutes({
  listClientCounts: {
    method: 'GET',
    path: '/admin/counts',
    summary: "Every client's closed counts, the latest first",
    access: 'supplier',
    input: acrossClients,
    output: pageOf(clientCount.omit({ differences: true }).extend({ differenceQty: z.int() })),
  },
  getClientCount: {
    method: 'GET',
    path: '/admin/counts/:id',
    summary: 'What a closed count of any client found and booked, without the text of codes that name no product',
    access: 'supplier',
    input: theCount,
    output: clientCount,
  },
  getClientCountPdf: {
    method: 'GET',
    path: '/admin/counts/:id/pdf',
    summary: "The report of any client's closed count, to print",
    access: 'supplier',
    input: theCount,
    output: pdfFile,
  },
});
