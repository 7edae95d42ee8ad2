import { failureOf, surgeryHeadingShape, type Failure, type Surgery } from '@iol/contract';
import { colourOf, MAX_CODE_LENGTH, placeOffline, type ProductKind } from '@iol/domain';
import { useEffect, useEffectEvent } from 'react';
import { newId, useCall, useIsOnline, useSession } from '../../api';
import { usePorts, type ScanOutcome } from '../../ports';
import { doubtPlan, verdictOn, verdictsAgain, type CheckScan } from './ask-verdict';
import { keptOf, stepOf } from './read-flow';
import type { Addition, Checked, FlowEvent, KeptScan, Scan, ScanInput } from './scan-flow';
import { useKeptFlow, useKeptScans, type KeptFlow } from './use-kept-flow';
import { useOfflineCheck, type OfflineCheck } from './use-offline-check';
import { useTurns } from './use-turns';
import { useUnsentLenses } from './use-unsent-lenses';
import { useVerdictWatch } from './use-verdict-watch';

export interface ScanFlowControls extends Pick<KeptFlow, 'flow' | 'isUnsaved' | 'send' | 'latest'> {
  offline: OfflineCheck;
  isOnScreen(): boolean;
  check(input: ScanInput, addition?: Addition): void;
  pick(place: ProductKind, itemId: string): void;
  recheck(): void;
  resume(kept: KeptScan): void;
  /** Clears the screen for another lens. A kept scan stays kept. */
  restart(): void;
  discard(id: string): void;
  dropInjector(): void;
}

const OFFLINE: Failure = { code: 'offline' };

const outcomeOf = (kind: ProductKind, { check }: Checked): ScanOutcome => ({
  kind,
  verdict: colourOf(check),
  reason: check.reason,
});

export function useScanFlow(surgery: Surgery | undefined, resumedId?: string): ScanFlowControls {
  const call = useCall();
  const { haptics, monitor } = usePorts();
  const { drop } = useKeptScans();
  const isOnline = useIsOnline();
  const offline = useOfflineCheck(surgery);
  const { flow, isUnsaved, latest, send, keep } = useKeptFlow(resumedId);
  const { inTurn, isLast, isOnScreen } = useTurns();
  const isPlanInDoubt = useUnsentLenses(surgery?.id).length > 0;
  const ask: CheckScan = (input) =>
    call('checkScan', input).then((check) => (isPlanInDoubt ? doubtPlan(check) : check));

  function announce(outcome: ScanOutcome): void {
    monitor.noteScan(outcome);
    const colour = outcome.verdict === 'queued' ? (outcome.reason ? 'red' : 'amber') : outcome.verdict;
    // By now the hand may hold another box, or the screen show another patient.
    if (colour !== 'green' || (isLast() && isOnScreen())) haptics.signal(colour);
  }

  function queue(scan: Scan, failure: Failure): void {
    const before = keptOf(latest()) ? latest() : {};
    const { lens, injector } = offline.verdictsOf(before);
    const place = placeOffline(offline.glimpseOf({ scan }), lens, injector);
    // A code that gives way to the real injector may have been a lens.
    const displaced = place === 'injector' && !injector?.product && before.injector?.scan;
    if (displaced) void keep({ id: displaced.id, lens: displaced });

    void send({ type: 'queued', scan, place, failure });
    if (place !== 'repeat')
      announce({ kind: place, verdict: 'queued', reason: offline.verdictsOf(latest())[place]?.reason ?? null });
  }

  async function check(scan: Scan): Promise<void> {
    if (latest().sent) return;
    if (!isOnline || stepOf(latest()) === 'queued') return queue(scan, latest().failure ?? OFFLINE);
    void send({ type: 'checking' });
    try {
      const event = await verdictOn(ask, latest(), scan, offline.glimpseOf({ scan }).product?.kind === 'lens');
      void send(event);
      if ('checked' in event) announce(outcomeOf(event.type === 'lensChecked' ? 'lens' : 'injector', event.checked));
    } catch (error) {
      queue(scan, failureOf(error));
    }
  }

  async function recheck(first?: FlowEvent): Promise<void> {
    if (first) void send(first);
    const { lens, injector, sent } = latest();
    if (!lens || sent) return;
    void send({ type: 'checking' });
    try {
      for (const event of await verdictsAgain(ask, lens.scan, injector?.scan)) {
        void send(event);
        if ('checked' in event) monitor.noteScan(outcomeOf('lens', event.checked));
      }
      if (stepOf(latest()) === 'refused') haptics.signal('red');
    } catch (error) {
      void send({ type: 'failed', failure: failureOf(error) });
    }
  }

  // A verdict stands only while the server could take it back: a plan changes, a lot is recalled.
  const review = useEffectEvent(() =>
    inTurn(async () => {
      if (keptOf(latest()) && !latest().sent) await (isOnline ? recheck() : send({ type: 'failed', failure: OFFLINE }));
    }),
  );
  const revision = useSession((session) => session.revision);
  useEffect(() => review(), [revision, isOnline]);
  const restart = (): void => inTurn(() => send({ type: 'restarted' }));
  useVerdictWatch(ask, flow, { onChanged: () => inTurn(() => recheck()), onAbandoned: restart });

  return {
    flow,
    isUnsaved,
    offline,
    latest,
    send,
    isOnScreen,
    check(input, addition) {
      // Too long to be a label, so it is unreadable.
      const code = input.code.length > MAX_CODE_LENGTH ? '' : input.code;
      const scan = {
        id: newId(),
        at: new Date().toISOString(),
        surgery: surgeryHeadingShape.parse(surgery),
        input: { ...input, code },
        addition,
      };
      inTurn(() => check(scan));
    },
    pick: (place, itemId) => inTurn(() => recheck({ type: 'picked', place, itemId })),
    recheck: () => inTurn(() => recheck()),
    resume: (kept) => inTurn(() => recheck({ type: 'resumed', kept })),
    restart,
    dropInjector: () => inTurn(() => send({ type: 'injectorWasted' })),
    discard: (id) =>
      inTurn(() => Promise.all([latest().lens?.scan.id === id && send({ type: 'restarted' }), drop([id])])),
  };
}
