import { failureOf, isAnswered } from '@iol/contract';
import { newId, useAttempt, useCall, type Attempt } from '../../api';
import { useAppNavigation } from '../../ui';
import { confirmationOf } from './read-flow';
import type { Scan, ScanFlow } from './scan-flow';
import { useKeptScans } from './use-kept-flow';
import type { ScanFlowControls } from './use-scan-flow';

const isSameScan = (one: Scan, other: Scan): boolean =>
  one.surgery.id === other.surgery.id &&
  one.input.code === other.input.code &&
  one.input.pickedItemId === other.input.pickedItemId;

/** The request and its key are stored before they leave, so a repeat after a restart still gets the first answer. */
export function useConfirm({
  latest,
  send,
  recheck,
  isOnScreen,
}: ScanFlowControls): Attempt<{ restock: boolean }, void> {
  const call = useCall();
  const shelf = useKeptScans();
  const navigation = useAppNavigation();

  // Something has changed since the scans, so their verdicts no longer stand.
  function startOver(why: ScanFlow['notConfirmed']): void {
    void send({ type: 'notConfirmed', why });
    recheck();
  }

  return useAttempt(async ({ restock }) => {
    const { lens, sent } = latest();
    const input = confirmationOf(latest());
    const confirmation = sent ?? (input && { input: { ...input, restock }, idempotencyKey: newId() });
    if (!lens || !confirmation) return;
    await send({ type: 'sent', confirmation });

    const { idempotencyKey } = confirmation;
    const answer = await call('confirmImplant', confirmation.input, { idempotencyKey }).catch((error) => {
      const failure = failureOf(error);
      if (isAnswered(failure)) return startOver({ failure });
      void send({ type: 'unanswered' });
      throw error;
    });
    if (!answer) return;
    if (!answer.deliveryNoteId) return startOver({ reason: answer.reason });

    if (isOnScreen()) navigation.replace('DeliveryNote', { id: answer.deliveryNoteId, after: 'confirming' });
    // The same box may have been checked earlier, while the theatre was being prepared.
    const earlier = shelf.all.filter((kept) => isSameScan(kept.lens, lens.scan));
    await shelf.drop([lens.scan.id, ...earlier.map(({ id }) => id)]);
  });
}
