import type { PeriodFilter } from '@iol/contract';
import { instantAt, plusDays } from '@iol/domain';
import { sql, type RawBuilder } from 'kysely';

/** Whether a column's instant falls on one of the period's days in that zone. */
export function inPeriod(column: string, { from, to }: PeriodFilter, timeZone: string): RawBuilder<boolean> {
  const start = from ? instantAt(from, '00:00', timeZone) : '-infinity';
  const end = to ? instantAt(plusDays(to, 1), '00:00', timeZone) : 'infinity';
  return sql`(${sql.ref(column)} >= ${start} and ${sql.ref(column)} < ${end})`;
}
