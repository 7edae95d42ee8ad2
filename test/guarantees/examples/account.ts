const address = { kind: 'shipping', line1: 'Plaza Mayor 2', city: 'Toledo', postalCode: '45001', country: 'ES' };

export const accountExamples = {
  setAutoRestock: () => ({ autoRestock: true }),
  addAddress: () => address,
  editAddress: async (clinic) => ({ ...address, ...(await clinic.manager.call('addAddress', address)) }),
  deleteAddress: (clinic) => clinic.manager.call('addAddress', address),
};
