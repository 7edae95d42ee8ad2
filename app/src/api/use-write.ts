import { appRoutes, createKeyKeeper, type Route, type Input, type Output, type WriteName } from '@iol/contract';
import { useState } from 'react';
import { v4 as newId } from 'uuid';
import { call } from './call';
import { session } from './session';
import { useAttempt, type Attempt } from './use-attempt';
import { useAppDispatch, useClientId } from './use-session';

export type Write<Name extends WriteName> = Attempt<Input<Name>, Output<Name>>;

/**
 * It never retries by itself. When the user tries again after a lost reply, the server gives the first answer. Work that
 * outlives a restart brings its own `keptKey`.
 */
export function useWrite<Name extends WriteName>(name: Name, keptKey?: string): Write<Name> {
  const dispatch = useAppDispatch();
  const clientId = useClientId() ?? undefined;
  const [withKey] = useState(() => createKeyKeeper(newId, (appRoutes as Record<string, Route>)[name]));

  return useAttempt(async (input) => {
    try {
      return await withKey(input, (key) => dispatch(call(name, input, { clientId, idempotencyKey: keptKey ?? key })));
    } finally {
      // A refusal, too, often means that the screen is out of date.
      dispatch(session.actions.outdated());
    }
  });
}
