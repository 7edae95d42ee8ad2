/** A surgery whose planned lens has neither a unit nor an order. */
async function unsupplied(clinic) {
  const { id } = await clinic.schedule({ plan: clinic.lensProduct });
  const { version, plan, openOrders } = await clinic.nurse.call('getSurgery', { id });
  await clinic.nurse.call('cancelOrder', { id: openOrders[0].id });
  return { id, version, planLineId: plan[0].id };
}

async function lensChoice(clinic) {
  const { id, planLineId } = await unsupplied(clinic);
  return { surgeryId: id, planLineId, productId: (await clinic.stock()).product.id };
}

const asRead = async (clinic) => ({ id: (await clinic.schedule()).id, version: 1 });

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
  updateSurgery: async (clinic) => ({ ...(await clinic.schedule()), version: 1, surgeonId: clinic.surgeon.id }),
  cancelSurgery: asRead,
  closeSurgery: asRead,
  async reopenSurgery(clinic) {
    const surgery = await asRead(clinic);
    await clinic.nurse.call('closeSurgery', surgery);
    return { ...surgery, version: 2 };
  },
  listSurgeons: () => ({}),
  confirmPlan: asRead,
  removeFromPlan: unsupplied,
  makePrimary: unsupplied,
  takeFromShelf: lensChoice,
  cancelOrder: (clinic) => clinic.nurse.call('requestLens', { productId: clinic.lensProduct.id }),
  async listOrders(clinic) {
    await clinic.schedule({ plan: clinic.lensProduct });
    return { from: clinic.today(), to: clinic.today() };
  },
  requestLens: async (clinic) => ({
    ...(await lensChoice(clinic)),
    addressId: (await clinic.manager.call('listAddresses')).items.find(({ kind }) => kind === 'shipping').id,
  }),
};
