import type { Scope } from '../../scope';

/** An API token has no session. */
export const isInPerson = (scope: Scope): boolean => 'sessionId' in scope;
