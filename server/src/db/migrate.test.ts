import { dropDatabase, inCluster, urlOfDatabase } from '../../../dev/database/cluster';
import { migrate } from './migrate';

test('a database that cannot hold every name is refused, with the way to make one that can', async () => {
  const name = `${process.env.TEST_TEMPLATE}_ascii`;
  await inCluster(`create database ${name} template template0 encoding 'SQL_ASCII' locale 'C' locale_provider libc`);

  const migrating = migrate(urlOfDatabase(name), 'server/migrations').finally(() => dropDatabase(name));

  await expect(migrating).rejects.toThrow(/SQL_ASCII.*--encoding UTF8/);
});
