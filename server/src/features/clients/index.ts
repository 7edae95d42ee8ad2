import { listClients } from './list-clients';

export { storeClients } from './store-clients';

export const clientHandlers = { listClients };
