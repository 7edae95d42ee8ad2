export const usagesOf = (clinic, surgery) => clinic.nurse.call('listUsages', { id: surgery.id });

/** A confirmed implant. `implant` is the input that names it in a correction. */
export async function confirmedImplant(clinic, { restock = false, ...details } = {}) {
  const prepared = await clinic.prepareImplant(details);
  await clinic.nurse.call('confirmImplant', { ...prepared.confirmation, restock });
  const { id, note } = (await usagesOf(clinic, prepared.surgery)).implants.at(-1);
  return { ...prepared, note, implant: { id, surgeryId: prepared.surgery.id } };
}

/** Reports that code as implanted at a new surgery. */
export async function reportedImplant(clinic, code, input = {}) {
  const surgery = await clinic.schedule();
  const report = { surgeryId: surgery.id, lens: { code }, reason: 'Ya estaba en el ojo', ...input };
  return { ...(await clinic.nurse.call('reportImplant', report)), surgery, report };
}

export const restocksOf = async (clinic) => (await clinic.orders()).filter(({ origin }) => origin === 'restock');
