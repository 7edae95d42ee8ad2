import { sql } from 'kysely';
import { serverForFile } from '../../../test/support/server';

const server = serverForFile();

const addToken = (db, name) => db.insertInto('apiToken').values({ name, createdAt: server.clock.now() }).execute();
const tokensNamed = (db, name) => db.selectFrom('apiToken').select('revokedAt').where('name', '=', name).execute();

test('statements that are started together run in that order, however they were built', async () => {
  const [before, , added, , removed] = await server.runtime.database.transact((db) =>
    Promise.all([
      tokensNamed(db, 'together'),
      addToken(db, 'together'),
      tokensNamed(db, 'together'),
      sql`delete from api_token where name = 'together'`.execute(db),
      tokensNamed(db, 'together'),
    ]),
  );

  expect([before, added, removed]).toEqual([[], [{ revokedAt: null }], []]);
});

test('a deadlock is tried again, also when a statement behind it is heard first', async () => {
  let attempts = 0;
  await server.runtime.database.transact((db) => {
    if (++attempts === 1) sql`do $$ begin raise deadlock_detected; end $$`.execute(db).catch(() => undefined);
    return addToken(db, 'retried');
  });

  expect(attempts).toBe(2);
  expect(await tokensNamed(server.db, 'retried')).toHaveLength(1);
});

test('a read keeps nothing, reports its failure, and frees its connection', async () => {
  const { read } = server.runtime.database;
  for (let turn = 0; turn <= server.runtime.settings.DATABASE_POOL_SIZE; turn++)
    await read((db) => addToken(db, 'read'));

  await expect(read((db) => sql`select 1 / 0`.execute(db))).rejects.toThrow('division by zero');
  expect(await tokensNamed(server.db, 'read')).toEqual([]);
});

test('a statement that nobody waited for fails the commit, with its own error', async () => {
  const writing = server.runtime.database.transact(async (db, send) => {
    await addToken(db, 'undone');
    send('select 1 / 0').catch(() => undefined);
  });

  await expect(writing).rejects.toThrow('division by zero');
  expect(await tokensNamed(server.db, 'undone')).toEqual([]);
});

test("names come in camel case, also inside JSON, and users' text that looks like JSON stays as it is", async () => {
  const text = '{"a_b": 1, "c_d" : 2},';
  const nested = sql`json_build_object('outer_key', json_build_array(json_build_object('x', ${text}::text, 'inner_key', 1)))`;
  const { rows } = await sql`select ${nested} as as_json, ${nested}::jsonb as as_jsonb`.execute(server.db);

  const value = { outerKey: [{ x: text, innerKey: 1 }] };
  expect(rows).toEqual([{ asJson: value, asJsonb: value }]);
});
