import { appRoutes, createKeyKeeper, type KeyKeeper, type Route, type WriteName } from '@iol/contract';
import { v4 as newId } from 'uuid';

interface Writer {
  /** The user and the client. */
  owner: string;
  name: WriteName;
  /** The screen or sheet that the user acts on. */
  place: string;
}

const REOPENING_MS = 2 * 60_000;
const lastTries = new Map<string, { keeper: KeyKeeper; place: string; at: number }>();

/**
 * After a lost reply the same input keeps its key where it was sent, and in a sheet that is soon opened again. Later, or
 * after any write that succeeded, it is a new decision, which the old key's answer would swallow.
 */
export function keyKeeperOf({ owner, name, place }: Writer): KeyKeeper {
  return async (input, send) => {
    const last = lastTries.get(owner + name);
    const isRetry = last && (last.place === place || Date.now() - last.at < REOPENING_MS);
    const keeper = isRetry ? last.keeper : createKeyKeeper(newId, (appRoutes as Record<string, Route>)[name]);
    lastTries.set(owner + name, { keeper, place, at: Date.now() });

    const answer = await keeper(input, send);
    lastTries.clear();
    return answer;
  };
}
