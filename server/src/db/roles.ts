import pg from 'pg';
import { SetupError } from '../settings';

export const MEMBER_ROLE = 'iol_member';
export const SUPPLIER_ROLE = 'iol_supplier';

const INSUFFICIENT_PRIVILEGE = '42501';
// Roles belong to the cluster, so another database's set-up may win the race.
const ALREADY_DONE = ['42710', '23505'];

/** Creates the two roles that requests switch to, and lets this account take them. */
export async function ensureRoles(pool: pg.Pool): Promise<void> {
  const { rows } = await pool.query<{ statement: string }>(
    `select statement from unnest($1::text[]) as wanted
       left join pg_roles on rolname = wanted,
       lateral (values (1, format('CREATE ROLE %I NOLOGIN;', wanted), oid is null),
                       (2, format('GRANT %I TO %I;', wanted, current_user), oid is null or not pg_has_role(oid, 'usage'))
       ) as steps (position, statement, needed)
     where needed order by position`,
    [[MEMBER_ROLE, SUPPLIER_ROLE]],
  );

  for (const { statement } of rows) {
    await pool.query(statement).catch((error: pg.DatabaseError) => {
      if (error.code === INSUFFICIENT_PRIVILEGE) {
        const advice = 'This database account may not set up roles. Have a PostgreSQL administrator run:';
        throw new SetupError([advice, ...rows.map((row) => `  ${row.statement}`)].join('\n'));
      }
      if (!ALREADY_DONE.includes(error.code ?? '')) throw error;
    });
  }
}

/** Other accounts in the cluster may hold the same two roles, so they must not be able to connect here. */
export async function closeToOtherAccounts(client: pg.ClientBase): Promise<void> {
  const { rows } = await client.query<{ name: string }>(
    `select current_database() as name where has_database_privilege('public', current_database(), 'connect')`,
  );
  for (const { name } of rows)
    await client.query(`revoke connect on database ${pg.escapeIdentifier(name)} from public`);
}
