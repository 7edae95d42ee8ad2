import type { Identification } from '@iol/domain';
import type { Given } from '../../http/handler';
import type { ClientScope } from '../../scope';
import { identify } from './identify-scan';

/** A unit that was typed, or picked among candidates, is never an exact match. */
export async function identifyAsGiven(
  scope: ClientScope,
  { code, pickedItemId, typed }: Pick<Given<'checkScan'>, 'code' | 'pickedItemId' | 'typed'>,
): Promise<Identification> {
  const found = await identify(scope, code);
  const picked = found.candidates.find((candidate) => candidate.id === pickedItemId);
  if (picked) return { reason: null, item: picked, candidates: [], exact: false };
  return typed ? { ...found, exact: false } : found;
}
