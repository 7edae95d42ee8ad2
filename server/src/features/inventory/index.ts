import { getInventory } from './get-inventory';
import { getUnit } from './get-unit';
import { listMissingOrDamaged, listUnitsOfPower, searchInventory } from './list-units';

export const inventoryHandlers = { getInventory, getUnit, listMissingOrDamaged, listUnitsOfPower, searchInventory };
export { byExpiry, readEntries } from './list-units';
export { markedStockOf } from './marked-stock';
