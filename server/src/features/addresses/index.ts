import { listAddresses } from './list-addresses';

export const addressHandlers = { listAddresses };
