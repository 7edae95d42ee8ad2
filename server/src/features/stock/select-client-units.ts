import type { ClientUnit } from '@iol/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { DB } from '../../db/schema.generated';
import { selectUnits } from '../../ledger';
import type { Scope } from '../../scope';

type ClientUnitQuery = SelectQueryBuilder<DB & { unit: DB['stockItem'] }, 'unit' | 'product' | 'warehouse', ClientUnit>;

export const selectClientUnits = (scope: Scope): ClientUnitQuery =>
  selectUnits(scope)
    .select(['unit.clientId', 'unit.saleable', 'unit.updatedAt'])
    .select(sql<string>`(select name from client where id = unit.client_id)`.as('clientName'));
