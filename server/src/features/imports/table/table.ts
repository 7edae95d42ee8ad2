/** Only a workbook has numbers and dates. A date is its day's midnight in UTC. */
export type Cell = string | number | (Date & { lacksDay?: true });

export interface TableRow {
  sheet: number;
  /** As the spreadsheet shows it. */
  number: number;
  cells: Cell[];
  /** In a text file, a stray separator moves the later cells to the right. */
  mayBeShifted: boolean;
  /** In a workbook, its sheet has at least this many more rows that are not empty. */
  rowsBelow?: number;
}

export interface TableListener {
  countHeadings(cells: Cell[]): number;
  onRow(row: TableRow): void;
  /** From 0 to 1. */
  onProgress(fraction: number): Promise<void>;
}

/** A file is parsed in slices of about a millisecond's work, and other requests get their turn between them. */
export const SLICE_BYTES = 4096;

/** The most text that a parser may hold for one unfinished row. */
export const MAX_ROW_LENGTH = 512 * 1024;
