import type { ScanCheck } from '@iol/contract';
import { useEffect, useEffectEvent } from 'react';
import { asLens, type CheckScan } from './ask-verdict';
import type { ScanFlow } from './scan-flow';

const LOOK_EVERY_MS = 5000;
// An hour. Asking for ever would keep an abandoned browser's session alive.
const MAX_LOOKS = 720;

const gistOf = ({ reason, surgery, warnings }: ScanCheck): string => [reason, surgery?.version, ...warnings].join();

interface Reactions {
  onChanged(): void;
  onAbandoned(): void;
}

/** A colleague may change the plan, or the supplier recall the lot, while a lens that passed is still on screen. */
export function useVerdictWatch(
  ask: CheckScan,
  { lens, sent, failure }: ScanFlow,
  { onChanged, onAbandoned }: Reactions,
): void {
  const watchedId = lens?.check?.ok && !sent && !failure ? lens.scan.id : undefined;

  const look = useEffectEvent(async (looks: number) => {
    if (!lens?.check) return;
    if (looks > MAX_LOOKS) return onAbandoned();
    const again = await asLens(ask, lens.scan).catch(() => undefined);
    if (!again || gistOf(again.check) !== gistOf(lens.check)) onChanged();
  });

  useEffect(() => {
    if (!watchedId) return;
    let looks = 0;
    const timer = setInterval(() => void look(++looks), LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, [watchedId]);
}
