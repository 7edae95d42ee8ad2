const targetOf = ({ lensProduct }) => ({ model: lensProduct.model, from: '20', to: '22', units: 2 });

export const targetExamples = {
  async listPowerLevels(clinic) {
    await clinic.stock();
  },
  setTargets: targetOf,
  async orderMissing(clinic) {
    await clinic.manager.call('setTargets', targetOf(clinic));
    return { lines: [{ productId: clinic.lensProduct.id, qty: 2 }] };
  },
};
