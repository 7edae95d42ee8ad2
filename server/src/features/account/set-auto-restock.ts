import type { Answer, Given } from '../../http/handler';
import { accept, type ClientScope } from '../../scope';

export async function setAutoRestock(
  { db, client }: ClientScope,
  { autoRestock }: Given<'setAutoRestock'>,
): Answer<'setAutoRestock'> {
  await db.updateTable('client').set({ autoRestock }).where('id', '=', client.id).execute();
  return accept({});
}
