import { failureOf } from '@iol/contract';
import { useCall } from '../../api';
import type { Draft } from './drafts';

const AS_CREATED = 1;

/** Puts a draft on the server. However often it is repeated, the server has it once. */
export function useDeliver(): (draft: Draft) => Promise<unknown> {
  const call = useCall();

  return async ({ kind, id, edition, input }) => {
    const creation = { idempotencyKey: id };
    if (kind === 'order') return call('requestLens', { ...input, id }, creation);
    try {
      return await call('createSurgery', { ...input, id }, creation);
    } catch (error) {
      if (failureOf(error).code !== 'idempotency_key_reused') throw error;
      // An earlier edition did arrive, though its reply did not.
      return call('updateSurgery', { ...input, id, version: AS_CREATED }, { idempotencyKey: edition });
    }
  };
}
