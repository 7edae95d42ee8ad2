import type { Input, Output, WriteName } from '@iol/contract';
import { useId } from 'react';
import { call } from './call';
import { session } from './session';
import { useAttempt, type Attempt } from './use-attempt';
import { useAppDispatch, useClientId, useSession } from './use-session';
import { keyKeeperOf } from './write-keys';

export type Write<Name extends WriteName> = Attempt<Input<Name>, Output<Name>>;

/**
 * It never retries by itself. When the user tries again after a lost reply, the server gives the first answer. Work that
 * outlives a restart brings its own `keptKey`.
 */
export function useWrite<Name extends WriteName>(name: Name, keptKey?: string): Write<Name> {
  const dispatch = useAppDispatch();
  const clientId = useClientId() ?? undefined;
  const userId = useSession(({ me }) => me?.id);
  const place = useId();

  return useAttempt(async (input) => {
    const withKey = keyKeeperOf({ owner: `${userId}/${clientId}/`, name, place });
    try {
      return await withKey(input, (key) => dispatch(call(name, input, { clientId, idempotencyKey: keptKey ?? key })));
    } finally {
      // A refusal, too, often means that the screen is out of date.
      dispatch(session.actions.outdated());
    }
  });
}
