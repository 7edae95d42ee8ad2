import { listClients } from './list-clients';

export const clientHandlers = { listClients };
