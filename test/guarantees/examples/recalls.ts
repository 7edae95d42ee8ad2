async function criteria(clinic) {
  await clinic.nurse.call('confirmImplant', (await clinic.prepareImplant()).confirmation);
  await clinic.stock();
  return { reference: `FSCA-${clinic.code}`, gtins: [clinic.lensProduct.gtin] };
}
const opened = async (clinic, { administrator }) => administrator.call('openRecall', await criteria(clinic));

export const recallExamples = {
  openRecall: criteria,
  previewRecall: criteria,
  amendRecall: async (clinic, world) => ({
    ...(await criteria(clinic)),
    ...(await opened(clinic, world)),
    lots: ['L1'],
  }),
  liftRecall: opened,
  getRecall: opened,
  listRecallUnits: opened,
  getRecallNotice: opened,
  listRecalledUnits: opened,
  listRecalledSurgeries: opened,
  returnRecalledUnits: opened,
};
