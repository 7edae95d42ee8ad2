import type { Stored } from '../../../db/batch';
import type { RowFormat } from '../rows/read-row';

export interface Importer<Row> extends RowFormat<Row> {
  /** `onProgress` takes a fraction from 0 to 1. */
  store(rows: Row[], onProgress: (fraction: number) => Promise<void>): Promise<Stored>;
}
