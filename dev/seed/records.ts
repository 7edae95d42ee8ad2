import { gs1CheckDigit, type PostalAddress, type Product, type Role } from '@iol/domain';
import type { Insertable } from 'kysely';
import type { Db } from '../../server/src/db/database';
import type { DB } from '../../server/src/db/schema.generated';
import { productColumns } from '../../server/src/features/catalogue';

/** GS1 keeps the prefix 952 for examples, so these are no real product's. */
export function exampleGtin(itemNumber: number): string {
  const digits = `09521234${String(itemNumber).padStart(5, '0')}`;
  return digits + gs1CheckDigit(digits);
}

export function insertProducts(db: Db, products: Insertable<DB['product']>[]): Promise<Product[]> {
  return db.insertInto('product').values(products).returning(productColumns).execute();
}

export interface NewClient extends Insertable<DB['client']> {
  address: Omit<PostalAddress, 'country'>;
  warehouses: string[];
}

export async function insertClient(
  db: Db,
  { address, warehouses, ...client }: NewClient,
): Promise<{ id: string; warehouseIds: string[] }> {
  const { id } = await db.insertInto('client').values(client).returning('id').executeTakeFirstOrThrow();
  const place = { ...address, clientId: id, country: client.country, isDefault: true };
  await db
    .insertInto('address')
    .values([
      { ...place, kind: 'shipping' },
      { ...place, kind: 'billing' },
    ])
    .execute();
  const rows = await db
    .insertInto('warehouse')
    .values(warehouses.map((name) => ({ clientId: id, name })))
    .returning('id')
    .execute();
  return { id, warehouseIds: rows.map((row) => row.id) };
}

export async function insertUser(
  db: Db,
  user: Insertable<DB['appUser']>,
  memberships: { clientId: string; role: Role }[],
): Promise<string> {
  const { id } = await db.insertInto('appUser').values(user).returning('id').executeTakeFirstOrThrow();
  for (const membership of memberships)
    await db
      .insertInto('membership')
      .values({ ...membership, userId: id })
      .execute();
  return id;
}
