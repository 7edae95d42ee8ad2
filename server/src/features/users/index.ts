import { disableUser, editUser, enableUser, removeAdministrator } from './change-account';
import { removeMembership, saveMembership } from './change-membership';
import { getUser, listAdministrators, listUsers } from './list-users';
import { makeAdministrator } from './make-administrator';
import { resendInvitation } from './resend-invitation';

export { makeAdministrator };
export { storeMemberships } from './store-memberships';

export const userHandlers = {
  listUsers,
  getUser,
  editUser,
  saveMembership,
  removeMembership,
  resendInvitation,
  disableUser,
  enableUser,
  listAdministrators,
  inviteAdministrator: makeAdministrator,
  removeAdministrator,
};
