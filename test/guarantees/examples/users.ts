import { buildAdministrator } from '../../support/clinic';
import { membershipRowOf, personOf } from '../../support/set-up';

const theNurse = ({ nurse }) => ({ id: nurse.id });

export const userExamples = {
  getUser: theNurse,
  editUser: ({ nurse }) => ({ id: nurse.id, fullName: 'Inés Soler' }),
  saveMembership: (clinic) => membershipRowOf(clinic),
  removeMembership: ({ id, nurse }) => ({ id: nurse.id, clientId: id }),
  resendInvitation: theNurse,
  disableUser: theNurse,
  enableUser: theNurse,
  inviteAdministrator: personOf,
  removeAdministrator: async (_, { server }) => ({ id: (await buildAdministrator(server)).id }),
};
