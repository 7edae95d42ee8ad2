import type { PasskeyAssertion, PasskeyAttestation } from '@iol/contract';
import {
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
  type WebAuthnCredential,
} from '@simplewebauthn/server';
import { decodeAttestationObject, isoBase64URL, isoCBOR } from '@simplewebauthn/server/helpers';
import type { PublicScope } from '../../http/handler';
import type { UserScope } from '../../scope';
import { answeredChallenge, type Challenge } from './challenges';
import { ALGORITHMS, allowedOrigins, relyingPartyId } from './relying-party';

// The library insists on these, and phones leave them out.
const constantFields = { type: 'public-key', clientExtensionResults: {} } as const;

/**
 * Any make of device will do, so its maker's statement is dropped unread. The library would fetch
 * revocation lists from whatever addresses the statement's certificates name.
 */
function withoutStatement(attestationObject: string): string {
  const authData = decodeAttestationObject(isoBase64URL.toBuffer(attestationObject)).get('authData');
  const bare = { fmt: 'none', attStmt: new Map<string, string>(), authData };
  return isoBase64URL.fromBuffer(isoCBOR.encode(new Map(Object.entries(bare))));
}

/** The library refuses by throwing. Its reason is how an operator finds a wrong origin or fingerprint. */
function logRefusal({ ports }: PublicScope | UserScope, error: unknown): null {
  ports.log.warn({ reason: String(error).slice(0, 300) }, 'refused a passkey');
  return null;
}

/** The new key, or null unless a verified user made it here in answer to their own challenge. */
export async function checkAttestation(
  scope: UserScope,
  { id, response }: PasskeyAttestation,
): Promise<{ key: WebAuthnCredential; challenge: Challenge } | null> {
  try {
    const challenge = answeredChallenge(scope, response.clientDataJSON, scope.actor.id);
    const attestationObject = withoutStatement(response.attestationObject);
    const { registrationInfo } = await verifyRegistrationResponse({
      response: { ...constantFields, id, rawId: id, response: { ...response, attestationObject } },
      expectedChallenge: challenge.text,
      expectedOrigin: allowedOrigins(scope.settings),
      expectedRPID: relyingPartyId(scope.settings),
      requireUserVerification: true,
      supportedAlgorithmIDs: ALGORITHMS,
    });
    return registrationInfo?.credential.id === id ? { key: registrationInfo.credential, challenge } : null;
  } catch (error) {
    return logRefusal(scope, error);
  }
}

/** The key's new counter, or null unless a verified user signed one of our challenges here with it. */
export async function checkAssertion(
  scope: PublicScope,
  { id, response }: PasskeyAssertion,
  key: WebAuthnCredential,
): Promise<{ counter: number; challenge: Challenge } | null> {
  try {
    const challenge = answeredChallenge(scope, response.clientDataJSON);
    const { verified, authenticationInfo } = await verifyAuthenticationResponse({
      response: { ...constantFields, id, rawId: id, response },
      credential: key,
      expectedChallenge: challenge.text,
      expectedOrigin: allowedOrigins(scope.settings),
      expectedRPID: relyingPartyId(scope.settings),
      requireUserVerification: true,
    });
    return verified ? { counter: authenticationInfo.newCounter, challenge } : null;
  } catch (error) {
    return logRefusal(scope, error);
  }
}
