import { buildClinic } from '../../support/clinic';
import { addMember } from '../../support/shelf';

const oneLine = async (clinic) => [{ stockItemId: (await clinic.stock()).id }];

export const repStockExamples = {
  adjustStock: async (clinic) => ({ lines: await oneLine(clinic), finding: 'missing', comment: 'Recuento' }),
  async transferStock(clinic, { server }) {
    const receiver = await buildClinic(server);
    await addMember(server, receiver, clinic.rep, 'rep');
    return { lines: await oneLine(clinic), toWarehouseId: receiver.warehouseIds[0] };
  },
};
