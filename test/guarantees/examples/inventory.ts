export const inventoryExamples = {
  async listUnitsOfPower(clinic) {
    const { warehouseId, productId } = await clinic.stock();
    return { warehouseId, productId };
  },
  async getInventory(clinic) {
    await clinic.stock();
  },
  async listMissingOrDamaged(clinic) {
    const lines = [{ stockItemId: (await clinic.stock()).id }];
    await clinic.rep.call('adjustStock', { lines, finding: 'missing', comment: 'Recuento' });
  },
  searchInventory: async (clinic) => ({ text: (await clinic.stock()).serial.slice(0, 2) }),
  getUnit: async (clinic) => ({ id: (await clinic.stock()).id }),
};
