export const surgeryExamples = {
  async listSurgeries(clinic) {
    await clinic.schedule();
    return { from: clinic.today(), to: clinic.today() };
  },
  getSurgery: async (clinic) => ({ id: (await clinic.schedule()).id }),
  createSurgery: (clinic) => ({
    startsAt: `${clinic.today()}T09:00:00Z`,
    room: 'Q1',
    patientRef: 'P-1',
    eye: 'OS',
    surgeonId: clinic.surgeon.id,
  }),
  takeFromShelf: async (clinic) => ({
    surgeryId: (await clinic.schedule()).id,
    productId: (await clinic.stock()).product.id,
  }),
  async listOrders(clinic) {
    await clinic.schedule({ plan: clinic.lensProduct });
    return { from: clinic.today(), to: clinic.today() };
  },
  requestLens: async (clinic) => ({
    surgeryId: (await clinic.schedule()).id,
    productId: clinic.lensProduct.id,
    addressId: (await clinic.manager.call('listAddresses')).items.find(({ kind }) => kind === 'shipping').id,
  }),
};
