import type { Input } from '@iol/contract';
import { isOnShelf, type Unit } from '@iol/domain';
import { acceptedLens, type KeptScan, type ScanFlow, type Slot } from './scan-flow';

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
    ...scan?.addition,
    surgeryId: check.surgery.id,
    surgeryVersion: check.surgery.version,
    scannedAt: scan?.at,
    lensItemId: check.item?.id,
    injectorItemId: flow.injector?.check?.item?.id,
    overrideReason: flow.overrideReason,
    overrides: check.overridable,
  };
}

/** The scans as they were made, for an implant that cannot be confirmed. */
export function reportOf(
  { injector, overrideReason }: ScanFlow,
  { scan, check }: Slot,
): Omit<Input<'reportImplant'>, 'reason'> {
  return {
    ...scan.addition,
    surgeryId: scan.surgery.id,
    scannedAt: scan.at,
    lens: scan.input,
    injector: injector?.scan.input,
    overrideReason,
    overrides: check?.overridable,
  };
}

export const wastableUnits = ({ lens, injector }: ScanFlow): Unit[] =>
  [lens, injector].flatMap((slot) => slot?.check?.item ?? []).filter(isOnShelf);

/** Any lens that may have gone into the eye. Only one that was refused on the spot is not kept. */
export function keptOf(flow: ScanFlow): KeptScan | null {
  const { lens, injector, sent } = flow;
  if (!lens || !(flow.hasWaited || flow.isInTheEye || acceptedLens(flow))) return null;
  return { id: lens.scan.id, lens: lens.scan, injector: injector?.scan, sent };
}
