import { lostUnit } from '../../support/losses';

export const lossExamples = {
  async settleLosses(clinic, { administrator }) {
    await lostUnit(clinic);
    const { items } = await administrator.call('listLosses', { clientId: clinic.id });
    return { lossIds: [items[0].id], settlement: 'billed' };
  },
  collectUnits: async (clinic) => ({ stockItemIds: [(await lostUnit(clinic, 'damaged')).id] }),
};
