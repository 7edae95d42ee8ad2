import { sql } from 'kysely';
import { buildClinic } from '../support/clinic';
import { rowsSeenBy } from '../support/database-roles';
import { serverForFile } from '../support/server';

const server = serverForFile();

// What every client shares, and so has no row security.
const sharedTables = ['delivery_note_counter', 'product', 'recall', 'recall_term'];

test('no table that names a client, or that members may read, lacks row security', async () => {
  const { rows } = await sql`
    select relname from pg_class
    where relnamespace = 'public'::regnamespace and relkind in ('r', 'v', 'm', 'p')
      and not relrowsecurity and not coalesce('security_invoker=true' = any(reloptions), false)
      and (has_any_column_privilege('iol_member', oid, 'select')
        or exists (select from pg_attribute where attrelid = pg_class.oid and attname = 'client_id'))
    order by relname`.execute(server.db);

  expect(rows.map(({ relname }) => relname)).toEqual([...sharedTables, 'own_membership'].sort());
});

test("the view behind the policies shows a member nobody else's membership", async () => {
  const [clinic] = [await buildClinic(server), await buildClinic(server)];

  expect(await rowsSeenBy(server, 'iol_member', clinic.nurse, sql`select * from own_membership`)).toEqual([
    { clientId: clinic.id, role: 'nurse' },
  ]);
});

test("a query that forgets its filter still sees only the member's clients", async () => {
  const [clinic, other] = [await buildClinic(server), await buildClinic(server)];
  await Promise.all([clinic.stock(), other.stock()]);

  expect(await rowsSeenBy(server, 'iol_member', clinic.nurse, sql`select client_id from stock_item`)).toEqual([
    { clientId: clinic.id },
  ]);
});

test("a function with the owner's rights fixes its search path, and is not open to every account", async () => {
  const { rows } = await sql`
    select proname from pg_proc
    where pronamespace = 'public'::regnamespace and prosecdef
      and (has_function_privilege('public', oid, 'execute')
        or not exists (select from unnest(proconfig) as setting where setting like 'search_path=%pg_temp'))`.execute(
    server.db,
  );

  expect(rows).toEqual([]);
});

test("a member learns the name of their own clinic's former surgeon, and of nobody else", async () => {
  const [clinic, other] = [await buildClinic(server), await buildClinic(server)];
  const surgeries = await Promise.all([clinic, other].map((each) => each.schedule({ surgeonId: each.surgeon.id })));
  await server.db.deleteFrom('membership').where('userId', '=', clinic.surgeon.id).execute();

  const names = sql`select surgeon_name_of(id) as name from unnest(${surgeries.map(({ id }) => id)}::uuid[]) as id`;
  expect(await rowsSeenBy(server, 'iol_member', clinic.nurse, names)).toEqual([
    { name: clinic.surgeon.fullName },
    { name: null },
  ]);
});

test.each(['iol_member', 'iol_supplier'])('%s can read neither sign-in codes nor queued mail', async (role) => {
  const { nurse } = await buildClinic(server);
  for (const table of ['sign_in_code', 'graphile_worker.jobs']) {
    await expect(rowsSeenBy(server, role, nurse, sql`select from ${sql.table(table)}`)).rejects.toThrow(
      'permission denied',
    );
  }
});

test('not even the owner can change or delete a stock event', async () => {
  await expect(server.db.deleteFrom('stockEvent').execute()).rejects.toThrow('append-only');
  await expect(server.db.updateTable('stockEvent').set({ note: '' }).execute()).rejects.toThrow('append-only');
});
