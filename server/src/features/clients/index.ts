import { addClientAddress, deleteClientAddress, editClientAddress } from './change-addresses';
import { addWarehouse, renameWarehouse } from './change-warehouses';
import { getClient, listClients } from './list-clients';
import { createClient, editClient } from './save-client';

export { storeClients } from './store-clients';

export const clientHandlers = {
  listClients,
  getClient,
  createClient,
  editClient,
  addWarehouse,
  renameWarehouse,
  addClientAddress,
  editClientAddress,
  deleteClientAddress,
};
