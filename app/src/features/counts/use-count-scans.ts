import { isUnreachable, MAX_SCANS_A_BATCH, type CountHeading, type Failure } from '@iol/contract';
import type { CountScan } from '@iol/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { newId, useAttempt, useCall, useIsOnline, useRead, useUnsent, type Read, type UnsentShelf } from '../../api';

const SEND_EVERY_MS = 10_000;

/** Each change is kept apart, so that forgetting one that was sent can never lose a later one. */
interface KeptScan {
  id: string;
  countId: string;
  scan: CountScan;
}

const useKeptScans = (): UnsentShelf<KeptScan> => useUnsent('count-scans');

export function useForgetEnded(counts: Pick<CountHeading, 'id' | 'status'>[]): void {
  const { all, drop } = useKeptScans();
  const ended = new Set(counts.filter(({ status }) => status !== 'open').map(({ id }) => id));
  const useless = all.filter(({ countId }) => ended.has(countId));
  useEffect(() => void (useless.length > 0 && drop(useless.map(({ id }) => id))));
}

export interface CountScans {
  read: Read<unknown>;
  /** The server's and this device's, by box, the last changed last. */
  byBox: Map<string, CountScan>;
  unsent: number;
  failure: Failure | undefined;
  record(scan: Omit<CountScan, 'changedAt'>): Promise<void>;
}

/** A scan stays on the device until the cached list holds it, so that a restart with no connection loses none. */
export function useCountScans(countId: string): CountScans {
  const call = useCall();
  const [isOnline, isFocused] = [useIsOnline(), useIsFocused()];
  const read = useRead('listCountScans', { id: countId });
  const { all, keep, drop } = useKeptScans();
  const [sent, setSent] = useState(new Set<string>());

  const saved = useMemo(() => new Map(read.data?.items.map((scan) => [scan.box, scan])), [read.data]);
  const isSaved = ({ scan }: KeptScan): boolean => (saved.get(scan.box)?.changedAt ?? '') >= scan.changedAt;
  const kept = all.filter((each) => each.countId === countId);
  const newer = kept.filter((each) => !isSaved(each));
  const unsent = newer.filter(({ id }) => !sent.has(id));
  useEffect(() => void (newer.length < kept.length && drop(kept.filter(isSaved).map(({ id }) => id))));

  const sending = useAttempt<void, void>(async () => {
    for (let start = 0; start < unsent.length; start += MAX_SCANS_A_BATCH) {
      const scans = unsent.slice(start, start + MAX_SCANS_A_BATCH).map(({ scan }) => scan);
      await call('saveCountScans', { id: countId, scans });
    }
    setSent(new Set(newer.map(({ id }) => id)));
    read.refresh();
  });
  const send = useEffectEvent(() => void (unsent.length > 0 && sending.run()));
  useEffect(() => {
    if (!isOnline || !isFocused) return;
    send();
    const timer = setInterval(() => send(), SEND_EVERY_MS);
    return () => clearInterval(timer);
  }, [isOnline, isFocused]);

  const byBox = new Map(saved);
  for (const { scan } of newer) {
    byBox.delete(scan.box);
    byBox.set(scan.box, scan);
  }

  return {
    read,
    byBox,
    unsent: unsent.length,
    failure: sending.failure && !isUnreachable(sending.failure) ? sending.failure : undefined,
    record({ box, code, qty }) {
      // Another device's clock may run ahead of this one's.
      const afterLast = Date.parse(byBox.get(box)?.changedAt ?? '') + 1 || 0;
      const changedAt = new Date(Math.max(Date.now(), afterLast)).toISOString();
      return keep({ id: newId(), countId, scan: { box, code, qty, changedAt } });
    },
  };
}
