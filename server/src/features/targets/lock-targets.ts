import type { ClientScope } from '../../scope';

/** Makes a client's changes of targets, orders for them and changes of address take turns. Implants do not wait. */
export async function lockTargets({ db, client }: ClientScope): Promise<void> {
  await db.selectFrom('client').select('id').where('id', '=', client.id).forNoKeyUpdate().execute();
}
