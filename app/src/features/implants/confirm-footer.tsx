import { isAnswered } from '@iol/contract';
import type { Reason } from '@iol/domain';
import { useState, type ReactNode } from 'react';
import { useClient, useWrite } from '../../api';
import { useCommonStrings, useStrings, useWords } from '../../i18n';
import { Button, Checkbox, FailureNotice, Notice, useAppNavigation } from '../../ui';
import { acceptedLens, confirmationOf } from './scan-flow';
import { strings } from './strings';
import type { ScanFlowControls } from './use-scan-flow';

export function ConfirmFooter({ flow, check, send }: ScanFlowControls): ReactNode {
  const t = useStrings(strings);
  const words = useWords();
  const common = useCommonStrings();
  const navigation = useAppNavigation();
  const [restock, setRestock] = useState(useClient().autoRestock);
  const [refusal, setRefusal] = useState<Reason | null>(null);
  const write = useWrite('confirmImplant');
  const confirmation = confirmationOf(flow);
  // The first try may have been booked, so the second must be the very same request.
  const isInDoubt = Boolean(write.failure && !isAnswered(write.failure));

  async function confirm(): Promise<void> {
    if (!confirmation || !flow.lens) return;
    const result = await write.run({ ...confirmation, restock });
    const answer = result.ok ? result.value : undefined;
    if (answer?.deliveryNoteId)
      return navigation.replace('DeliveryNote', { id: answer.deliveryNoteId, after: 'confirming' });

    setRefusal(answer?.reason ?? null);
    if (result.ok || result.failure?.code === 'surgery_changed') {
      // Something has changed since the scans, so their verdicts no longer stand.
      send({ type: 'restarted' });
      check(flow.lens.scan);
    }
  }

  return (
    <>
      {refusal && !confirmation && <Notice tone="red" message={t.notConfirmed(words.reason[refusal])} />}
      <FailureNotice failure={write.failure} />
      {acceptedLens(flow) && <Checkbox label={t.restock} value={restock} disabled={isInDoubt} onChange={setRestock} />}
      <Button
        label={isInDoubt ? common.tryAgain : t.confirm}
        disabled={!confirmation}
        busy={write.isPending}
        onPress={confirm}
      />
    </>
  );
}
