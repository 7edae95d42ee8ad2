import type { SeenCode } from '../../ports';

/** A label must stay out of view this long before it counts again; decoders miss frames. */
const FORGET_AFTER_MS = 1500;

export interface FrameFilter {
  /**
   * The codes of a frame that were not in view before. Of more than one, none is spent unless `several` is set. With
   * `alone`, a new DataMatrix is given with those beside it, however long they have been there.
   */
  see(codes: SeenCode[], now: number, options?: { alone?: boolean }): string[];
  /** The camera is back: what it saw last may never have left. */
  resume(now: number): void;
}

export function createFrameFilter({ several = false } = {}): FrameFilter {
  const lastSeen = new Map<string, number>();
  return {
    see(codes, now, { alone } = {}) {
      for (const [text, at] of lastSeen) if (now - at > FORGET_AFTER_MS) lastSeen.delete(text);

      // A box's DataMatrix says more than the barcodes beside it.
      const matrices = codes.filter((code) => code.isMatrix);
      const inView = [...new Set((matrices.length > 0 ? matrices : codes).map(({ text }) => text))];
      const unseen = inView.filter((text) => !lastSeen.has(text));
      const fresh = alone && matrices.length > 0 && unseen.length > 0 ? inView : unseen;
      for (const { text } of codes) if (several || fresh.length <= 1 || lastSeen.has(text)) lastSeen.set(text, now);
      return fresh;
    },
    resume(now) {
      for (const text of lastSeen.keys()) lastSeen.set(text, now);
    },
  };
}
