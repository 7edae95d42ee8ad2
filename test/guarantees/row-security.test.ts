import { sql } from 'kysely';
import { buildClinic } from '../support/clinic';
import { serverForFile } from '../support/server';

const server = serverForFile();

// What every client shares, and so has no row security.
const sharedTables = ['delivery_note_counter', 'product', 'recall', 'recall_term'];

function rowsSeenBy(role, user, table) {
  return server.runtime.database.transact(async (db) => {
    await sql`select set_config('role', ${role}, true), set_config('iol.actor', ${user.id}, true)`.execute(db);
    return db.selectFrom(table).select('clientId').execute();
  });
}

test('no table that names a client, or that members may read, lacks row security', async () => {
  const { rows } = await sql`
    select relname from pg_class
    where relnamespace = 'public'::regnamespace and relkind in ('r', 'v', 'm', 'p')
      and not relrowsecurity and not coalesce('security_invoker=true' = any(reloptions), false)
      and (has_any_column_privilege('iol_member', oid, 'select')
        or exists (select from pg_attribute where attrelid = pg_class.oid and attname = 'client_id'))
    order by relname`.execute(server.db);

  expect(rows.map(({ relname }) => relname)).toEqual(sharedTables);
});

test("a query that forgets its filter still sees only the member's clients", async () => {
  const [clinic, other] = [await buildClinic(server), await buildClinic(server)];
  await Promise.all([clinic.stock(), other.stock()]);

  expect(await rowsSeenBy('iol_member', clinic.nurse, 'stockItem')).toEqual([{ clientId: clinic.id }]);
});

test("the database hides patient data from the client's rep and from the supplier", async () => {
  const clinic = await buildClinic(server);
  await clinic.schedule();

  expect(await rowsSeenBy('iol_member', clinic.nurse, 'surgeryPatient')).toHaveLength(1);
  expect(await rowsSeenBy('iol_member', clinic.rep, 'surgeryPatient')).toEqual([]);
  await expect(rowsSeenBy('iol_supplier', clinic.nurse, 'surgeryPatient')).rejects.toThrow('permission denied');
});

test('not even the owner can change or delete a stock event', async () => {
  await expect(server.db.deleteFrom('stockEvent').execute()).rejects.toThrow('append-only');
  await expect(server.db.updateTable('stockEvent').set({ note: '' }).execute()).rejects.toThrow('append-only');
});
