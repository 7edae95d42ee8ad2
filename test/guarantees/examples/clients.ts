import { clientRowOf } from '../../support/set-up';
import { accountExamples } from './account';

const onBehalf = (example) => async (clinic) => ({ ...(await example(clinic)), clientId: clinic.id });

export const clientExamples = {
  getClient: ({ id }) => ({ clientId: id }),
  createClient: () => clientRowOf(),
  editClient: ({ id }) => clientRowOf({ clientId: id }),
  addWarehouse: ({ id }) => ({ clientId: id, name: 'Farmacia' }),
  renameWarehouse: ({ warehouseIds: [id] }) => ({ id, name: 'Farmacia' }),
  addClientAddress: onBehalf(accountExamples.addAddress),
  editClientAddress: onBehalf(accountExamples.editAddress),
  deleteClientAddress: onBehalf(accountExamples.deleteAddress),
};
