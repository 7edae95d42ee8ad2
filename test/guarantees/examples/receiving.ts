import { ship } from '../../support/shipments';

const lostShipment = async (clinic, { administrator }) => ({
  id: (await ship(administrator, clinic)).id,
  rest: 'missing',
});

export const receivingExamples = {
  getIncomingShipment: async (clinic, { administrator }) => ({ id: (await ship(administrator, clinic)).id }),
  receiveShipment: lostShipment,
  receiveUnit: async (clinic, { administrator }) => ({ id: (await ship(administrator, clinic)).lines[0].id }),
  async reviewReceivingDifference(clinic, world) {
    await clinic.nurse.call('receiveShipment', await lostShipment(clinic, world));
    const { items } = await world.administrator.call('listReceivingDifferences', { clientId: clinic.id });
    return { id: items[0].id };
  },
};
