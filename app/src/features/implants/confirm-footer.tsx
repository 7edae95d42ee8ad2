import { useState, type ReactNode } from 'react';
import { useClient } from '../../api';
import { useCommonStrings, useStrings } from '../../i18n';
import { Button, Checkbox, FailureNotice } from '../../ui';
import { confirmationOf } from './read-flow';
import { acceptedLens } from './scan-flow';
import { strings } from './strings';
import { useConfirm } from './use-confirm';
import type { ScanFlowControls } from './use-scan-flow';

export function ConfirmFooter(controls: ScanFlowControls): ReactNode {
  const t = useStrings(strings);
  const common = useCommonStrings();
  const { flow } = controls;
  const { autoRestock } = useClient();
  const [restock, setRestock] = useState(flow.sent?.input.restock ?? autoRestock);
  const confirm = useConfirm(controls);

  return (
    <>
      {flow.isInDoubt && <FailureNotice failure={confirm.failure} />}
      {acceptedLens(flow) && (
        <Checkbox label={t.restock} value={restock} disabled={Boolean(flow.sent)} onChange={setRestock} />
      )}
      <Button
        label={flow.isInDoubt ? common.tryAgain : t.confirm}
        disabled={!flow.sent && !confirmationOf(flow)}
        busy={confirm.isPending}
        onPress={() => confirm.run({ restock })}
      />
    </>
  );
}
