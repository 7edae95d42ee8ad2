import { failureOf, type Output } from '@iol/contract';
import type { Unit, VerdictColour } from '@iol/domain';
import {
  takeAnswer,
  takeUnit,
  type Collection,
  type CollectionRules,
  type RefusedScan,
  type Step,
  type UncheckedScan,
} from './collection';

export interface Pile<Details = unknown> extends Collection {
  /** What the user has said about the boxes, such as why they go back. */
  details: Details;
  /** Its `Idempotency-Key`, which outlasts restarts and changes, so that after a lost reply no box is booked twice. */
  sendKey: string;
}

export interface CollectorOptions<Details> extends CollectionRules {
  details: Details;
  /** A unit that joins the list from the start. */
  first?: Unit;
}

interface Outside<Details> {
  /** The pile as it was when the app last closed. */
  kept?: Pile<Details>;
  newId(): string;
  identify(code: string): Promise<Output<'identifyScan'>>;
  signal(verdict: VerdictColour): void;
}

export interface CollectorActions<Details> {
  scan(code: string): Promise<void>;
  retry(): Promise<unknown>;
  /** Answers the oldest choice. Null is "none of these". */
  pick(unit: Unit | null): void;
  setQty(unit: Unit, qty: number): void;
  remove(unit: Unit): void;
  setDetails(details: Details): void;
  dismiss(scans: (RefusedScan | UncheckedScan)[]): void;
}

interface CollectorStore<Details> {
  actions: CollectorActions<Details>;
  read(): Pile<Details>;
  subscribe(listener: () => void): () => void;
}

function resume<Details>(kept: Pile<Details>): Pile<Details> {
  const unanswered = kept.checking.map((code): UncheckedScan => ({ code, failure: { code: 'offline' } }));
  return { ...kept, unchecked: [...kept.unchecked, ...unanswered], checking: [], duplicate: null };
}

const nothing: Collection = { lines: [], refused: [], choices: [], unchecked: [], duplicate: null, checking: [] };

export function createCollector<Details>(
  { first, details, ...rules }: CollectorOptions<Details>,
  outside: Outside<Details>,
): CollectorStore<Details> {
  const listeners = new Set<() => void>();
  let state = outside.kept ? resume(outside.kept) : { ...nothing, details, sendKey: outside.newId() };
  let queue = Promise.resolve();

  function change(changes: Partial<Pile<Details>>): void {
    state = { ...state, ...changes, sendKey: changes.lines?.length === 0 ? outside.newId() : state.sendKey };
    for (const listener of listeners) listener();
  }

  function apply([changes, signal]: Step): void {
    change({ duplicate: null, ...changes });
    outside.signal(signal);
  }

  // Codes are looked up at once, so a slow network builds no backlog, and their answers are taken in scan order.
  function scan(code: string): Promise<void> {
    change({ checking: [...state.checking, code], unchecked: state.unchecked.filter((each) => each.code !== code) });
    const answered = outside.identify(code).then(
      (answer) => (): Step => takeAnswer(state, { ...answer, code }, rules),
      (error: unknown) => (): Step => [{ unchecked: [...state.unchecked, { code, failure: failureOf(error) }] }, 'red'],
    );
    queue = queue.then(async () => {
      const [changes, signal] = (await answered)();
      apply([{ ...changes, checking: state.checking.slice(1) }, signal]);
    });
    return queue;
  }

  if (first) change(takeUnit(state, first, rules)[0]);
  return {
    read: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    actions: {
      scan,
      retry: () => Promise.all(state.unchecked.map(({ code }) => scan(code))),
      pick(unit) {
        change({ choices: state.choices.slice(1) });
        if (unit) apply(takeUnit(state, unit, rules));
      },
      setQty: (unit, qty) => change({ lines: state.lines.map((line) => (line.unit === unit ? { unit, qty } : line)) }),
      remove: (unit) => change({ lines: state.lines.filter((line) => line.unit !== unit), duplicate: null }),
      setDetails: (changed) => change({ details: changed }),
      dismiss: (scans) =>
        change({
          refused: state.refused.filter((each) => !scans.includes(each)),
          unchecked: state.unchecked.filter((each) => !scans.includes(each)),
        }),
    },
  };
}
