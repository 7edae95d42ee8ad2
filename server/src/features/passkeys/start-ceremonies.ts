import { MAX_PASSKEYS } from '@iol/contract';
import type { Answer, PublicScope } from '../../http/handler';
import { accept, refuse, type UserScope } from '../../scope';
import { issueChallenge } from './challenges';
import { lockOwner } from './lock-owner';
import { ALGORITHMS, relyingPartyId, userHandleOf } from './relying-party';

/** The device offers the passkeys it holds, so nothing here tells who has an account. */
export function startPasskeySignIn(scope: PublicScope): Answer<'startPasskeySignIn'> {
  const rpId = relyingPartyId(scope.settings);
  return Promise.resolve(accept({ ...issueChallenge(scope), rpId, userVerification: 'required' }));
}

export async function startAddingPasskey(scope: UserScope): Answer<'startAddingPasskey'> {
  const { actor, settings } = scope;
  const { email, credentialIds } = await lockOwner(scope);
  // Refused this early, no device is left holding a key that we never took.
  if (credentialIds.length >= MAX_PASSKEYS) return refuse('too_many_passkeys');

  const type = 'public-key';
  return accept({
    ...issueChallenge(scope, actor.id),
    rp: { id: relyingPartyId(settings), name: settings.SUPPLIER_NAME },
    user: { id: userHandleOf(actor.id), name: email, displayName: actor.name },
    pubKeyCredParams: ALGORITHMS.map((alg) => ({ type, alg })),
    // No `transports`: react-native-passkey cannot decode a list of them on iOS.
    excludeCredentials: credentialIds.map((id) => ({ type, id })),
    authenticatorSelection: { residentKey: 'required', requireResidentKey: true, userVerification: 'required' },
    attestation: 'none',
  });
}
