import type { Route } from '../route';
import { failureOf, isAnswered } from './api-error';

export type KeyKeeper = <Answer>(input: unknown, send: (idempotencyKey: string) => Promise<Answer>) => Promise<Answer>;

/** Makes an `Idempotency-Key` when the user decides, and keeps it for that input until the server has answered. */
export function createKeyKeeper(newKey: () => string, route?: Pick<Route, 'method'>): KeyKeeper {
  const unanswered = new Map<string, string>();
  return async (input, send) => {
    const decision = JSON.stringify(input);
    const key = unanswered.get(decision) ?? newKey();
    unanswered.delete(decision);
    // Setting A, B, then A again must end on A, so an edit outdates the earlier ones' keys.
    if (route?.method === 'PUT' || route?.method === 'PATCH') unanswered.clear();
    try {
      return await send(key);
    } catch (error) {
      if (!isAnswered(failureOf(error))) unanswered.set(decision, key);
      throw error;
    }
  };
}
