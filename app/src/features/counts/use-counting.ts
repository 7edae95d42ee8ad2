import { countScanShape, type CountSheet } from '@iol/contract';
import {
  keyOfBox,
  lookUpAmong,
  readLabel,
  takeScan,
  type CountScan,
  type Identifiable,
  type Optics,
} from '@iol/domain';
import { useMemo, useRef, useState } from 'react';
import { useToday } from '../../api';
import { usePorts } from '../../ports';
import type { CountScans } from './use-count-scans';

type ListedBox = Identifiable & { product: Optics; qty: number };

const signals = { counted: 'green', repeat: 'amber', unlisted: 'amber', choose: 'red', unreadable: 'red' } as const;

interface Choice {
  code: string;
  candidates: ListedBox[];
}

export interface Counting {
  listed: Map<string, ListedBox>;
  /** Those not undone, the latest last. */
  scans: CountScan[];
  totals: { expected: number; counted: number; unlisted: number };
  /** The box of the last scan, when it had been counted before. */
  repeated: string | undefined;
  unreadable: number;
  /** Partial codes wait here, so that scanning goes on. */
  toPick: number;
  candidates: ListedBox[];
  isKept: boolean;
  scan(code: string): void;
  pick(box: ListedBox | null): void;
  change(scan: Omit<CountScan, 'changedAt'>): void;
  dismissUnreadable(): void;
}

function indexSheet({
  products,
}: CountSheet): Pick<Counting, 'listed'> & { expected: number; lookUp: ReturnType<typeof lookUpAmong<ListedBox>> } {
  const all = products.flatMap(({ boxes, gtin, ...product }) => boxes.map((box) => ({ ...box, gtin, product })));
  return {
    listed: new Map(all.map((box) => [keyOfBox(box), box])),
    expected: all.reduce((sum, { qty }) => sum + qty, 0),
    lookUp: lookUpAmong(all),
  };
}

/** Every scan is judged on the device, against the boxes that the count expects: none waits for the server. */
export function useCounting(sheet: CountSheet, { byBox, record }: CountScans): Counting {
  const today = useToday();
  const { haptics } = usePorts();
  const { listed, expected, lookUp } = useMemo(() => indexSheet(sheet), [sheet]);
  const [repeated, setRepeated] = useState<string>();
  const [unreadable, setUnreadable] = useState(0);
  const [choices, setChoices] = useState<Choice[]>([]);
  const justAsked = useRef<Choice>(undefined);
  const [isKept, setKept] = useState(true);

  const isCounted = (box: string): boolean => Boolean(byBox.get(box)?.qty);
  const change: Counting['change'] = (scan) => void record(scan).catch(() => setKept(false));

  const scans = [...byBox.values()].filter(({ qty }) => qty > 0);
  const totals = { expected, counted: 0, unlisted: 0 };
  for (const { box, qty } of scans) {
    const wanted = Math.min(qty, listed.get(box)?.qty ?? 0);
    totals.counted += wanted;
    totals.unlisted += qty - wanted;
  }

  return {
    listed,
    scans,
    totals,
    repeated,
    unreadable,
    toPick: choices.length,
    candidates: choices[0]?.candidates.filter((box) => !isCounted(keyOfBox(box))) ?? [],
    isKept,
    change,
    scan(code) {
      // One code that the server refuses would hold back its whole batch.
      const label = readLabel(countScanShape.shape.code.safeParse(code).data ?? '', today);
      const taken = takeScan(label, lookUp(label), isCounted);
      haptics.signal(signals[taken.outcome]);
      setRepeated(taken.outcome === 'repeat' ? taken.box : undefined);
      if (taken.outcome === 'unreadable') setUnreadable((count) => count + 1);
      if (taken.outcome === 'counted' || taken.outcome === 'unlisted') change({ box: taken.box, code, qty: 1 });

      // A camera may see a box's barcode just before its DataMatrix, which then answers the question.
      const previous = justAsked.current;
      if ('box' in taken && previous?.candidates.some((each) => keyOfBox(each) === taken.box)) {
        setChoices((waiting) => waiting.filter((each) => each !== previous));
      }
      const choice = taken.outcome === 'choose' ? { code, candidates: taken.candidates } : undefined;
      if (choice) setChoices((waiting) => [...waiting, choice]);
      justAsked.current = choice;
    },
    pick(box) {
      if (box && choices[0]) change({ box: keyOfBox(box), code: choices[0].code, qty: 1 });
      setChoices((waiting) => waiting.slice(1));
    },
    dismissUnreadable: () => setUnreadable(0),
  };
}
