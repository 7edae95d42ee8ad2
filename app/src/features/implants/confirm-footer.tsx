import { useState, type ReactNode } from 'react';
import { useClient } from '../../api';
import { useCommonStrings, useStrings } from '../../i18n';
import { Button, Checkbox, FailureNotice, useIsCramped } from '../../ui';
import { mishapStrings } from './mishap-strings';
import { confirmationOf } from './read-flow';
import { acceptedLens } from './scan-flow';
import { strings } from './strings';
import { useConfirm } from './use-confirm';
import type { ScanFlowControls } from './use-scan-flow';

export function ConfirmFooter({ onReport, ...controls }: ScanFlowControls & { onReport(): void }): ReactNode {
  const t = useStrings(strings);
  const says = useStrings(mishapStrings);
  const common = useCommonStrings();
  const { flow } = controls;
  const { autoRestock } = useClient();
  const [restock, setRestock] = useState(flow.sent?.input.restock ?? autoRestock);
  const confirm = useConfirm(controls);
  const isReady = Boolean(flow.sent ?? confirmationOf(flow));
  const isCramped = useIsCramped();
  // The injector was refused, or the lens may be none of those offered.
  const mayReport = !flow.sent && (flow.injector?.check?.ok === false || flow.lens?.check?.reason === 'ambiguous');

  // On a small screen the camera needs this room until the injector is read.
  if (isCramped && !isReady && !mayReport) return null;

  return (
    <>
      {flow.isInDoubt && <FailureNotice failure={confirm.failure} />}
      {mayReport && <Button look="plain" label={says.report} disabled={flow.isChecking} onPress={onReport} />}
      {acceptedLens(flow) && !mayReport && (
        <Checkbox label={t.restock} value={restock} disabled={Boolean(flow.sent)} onChange={setRestock} />
      )}
      <Button
        label={flow.isInDoubt ? common.tryAgain : t.confirm}
        disabled={!isReady}
        busy={confirm.isPending}
        onPress={() => confirm.run({ restock })}
      />
    </>
  );
}
