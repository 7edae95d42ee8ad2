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
