import type { Product } from '@iol/domain';
import { sql } from 'kysely';
import type { Scope } from '../../scope';

export const productColumns = [
  'id',
  'gtin',
  'kind',
  'model',
  'dioptre',
  'cylinder',
  'preloaded',
  'injectorIds',
] as const;

export function findProduct({ db }: Scope, id: string): Promise<(Product & { retired: boolean }) | undefined> {
  return db
    .selectFrom('product')
    .select([...productColumns, sql<boolean>`retired_at is not null`.as('retired')])
    .where('id', '=', id)
    .executeTakeFirst();
}
