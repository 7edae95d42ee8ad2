export const stockExamples = {
  traceUnit: async (clinic) => ({ id: (await clinic.stock()).id }),
  correctUnit: async (clinic) => ({ id: (await clinic.stock()).id, lot: 'L2301', reason: 'Leído en la caja' }),
};
