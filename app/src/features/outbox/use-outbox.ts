import { failureOf, isUnreachable } from '@iol/contract';
import { createContext, use, useState } from 'react';
import { useAttempt, useIsOnline, type Attempt, type UnsentShelf } from '../../api';
import { nextToSend, waitsForSurgery, type Draft } from './drafts';

interface Outbox extends Pick<UnsentShelf<Draft>, 'keep' | 'drop'> {
  unsent: Draft[];
  /** Those that have left the outbox since the app started. */
  sent: Draft[];
  forgetSent(): void;
  /** Rejects with an `ApiError`. */
  send(draft: Draft): Promise<void>;
}

export const OutboxContext = createContext<Outbox | null>(null);

export function useOutbox(): Outbox {
  const outbox = use(OutboxContext);
  if (!outbox) throw new Error('Drafts need a chosen client');
  return outbox;
}

/** The draft as it was when the form opened, because it may be sent while the user types. */
export function useDraftToEdit<Kind extends Draft['kind']>(
  kind: Kind,
  id?: string,
): Extract<Draft, { kind: Kind }> | undefined {
  const { unsent, sent } = useOutbox();
  const isWanted = (draft: Draft): draft is Extract<Draft, { kind: Kind }> => draft.id === id && draft.kind === kind;
  return useState([...unsent, ...sent].find(isWanted))[0];
}

/** Sends at once if it can, so that a refusal shows in the form. Otherwise the draft waits in the outbox. */
export function useSendOrKeep(): Attempt<Draft, void> {
  const { unsent, send, keep } = useOutbox();
  const isOnline = useIsOnline();

  return useAttempt(async (draft) => {
    if (!isOnline || nextToSend(unsent) || waitsForSurgery(draft, unsent)) return keep(draft);
    try {
      await send(draft);
    } catch (error) {
      if (!isUnreachable(failureOf(error))) throw error;
      await keep(draft);
    }
  });
}
