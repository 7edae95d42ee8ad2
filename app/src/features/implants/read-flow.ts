import type { Input } from '@iol/contract';
import { acceptedLens, type KeptScan, type ScanFlow } from './scan-flow';

export type Step = 'lens' | 'refused' | 'injector' | 'confirm' | 'queued' | 'inDoubt' | 'recorded';

export function stepOf(flow: ScanFlow): Step {
  if (flow.isInDoubt) return 'inDoubt';
  if (!flow.lens) return 'lens';
  const { check } = flow.lens;
  if (!check || flow.failure) return 'queued';
  if (check.recorded) return 'recorded';

  const lens = acceptedLens(flow);
  if (!lens) return check.reason === 'ambiguous' ? 'lens' : 'refused';
  return lens.product.preloaded || flow.injector?.check?.ok ? 'confirm' : 'injector';
}

/** What to send, or null while confirming must stay disabled. */
export function confirmationOf(flow: ScanFlow): Input<'confirmImplant'> | null {
  const { scan, check } = flow.lens ?? {};
  if (!check?.surgery || flow.isChecking || stepOf(flow) !== 'confirm') return null;
  return {
    surgeryId: check.surgery.id,
    surgeryVersion: check.surgery.version,
    scannedAt: scan?.at,
    lensItemId: check.item?.id,
    injectorItemId: flow.injector?.check?.item?.id,
    overrideReason: flow.overrideReason,
    overrides: check.overridable,
  };
}

/** Any lens that may have gone into the eye. Only one that was refused on the spot is not kept. */
export function keptOf(flow: ScanFlow): KeptScan | null {
  const { lens, injector, sent } = flow;
  if (!lens || !(flow.hasWaited || acceptedLens(flow))) return null;
  return { id: lens.scan.id, lens: lens.scan, injector: injector?.scan, sent };
}
