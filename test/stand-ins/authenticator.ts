import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const flags = { present: 0x01, verified: 0x04, holdsKey: 0x40 };

const sha256 = (data) => createHash('sha256').update(data).digest();
const encoded = (bytes) => Buffer.from(bytes).toString('base64url');

function coseKeyOf(publicKey) {
  const { x, y } = publicKey.export({ format: 'jwk' });
  return isoCBOR.encode(
    new Map([
      [1, 2], // An elliptic-curve key,
      [3, -7], // for ES256,
      [-1, 1], // on P-256.
      [-2, new Uint8Array(Buffer.from(x, 'base64url'))],
      [-3, new Uint8Array(Buffer.from(y, 'base64url'))],
    ]),
  );
}

function authenticatorData({ rpId, isVerified = true, counter = 0 }, ...key) {
  const state = Buffer.alloc(5);
  state.writeUInt8(flags.present | (isVerified ? flags.verified : 0) | (key.length > 0 ? flags.holdsKey : 0));
  state.writeUInt32BE(counter, 1);
  return Buffer.concat([sha256(rpId), state, ...key]);
}

/** A device that holds one passkey. Each act takes the server's options, and what a test wants done otherwise. */
export function softwareAuthenticator(usualOrigin) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const id = randomBytes(16);
  const clientData = (type, { challenge, origin = usualOrigin }) => JSON.stringify({ type, challenge, origin });
  let userHandle;

  return {
    create(options, { fmt = 'none', attStmt = new Map(), ...otherwise } = {}) {
      const facts = { ...options, rpId: options.rp.id, ...otherwise };
      const key = [Buffer.alloc(16), Buffer.from([0, id.length]), id, coseKeyOf(publicKey)];
      const authData = new Uint8Array(authenticatorData(facts, ...key));
      userHandle = options.user.id;
      const response = {
        clientDataJSON: encoded(clientData('webauthn.create', facts)),
        attestationObject: encoded(isoCBOR.encode(new Map(Object.entries({ fmt, attStmt, authData })))),
      };
      return { id: encoded(id), response };
    },

    get(options, otherwise) {
      const facts = { ...options, userHandle, ...otherwise };
      const [data, client] = [authenticatorData(facts), clientData('webauthn.get', facts)];
      const response = {
        clientDataJSON: encoded(client),
        authenticatorData: encoded(data),
        signature: encoded(sign('sha256', Buffer.concat([data, sha256(client)]), privateKey)),
        userHandle: facts.userHandle,
      };
      return { id: encoded(id), response };
    },
  };
}
