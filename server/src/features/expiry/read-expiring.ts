import type { ExpiryCounts } from '@iol/contract';
import { expiryWindowDays, expiryWindows, shelfStatuses, type Day, type ExpiryWindow } from '@iol/domain';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { hasStatus } from '../../db/fragments';
import type { Answer, Given } from '../../http/handler';
import { accept, type ClientScope } from '../../scope';
import { byExpiry, readEntries } from '../inventory';

type Today = Day | Expression<Day>;

const expiresBy = (window: ExpiryWindow, today: Today): RawBuilder<boolean> =>
  sql`${hasStatus(shelfStatuses)} and expiry <= ${today}::date + ${sql.lit(expiryWindowDays[window])}`;

export const isInWindow = (window: ExpiryWindow, today: Today): RawBuilder<boolean> =>
  window === 'expired' ? expiresBy(window, today) : sql`${expiresBy(window, today)} and expiry >= ${today}`;

export function expiryCountsOf(clientId: string | Expression<string>, today: Today): RawBuilder<ExpiryCounts> {
  const counts = expiryWindows.map(
    (window) => sql`${sql.lit(window)}, json_build_object(
      'units', count(*) filter (where ${isInWindow(window, today)}),
      'returnable', count(*) filter (where ${isInWindow(window, today)} and (status = 'in_stock' or expiry < ${today})))`,
  );
  return sql`(select json_build_object(${sql.join(counts)})
    from stock_item unit where client_id = ${clientId} and ${expiresBy('within180', today)})`;
}

export async function countExpiring({ db, client, today }: ClientScope): Answer<'countExpiring'> {
  const { counts } = await db.selectNoFrom(expiryCountsOf(client.id, today).as('counts')).executeTakeFirstOrThrow();
  return accept(counts);
}

export async function listExpiring(
  scope: ClientScope,
  { window, after }: Given<'listExpiring'>,
): Answer<'listExpiring'> {
  return accept(await readEntries(scope, { matching: isInWindow(window, scope.today), order: byExpiry, after }));
}
