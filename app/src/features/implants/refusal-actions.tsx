import { typedReason } from '@iol/contract';
import { useState, type ReactNode } from 'react';
import * as z from 'zod';
import { useStrings } from '../../i18n';
import { Button, Sheet, TextField, useForm } from '../../ui';
import { mishapStrings } from './mishap-strings';
import { refusalsOf } from './scan-flow';
import { strings } from './strings';
import type { ScanFlowControls } from './use-scan-flow';

const shape = z.object({ reason: typedReason });

function OverrideSheet({ onOverride, onClose }: { onOverride(reason: string): void; onClose(): void }): ReactNode {
  const t = useStrings(strings);
  const form = useForm(shape, { reason: '' });
  return (
    <Sheet
      title={t.override}
      onClose={onClose}
      footer={<Button look="danger" label={t.useThisLens} onPress={form.submit(({ reason }) => onOverride(reason))} />}
    >
      <TextField label={t.overrideReason} hint={t.overrideHint} kind="paragraph" autoFocus {...form.field('reason')} />
    </Sheet>
  );
}

/** The ways on with a lens that was refused. */
export function RefusalActions({
  flow: { lens, isChecking },
  send,
  onReport,
}: ScanFlowControls & { onReport(): void }): ReactNode {
  const t = useStrings(strings);
  const says = useStrings(mishapStrings);
  // Tied to one verdict, so that a scan behind the open sheet cannot inherit the reason.
  const [overriding, setOverriding] = useState<string>();
  const mayOverride = !isChecking && Boolean(lens?.check?.overridable.length);
  return (
    <>
      {mayOverride && <Button look="plain" label={t.override} onPress={() => setOverriding(refusalsOf(lens))} />}
      <Button look="plain" label={says.report} disabled={isChecking} onPress={onReport} />
      {overriding === refusalsOf(lens) && (
        <OverrideSheet
          onOverride={(reason) => send({ type: 'overridden', reason })}
          onClose={() => setOverriding(undefined)}
        />
      )}
    </>
  );
}
