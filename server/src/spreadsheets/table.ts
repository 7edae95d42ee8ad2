/** Days and instants are ISO strings, and decimals may be strings, as the database gives them. */
export type Value = string | number | null;

export interface Column<Name extends string = string> {
  /** The row's field, and the heading in CSV. */
  name: Name;
  /** The heading in XLSX. */
  heading: string;
  /** Text when absent. */
  type?: 'number' | 'power' | 'day' | 'instant';
  /** What XLSX shows in place of each code. */
  words?: Record<string, string>;
}

export interface Table<Name extends string = string> {
  title: string;
  /** A spreadsheet's times have no zone, so XLSX shows them on these clocks. */
  timeZone: string;
  columns: Column<Name>[];
  batches: AsyncIterable<Record<Name, Value>[]>;
}
