import { scanOf, startCount } from '../../support/counts';

const counting = async (clinic) => startCount(clinic, [await clinic.stock(), await clinic.stock()].slice(1));
const open = async (clinic) => ({ id: (await counting(clinic)).id });
const closing = async (clinic) => (await counting(clinic)).closing();

async function closed(clinic) {
  const input = await closing(clinic);
  await clinic.rep.call('closeCount', input);
  return { id: input.id };
}

export const countExamples = {
  startCount: (clinic) => ({ warehouseId: clinic.warehouseIds[0] }),
  getCountSheet: open,
  listCountScans: open,
  saveCountScans: async (clinic) => ({ ...(await open(clinic)), scans: [scanOf(await clinic.stock())] }),
  getCountReview: open,
  closeCount: closing,
  abandonCount: open,
  getCountReport: closed,
  getCountPdf: closed,
  getClientCount: closed,
  getClientCountPdf: closed,
};
