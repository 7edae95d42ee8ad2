import { softwareAuthenticator } from '../../stand-ins/authenticator';

async function addPasskey({ rep }, { server }) {
  return { name: 'Móvil', credential: softwareAuthenticator(server.url).create(await rep.call('startAddingPasskey')) };
}

export const passkeyExamples = {
  addPasskey,
  removePasskey: async (clinic, world) => clinic.rep.call('addPasskey', await addPasskey(clinic, world)),
};
