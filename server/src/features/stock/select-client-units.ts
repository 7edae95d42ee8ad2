import type { ClientUnit } from '@iol/contract';
import type { SelectQueryBuilder } from 'kysely';
import { clientNameOf } from '../../db/fragments';
import type { DB } from '../../db/schema.generated';
import { selectUnits } from '../../ledger';
import type { Scope } from '../../scope';

type ClientUnitQuery = SelectQueryBuilder<DB & { unit: DB['stockItem'] }, 'unit' | 'product' | 'warehouse', ClientUnit>;

export const selectClientUnits = (scope: Scope): ClientUnitQuery =>
  selectUnits(scope)
    .select(['unit.clientId', 'unit.saleable', 'unit.updatedAt'])
    .select(clientNameOf('unit.clientId').as('clientName'));
