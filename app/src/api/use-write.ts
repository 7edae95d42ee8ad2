import {
  appRoutes,
  createKeyKeeper,
  type Input,
  type KeyKeeper,
  type Output,
  type Route,
  type WriteName,
} from '@iol/contract';
import { v4 as newId } from 'uuid';
import { call } from './call';
import { session } from './session';
import { useAttempt, type Attempt } from './use-attempt';
import { useAppDispatch, useClientId, useSession } from './use-session';

export type Write<Name extends WriteName> = Attempt<Input<Name>, Output<Name>>;

// Not in a component's state: a sheet that is closed after a lost reply, and opened again, must send the same key.
const keyKeepers = new Map<string, KeyKeeper>();

function keyKeeperOf(owner: string, name: WriteName): KeyKeeper {
  const keeper = keyKeepers.get(owner + name) ?? createKeyKeeper(newId, (appRoutes as Record<string, Route>)[name]);
  keyKeepers.set(owner + name, keeper);
  return keeper;
}

/**
 * It never retries by itself. When the user tries again after a lost reply, the server gives the first answer. Work that
 * outlives a restart brings its own `keptKey`.
 */
export function useWrite<Name extends WriteName>(name: Name, keptKey?: string): Write<Name> {
  const dispatch = useAppDispatch();
  const clientId = useClientId() ?? undefined;
  const userId = useSession(({ me }) => me?.id);

  return useAttempt(async (input) => {
    const withKey = keyKeeperOf(`${userId}/${clientId}/`, name);
    try {
      return await withKey(input, (key) => dispatch(call(name, input, { clientId, idempotencyKey: keptKey ?? key })));
    } finally {
      // A refusal, too, often means that the screen is out of date.
      dispatch(session.actions.outdated());
    }
  });
}
