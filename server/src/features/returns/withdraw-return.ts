import type { Answer, Given } from '../../http/handler';
import { accept, refuse, type ClientScope } from '../../scope';
import { closeReturnLines } from './close-return-lines';

export async function withdrawReturn(scope: ClientScope, { id }: Given<'withdrawReturn'>): Answer<'withdrawReturn'> {
  const lines = await scope.db
    .selectFrom('returnLine')
    .select(['id', 'stockItemId'])
    .where('returnId', '=', id)
    .where('clientId', '=', scope.client.id)
    .execute();
  if (lines.length === 0) return refuse('not_found');

  const withdrawn = await closeReturnLines(scope, lines, { outcome: 'withdrawn' });
  return withdrawn.length > 0 ? accept({}) : refuse('return_closed');
}
