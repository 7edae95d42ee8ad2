export { makeAdministrator } from './make-administrator';
export { storeMemberships } from './store-memberships';

export const userHandlers = {};
