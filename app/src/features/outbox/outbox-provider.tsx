import { failureOf, isUnreachable } from '@iol/contract';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { readAgain, useAppDispatch, useIsOnline, useSession, useUnsent } from '../../api';
import { nextToSend, type Draft } from './drafts';
import { useDeliver } from './use-deliver';
import { OutboxContext } from './use-outbox';

/** Sends the waiting drafts, one at a time and in order, whenever the server is in reach. */
export function OutboxProvider({ children }: PropsWithChildren): ReactNode {
  const { all: unsent, keep, drop, catchUp } = useUnsent<Draft>('draft');
  const [sent, setSent] = useState<Draft[]>([]);
  const dispatch = useAppDispatch();
  const deliver = useDeliver();

  // The user may edit or discard a draft while it is on its way, and the answer is then not about what is kept.
  const kept = useRef(unsent);
  useLayoutEffect(() => void (kept.current = unsent), [unsent]);
  const isKept = (draft: Draft): boolean => kept.current.some(({ edition }) => edition === draft.edition);

  async function send(draft: Draft): Promise<void> {
    const queued = kept.current.find(({ id }) => id === draft.id);
    await deliver(draft);
    dispatch(readAgain());
    if (!queued || !isKept(queued)) return;
    const sentAt = new Date().toISOString();
    setSent((earlier) => [...earlier.filter(({ id }) => id !== draft.id), { ...draft, sentAt }]);
    await drop([draft.id]);
  }

  // Sending a draft that another tab has corrected would put the mistake back.
  async function sendIfCurrent(draft: Draft): Promise<void> {
    if (!(await catchUp(draft.id))) await send(draft);
  }

  const sendUnattended = useEffectEvent((draft: Draft) =>
    sendIfCurrent(draft).catch(async (error) => {
      const failure = failureOf(error);
      const mayPassLater = isUnreachable(failure) || failure.code === 'unauthenticated';
      if (!mayPassLater && isKept(draft)) await keep({ ...draft, failure });
    }),
  );
  const next = useIsOnline() ? nextToSend(unsent) : undefined;
  const revision = useSession((state) => state.revision);
  useEffect(() => void (next && sendUnattended(next)), [next, revision]);

  return (
    <OutboxContext value={{ unsent, sent, keep, drop, send, forgetSent: () => setSent([]) }}>{children}</OutboxContext>
  );
}
