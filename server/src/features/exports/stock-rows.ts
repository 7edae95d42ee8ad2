import { words } from '@iol/domain';
import type { Scope } from '../../scope';
import { clientColumns, exported, labelColumns, ofClient, ofProduct, type Exported, type Wanted } from './columns';

export function stockRows(scope: Scope, wanted: Wanted): Exported {
  const units = scope.db
    .selectFrom('stockItem as unit')
    .innerJoin('client', 'client.id', 'unit.clientId')
    .innerJoin('warehouse', 'warehouse.id', 'unit.warehouseId')
    .innerJoin('product', 'product.id', 'unit.productId')
    .select([...ofClient, ...ofProduct, 'warehouse.name as warehouse', 'unit.id as stockItemId'])
    .select(['unit.serial', 'unit.lot', 'unit.expiry', 'unit.status', 'unit.updatedAt'])
    .where(wanted('unit.updatedAt'))
    .orderBy('unit.clientId')
    .orderBy('unit.productId');
  return exported(
    scope,
    units,
    [...clientColumns, 'warehouse', ...labelColumns, 'status', 'updatedAt', 'stockItemId'],
    {
      status: words[scope.language].unitStatus,
    },
  );
}

export function stockEventRows(scope: Scope, wanted: Wanted): Exported {
  const { stockEvent, unitStatus } = words[scope.language];
  const events = scope.db
    .selectFrom('stockEvent as event')
    .innerJoin('client', 'client.id', 'event.clientId')
    .innerJoin('stockItem as unit', 'unit.id', 'event.stockItemId')
    .innerJoin('product', 'product.id', 'unit.productId')
    .leftJoin('warehouse as source', 'source.id', 'event.fromWarehouseId')
    .leftJoin('warehouse as target', 'target.id', 'event.toWarehouseId')
    .select([...ofClient, ...ofProduct, 'unit.serial', 'unit.lot', 'unit.expiry', 'event.stockItemId'])
    .select(['event.id', 'event.at', 'event.type', 'event.fromStatus', 'event.toStatus', 'event.note'])
    .select(['source.name as fromWarehouse', 'target.name as toWarehouse', 'event.actorName as actor'])
    .where(wanted('event.at'))
    .orderBy('event.id');
  const move = ['fromStatus', 'toStatus', 'fromWarehouse', 'toWarehouse', 'actor', 'note'] as const;
  return exported(scope, events, ['at', 'type', ...clientColumns, ...labelColumns, ...move, 'id', 'stockItemId'], {
    type: stockEvent,
    fromStatus: unitStatus,
    toStatus: unitStatus,
  });
}
