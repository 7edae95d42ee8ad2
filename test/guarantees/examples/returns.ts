const requestReturn = async (clinic) => ({
  lines: [{ stockItemId: (await clinic.stock()).id, reason: 'other', reasonText: 'Cirugía aplazada' }],
});
const pendingReturn = async (clinic) => clinic.nurse.call('requestReturn', await requestReturn(clinic));

export const returnExamples = {
  requestReturn,
  getUnitToReturn: async (clinic) => ({ id: (await clinic.stock()).id }),
  getReturn: pendingReturn,
  withdrawReturn: pendingReturn,
};
