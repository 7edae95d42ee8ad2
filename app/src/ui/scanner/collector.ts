import { failureOf, type Output } from '@iol/contract';
import type { Unit, VerdictColour } from '@iol/domain';
import { takeAnswer, takeUnit, type Collection, type CollectionRules, type Step } from './collection';

export interface CollectorOptions extends CollectionRules {
  /** A unit that the list starts with. */
  first?: Unit;
}

interface Outside {
  identify(code: string): Promise<Output<'identifyScan'>>;
  signal(verdict: VerdictColour): void;
}

export interface CollectorActions {
  scan(code: string): Promise<void>;
  retry(): Promise<unknown>;
  /** Answers the oldest choice. Null is "none of these". */
  pick(unit: Unit | null): void;
  setQty(unit: Unit, qty: number): void;
  remove(unit: Unit): void;
  dismiss(list: 'refused' | 'unchecked'): void;
}

interface CollectorStore {
  actions: CollectorActions;
  read(): Collection;
  subscribe(listener: () => void): () => void;
}

export function createCollector({ first, ...rules }: CollectorOptions, outside: Outside): CollectorStore {
  const listeners = new Set<() => void>();
  let state: Collection = { lines: [], refused: [], choices: [], unchecked: [], duplicate: null, checking: 0 };
  let queue = Promise.resolve();

  function change(changes: Partial<Collection>): void {
    state = { ...state, ...changes };
    for (const listener of listeners) listener();
  }

  function apply([changes, signal]: Step): void {
    change({ duplicate: null, ...changes });
    outside.signal(signal);
  }

  // Codes are looked up at once, so a slow network builds no backlog, and their answers are taken in scan order.
  function scan(code: string): Promise<void> {
    change({ checking: state.checking + 1, unchecked: state.unchecked.filter((each) => each.code !== code) });
    const answered = outside.identify(code).then(
      (answer) => (): Step => takeAnswer(state, { ...answer, code }, rules),
      (error: unknown) => (): Step => [{ unchecked: [...state.unchecked, { code, failure: failureOf(error) }] }, 'red'],
    );
    queue = queue.then(async () => {
      const [changes, signal] = (await answered)();
      apply([{ ...changes, checking: state.checking - 1 }, signal]);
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
      dismiss: (list) => change({ [list]: [] }),
    },
  };
}
