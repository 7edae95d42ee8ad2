import type { ProblemDetail } from '@iol/contract';
import { MAX_IMPORT_ERRORS, type Language } from '@iol/domain';
import { showCell, type DecimalMark } from '../cells/text';
import { cellFaults, type Fault } from '../faults';
import type { Cell } from '../table/table';

export interface Place {
  row: number | null;
  column?: string;
  cell?: Cell;
}

/** Gathers a file's errors. */
export class Findings {
  private readonly errors: ProblemDetail[] = [];
  private readonly certainMarks = new Set<DecimalMark>();
  private readonly guesses: Record<DecimalMark, ProblemDetail[]> = { ',': [], '.': [] };

  constructor(readonly language: Language) {}

  get isFull(): boolean {
    return this.errors.length >= MAX_IMPORT_ERRORS;
  }

  add(place: Place, cause: Fault | string): void {
    this.errors.push(this.describe(place, cause));
  }

  noteDecimalMark(place: Place, mark: DecimalMark, isCertain: boolean): void {
    if (isCertain) this.certainMarks.add(mark);
    else if (this.guesses[mark].length < MAX_IMPORT_ERRORS)
      this.guesses[mark].push(this.describe(place, cellFaults.ambiguousNumber));
  }

  /** `1,234` stands as a decimal only if the file's other numbers prove that mark, and no other. */
  list(): ProblemDetail[] {
    const [proven] = this.certainMarks.size === 1 ? this.certainMarks : [];
    const doubts = Object.entries(this.guesses).flatMap(([mark, guesses]) => (mark === proven ? [] : guesses));
    const others = this.errors.filter(
      ({ row, column }) => !doubts.some((doubt) => doubt.row === row && doubt.column === column),
    );
    return [...others, ...doubts].sort((one, other) => (one.row ?? 0) - (other.row ?? 0)).slice(0, MAX_IMPORT_ERRORS);
  }

  private describe({ row, column, cell = '' }: Place, cause: Fault | string): ProblemDetail {
    const message = typeof cause === 'string' ? cause : cause[this.language];
    return { row, column: column ?? null, message: cell === '' ? message : `«${showCell(cell)}»: ${message}` };
  }
}
