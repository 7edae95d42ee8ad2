import type { Me, Membership } from '@iol/contract';
import { checkAccess, dayIn, type Day, type Permission } from '@iol/domain';
import { createContext, use, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { Session } from './session';
import type { AppDispatch, AppState } from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();

export function useSession<Part>(select: (session: Session) => Part): Part {
  return useSelector((state: AppState) => select(state.session));
}

// A screen draws once more on its way out, after the session or the client has gone.
function useLastKnown<Value>(value: Value | null | undefined): Value {
  const [first] = useState(value);
  const known = value ?? first;
  if (!known) throw new Error('This screen needs a signed-in user and a chosen client');
  return known;
}

export const useMe = (): Me => useLastKnown(useSession(({ me }) => me));

/** What is drawn inside reads and writes for that client, while the rest of the app stays with the chosen one. */
export const ActingFor = createContext<string | null>(null);

export function useClientId(): string | null {
  const chosen = useSession(({ clientId }) => clientId);
  return use(ActingFor) ?? chosen;
}

export function useClient(): Membership {
  const clientId = useClientId();
  return useLastKnown(useSession(({ me }) => me?.memberships.find((each) => each.clientId === clientId)));
}

export const useIsOnline = (): boolean => useSession(({ isOnline }) => isOnline);

export const useIsAllowed = (permission: Permission): boolean => checkAccess(permission, useClient()) === null;

/** In the client's time zone, whatever the device's. */
export function useToday(): Day {
  const { timeZone } = useClient();
  // The selector runs for every row at every action, so it must not be the one to ask Intl.
  const minute = useSession(() => new Date().setUTCSeconds(0, 0));
  return useMemo(() => dayIn(new Date(minute), timeZone), [minute, timeZone]);
}
