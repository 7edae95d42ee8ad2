import { addPasskey } from './add-passkey';
import { listPasskeys } from './list-passkeys';
import { removePasskey } from './remove-passkey';
import { startAddingPasskey, startPasskeySignIn } from './start-ceremonies';
import { verifyPasskey } from './verify-passkey';

export const passkeyHandlers = {
  startPasskeySignIn,
  verifyPasskey,
  listPasskeys,
  startAddingPasskey,
  addPasskey,
  removePasskey,
};
export { serveAppAssociations } from './serve-app-associations';
