import { permissions } from '@iol/domain';
import * as z from 'zod';
import { after, created, nothing, pageOf } from '../fields';
import { defineRefusals, defineRoutes } from '../route';
import {
  oneRecall,
  pageOfRecalledUnits,
  recalledDeviceShape,
  recalledUnitShape,
  recallShape,
  recallTally,
} from './recalls';
import { surgeryHeadingShape } from './surgeries';

const recallNotice = recallShape.extend({ tally: recallTally });
export type RecallNotice = z.infer<typeof recallNotice>;

const recalledSurgery = surgeryHeadingShape.extend({ devices: z.array(recalledDeviceShape) });

// A recall is a matter of safety, so none of these needs a module.
export const recallNoticeRoutes = defineRoutes({
  listRecallNotices: {
    method: 'GET',
    path: '/recalls',
    summary: 'The open recalls that affect this client, the newest first',
    access: permissions.anyMember,
    input: nothing,
    output: z.object({ items: z.array(recallNotice) }),
  },
  getRecallNotice: {
    method: 'GET',
    path: '/recalls/:id',
    summary: "A recall, with this client's units counted by status",
    access: permissions.anyMember,
    input: oneRecall,
    output: recallNotice,
  },
  listRecalledUnits: {
    method: 'GET',
    path: '/recalls/:id/units',
    summary: "This client's units that a recall covers, those on the shelf first",
    access: permissions.anyMember,
    input: pageOfRecalledUnits,
    output: pageOf(recalledUnitShape),
  },
  listRecalledSurgeries: {
    method: 'GET',
    path: '/recalls/:id/surgeries',
    summary: 'The surgeries that used a recalled lens or injector, the latest first',
    access: permissions.recalledSurgeries,
    input: oneRecall.extend({ after }),
    output: pageOf(recalledSurgery),
  },
  returnRecalledUnits: {
    method: 'POST',
    path: '/recalls/:id/return',
    summary: "Ask the supplier to take back all of a recall's units on the shelf, as one return",
    access: permissions.anyMember,
    input: oneRecall,
    output: created,
  },
});

export const recallNoticeRefusals = defineRefusals({
  no_recalled_units: {
    status: 409,
    es: 'Ya no queda en el almacén ninguna unidad de esta retirada',
    pt: 'Já não há no armazém nenhuma unidade desta recolha',
  },
});
