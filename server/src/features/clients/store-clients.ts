import { randomUUID } from 'node:crypto';
import type { ClientRow } from '@iol/contract';
import { addressKinds, timeZoneAt } from '@iol/domain';
import { changedRecords, mergeRows, refuseRows, storedAs, type Stored } from '../../db/batch';
import { anyOf } from '../../db/fragments';
import { takeTurn } from '../../db/take-turn';
import { upsert } from '../../db/upsert';
import type { Scope } from '../../scope';

/** Stores clients by code. Only a new one takes the row's address: after that the clinic keeps its own. */
export async function storeClients({ db, language }: Scope, rows: ClientRow[]): Promise<Stored> {
  const { merged, faults } = mergeRows(rows, (row) => row.code, language);
  if (faults.length > 0) return refuseRows(faults);

  await takeTurn(db, 'client');
  const codes = merged.map(({ row }) => row.code);
  const known = await db.selectFrom('client').selectAll().where('code', '=', anyOf(codes)).forNoKeyUpdate().execute();
  const byCode = new Map(known.map((client) => [client.code, client]));

  const revisions = merged.map(({ index, row: { line1, city, postalCode, ...settings } }) => {
    const before = byCode.get(settings.code);
    const address = { line1, city, postalCode, country: settings.country };
    const base = before ?? { id: randomUUID(), timeZone: timeZoneAt(address), autoRestock: false };
    return { index, before, after: { ...base, ...settings }, address };
  });
  const addresses = revisions
    .filter(({ before }) => !before)
    .flatMap(({ after, address }) =>
      addressKinds.map((kind) => ({ ...address, id: randomUUID(), clientId: after.id, kind, isDefault: true })),
    );

  await upsert(db, 'client', ['id'], changedRecords<{ id: string }>(revisions));
  await upsert(db, 'address', ['id'], addresses);
  return storedAs(rows, revisions);
}
