import { sql } from 'kysely';
import { asSupplier } from '../../jobs/as-supplier';
import type { Runtime } from '../../scope';
import { checks, type Fault } from './checks';

export interface Finding {
  fault: Fault;
  count: number;
  /** The first few. They hold no patient data, which the supplier's role cannot read. */
  records: { id: string; name: string }[];
}

const MAX_RECORDS = 50;

/** Finds where the ledger and its documents disagree, and repairs nothing. Clinics may work meanwhile. */
export function auditLedger(runtime: Runtime): Promise<Finding[]> {
  const findings = Object.entries(checks).map(
    ([fault, query]) => sql`
      select ${sql.lit(fault)} as fault, count::int, json_agg(json_build_object('id', id, 'name', name)) as records
      from (select *, count(*) over () from (${query}) as record (id, name) order by name limit ${MAX_RECORDS}) as first
      group by count`,
  );
  return asSupplier(runtime, async ({ db }) => {
    await sql`set transaction read only`.execute(db);
    await sql`set local work_mem = '64MB'`.execute(db);
    // One statement, and so one snapshot.
    const { rows } = await sql<Finding>`${sql.join(findings, sql` union all `)}`.execute(db);
    return rows;
  });
}
