async function stockExpiring(clinic) {
  await clinic.stock(clinic.lensProduct, { expiry: '2020-01-31' });
  return { window: 'expired' };
}

export const expiryExamples = {
  listExpiring: stockExpiring,
  returnExpiring: async (clinic) => ({ ...(await stockExpiring(clinic)), units: 1 }),
};
